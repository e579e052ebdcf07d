import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { BatchHistory } from '../../domain/history/batchHistory';
import type { TaskList } from '../../domain/tasks/taskList';
import { summarizeFailures } from '../../hooks/queryFailures';
import { useSuggestions } from '../../hooks/useSuggestions';
import { useTaskList } from '../../hooks/useTasks';
import { RowGroup } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { ListRow } from '../common/ListRow';
import { PagedItems } from '../common/PagedItems';
import { SkeletonList } from '../common/SkeletonList';
import { OperationSection } from './OperationSection';
import { SuggestionCard } from './SuggestionCard';
import { TaskRow } from './TaskRow';

const PAGE_SIZE = 10;

export function TasksTab({ history }: { history: BatchHistory }): ReactElement {
  const tasksQuery = useTaskList({ batchId: history.batch.id });
  const suggestionsQuery = useSuggestions(useMemo(() => [history], [history]));
  const { hasFailed, retry } = summarizeFailures(tasksQuery, suggestionsQuery);

  if (hasFailed) return <ErrorState onRetry={retry} />;
  if (!tasksQuery.data || !suggestionsQuery.data) return <SkeletonList />;
  return (
    <View style={styles.panel}>
      {suggestionsQuery.data.map(suggestion => (
        <SuggestionCard key={suggestion.key} suggestion={suggestion} />
      ))}
      <BatchTasks {...tasksQuery.data} />
      <OperationSection history={history} />
    </View>
  );
}

function BatchTasks({ openTasks, doneTasks }: TaskList): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedItems
      items={[...openTasks, ...doneTasks]}
      pageSize={PAGE_SIZE}
      showMoreLabel={t('tasks.showMore')}
    >
      {visibleTasks => (
        <RowGroup>
          {visibleTasks.map(task => (
            <TaskRow key={task.id} task={task} showsBatchName={false} />
          ))}
          {visibleTasks.length === 0 && (
            <ListRow
              icon="checkmark-circle-outline"
              title={t('tasks.empty.batchTitle')}
              description={t('tasks.empty.batchMessage')}
            />
          )}
        </RowGroup>
      )}
    </PagedItems>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingTop: spacing.md },
});
