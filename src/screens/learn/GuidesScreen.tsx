import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { GuideGrid } from '../../components/learn/GuideCards';
import { GUIDE_CATEGORIES } from '../../domain/learn/content';
import { useLearnContent } from '../../hooks/useLearnContent';

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const contentQuery = useLearnContent();
  return (
    <Screen header={<ScreenHeader title={t('learn.guides.title')} />}>
      <QueryView query={contentQuery}>
        {({ guides }) =>
          GUIDE_CATEGORIES.map(category => (
            <Fragment key={category}>
              <SectionHeader title={t(`learn.guides.categories.${category}`)} />
              <GuideGrid guides={guides.filter(guide => guide.category === category)} />
            </Fragment>
          ))
        }
      </QueryView>
    </Screen>
  );
}
