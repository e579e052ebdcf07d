import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { SkeletonList } from '../../components/common/SkeletonList';
import { ChecklistIllustration } from '../../components/tasks/ChecklistIllustration';
import { ToDoList } from '../../components/tasks/ToDoList';
import { summarizeFailures } from '../../hooks/queryFailures';
import { useActiveBatchHistories } from '../../hooks/useBatches';
import { useSuggestions } from '../../hooks/useSuggestions';
import { useTaskList } from '../../hooks/useTasks';

const DONE_PAGE_SIZE = 30;

export function ToDoScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [doneLimit, setDoneLimit] = useState(DONE_PAGE_SIZE);
  const tasksQuery = useTaskList({ doneLimit });
  const historiesQuery = useActiveBatchHistories();
  const suggestionsQuery = useSuggestions(historiesQuery.data);
  const { hasFailed, retry } = summarizeFailures(tasksQuery, historiesQuery, suggestionsQuery);
  const taskList = tasksQuery.data;
  const suggestions = suggestionsQuery.data;
  const openTaskForm = (): void => navigation.navigate('TaskForm');

  const header = (
    <TabHeader title={t('common.tabs.ToDo')}>
      <IconButton variant="primary" icon="add" label={t('tasks.addTask')} onPress={openTaskForm} />
    </TabHeader>
  );

  if (hasFailed || !taskList || !suggestions) {
    return (
      <Screen hasTabBar header={header}>
        {hasFailed ? <ErrorState onRetry={retry} /> : <SkeletonList />}
      </Screen>
    );
  }

  if (taskList.openTasks.length + taskList.doneCount + suggestions.length === 0) {
    return (
      <Screen hasTabBar header={header}>
        <EmptyState
          illustration={<ChecklistIllustration />}
          title={t('tasks.empty.title')}
          message={t('tasks.empty.message')}
        >
          <Button icon="add" label={t('tasks.empty.action')} onPress={openTaskForm} />
        </EmptyState>
      </Screen>
    );
  }

  const loadedCount = taskList.doneTasks.length;
  return (
    <Screen hasTabBar isScrollable={false} header={header}>
      <ToDoList
        taskList={taskList}
        suggestions={suggestions}
        onEndReached={() => {
          if (loadedCount < taskList.doneCount) setDoneLimit(loadedCount + DONE_PAGE_SIZE);
        }}
      />
    </Screen>
  );
}
