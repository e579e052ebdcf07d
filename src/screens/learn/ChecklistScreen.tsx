import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ChecklistProgress } from '../../components/learn/ChecklistProgress';
import { ChecklistStepRow } from '../../components/learn/ChecklistStepRow';
import { ContentLinks } from '../../components/learn/ContentLinks';
import { getContentById, type Checklist, type LearnContent } from '../../domain/learn/content';
import { useChecklistTicks } from '../../hooks/useChecklistTicks';
import { useLearnContent } from '../../hooks/useLearnContent';
import { useOpenContentLink } from '../../hooks/useOpenContentLink';
import type { ScreenProps } from '../../navigation/types';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>): ReactElement {
  const { t } = useTranslation();
  const contentQuery = useLearnContent();
  return (
    <QueryScreen title={t('learn.checklist.title')} query={contentQuery}>
      {content => (
        <LoadedChecklist
          checklist={getContentById(content.checklists, route.params.checklistId)}
          content={content}
        />
      )}
    </QueryScreen>
  );
}

interface LoadedChecklistProps {
  checklist: Checklist;
  content: LearnContent;
}

function LoadedChecklist({ checklist, content }: LoadedChecklistProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenContentLink();
  const { tickedStepIds, toggleStep, clearTicks } = useChecklistTicks(checklist);
  const isComplete = tickedStepIds.length === checklist.steps.length;
  return (
    <Screen
      header={<ScreenHeader title={checklist.title} />}
      footer={
        <Button
          variant={isComplete ? 'primary' : 'secondary'}
          icon="refresh"
          label={t('learn.checklist.reset')}
          isDisabled={tickedStepIds.length === 0}
          onPress={clearTicks}
        />
      }
    >
      <ChecklistProgress checklist={checklist} tickedCount={tickedStepIds.length} />
      <RowGroup>
        {checklist.steps.map(({ id, title, text }) => (
          <ChecklistStepRow
            key={id}
            title={title}
            text={text}
            isTicked={tickedStepIds.includes(id)}
            onToggle={() => toggleStep(id)}
          />
        ))}
      </RowGroup>
      <ContentLinks
        content={content}
        links={[{ type: 'guide', id: checklist.guideId }]}
        onOpen={openLink}
      />
    </Screen>
  );
}
