import { useMemo, useState, type ReactElement } from 'react';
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
import { SkeletonList } from '../common/SkeletonList';
import { OperationSection } from './OperationSection';
import { PAGE_SIZE, ShowMoreButton } from './ShowMoreButton';
import { SuggestionCard } from './SuggestionCard';
import { TaskRow } from './TaskRow';

const INITIAL_TASK_LIMIT = 8;

export function TasksTab({ history }: { history: BatchHistory }): ReactElement {
  const [taskLimit, setTaskLimit] = useState(INITIAL_TASK_LIMIT);
  const tasksQuery = useTaskList(taskLimit, history.batch.id);
  const suggestionsQuery = useSuggestions(useMemo(() => [history], [history]));
  const { hasFailed, retry } = summarizeFailures(tasksQuery, suggestionsQuery);

  if (hasFailed) return <ErrorState onRetry={retry} />;
  if (!tasksQuery.data || !suggestionsQuery.data) return <SkeletonList />;
  return (
    <View style={styles.panel}>
      {suggestionsQuery.data.map(suggestion => (
        <SuggestionCard key={suggestion.key} suggestion={suggestion} />
      ))}
      <BatchTasks
        taskList={tasksQuery.data}
        limit={taskLimit}
        onShowMore={() => setTaskLimit(taskLimit + PAGE_SIZE)}
      />
      <OperationSection history={history} />
    </View>
  );
}

interface BatchTasksProps {
  taskList: TaskList;
  limit: number;
  onShowMore(): void;
}

/** Open tasks, then done ones, `limit` in total. */
function BatchTasks({ taskList, limit, onShowMore }: BatchTasksProps): ReactElement {
  const { t } = useTranslation();
  const { openTasks, doneTasks, doneCount } = taskList;
  const visibleTasks = [...openTasks, ...doneTasks].slice(0, limit);
  return (
    <>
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
      <ShowMoreButton
        hiddenCount={openTasks.length + doneCount - visibleTasks.length}
        onPress={onShowMore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingTop: spacing.md },
});
