import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { GuideArticle } from '../../components/learn/GuideArticle';
import { TermSheetProvider } from '../../components/learn/TermSheetProvider';
import { getContentById } from '../../domain/learn/content';
import { useLearnContent } from '../../hooks/useLearnContent';
import type { ScreenProps } from '../../navigation/types';

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactElement {
  const { t } = useTranslation();
  const { guideId } = route.params;
  const contentQuery = useLearnContent();
  return (
    <Screen header={<ScreenHeader title={t('learn.guide.title')} />}>
      <QueryView query={contentQuery}>
        {content => (
          <TermSheetProvider content={content} currentGuideId={guideId}>
            <GuideArticle guide={getContentById(content.guides, guideId)} content={content} />
          </TermSheetProvider>
        )}
      </QueryView>
    </Screen>
  );
}
