import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, SCREEN_GUTTER, spacing } from '../../constants/theme';
import { useToday } from '../../context/ClockContext';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import type { TaskList } from '../../domain/tasks/taskList';
import { useTabBarClearance } from '../../hooks/useBottomInsets';
import { Button } from '../common/Button';
import { Divider, RowGroup } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { PermissionNotice } from './PermissionNotice';
import { SuggestionCard } from './SuggestionCard';
import { TaskRow } from './TaskRow';
import { createToDoItems, type ToDoItem } from './toDoItems';

interface ToDoListProps {
  taskList: TaskList;
  suggestions: Suggestion[];
  onEndReached(): void;
}

export function ToDoList({ taskList, suggestions, onEndReached }: ToDoListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const paddingBottom = useTabBarClearance();
  const [showsAllSuggestions, setShowsAllSuggestions] = useState(false);
  const list = useRef<FlashListRef<ToDoItem>>(null);
  useScrollToTop(list);

  const items = useMemo(
    () => createToDoItems({ taskList, suggestions, showsAllSuggestions, today }),
    [taskList, suggestions, showsAllSuggestions, today],
  );

  function toggleSuggestions(): void {
    if (showsAllSuggestions) list.current?.scrollToTop();
    setShowsAllSuggestions(!showsAllSuggestions);
  }

  function renderContent(item: ToDoItem): ReactElement {
    switch (item.type) {
      case 'header':
        return <SectionHeader title={t(`tasks.sections.${item.section}`)} count={item.count} />;
      case 'suggestion':
        return <SuggestionCard suggestion={item.suggestion} />;
      case 'suggestionToggle':
        return (
          <Button
            variant="link"
            isCompact
            icon={showsAllSuggestions ? 'chevron-up' : 'chevron-down'}
            label={
              showsAllSuggestions
                ? t('tasks.suggestions.showFewer')
                : t('tasks.suggestions.showMore', { count: item.hiddenCount })
            }
            onPress={toggleSuggestions}
          />
        );
      case 'nothingToday':
        return (
          <RowGroup>
            <ListRow
              leading={<IconTile name="checkmark-done" tone="success" />}
              title={t('tasks.empty.todayTitle')}
              description={t('tasks.empty.todayMessage')}
            />
          </RowGroup>
        );
      case 'task':
        return (
          <View style={[styles.segment, item.isFirst && styles.first, item.isLast && styles.last]}>
            {!item.isFirst && <Divider />}
            <TaskRow task={item.task} />
          </View>
        );
    }
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => (
        <View style={hasGapAfter(item) && styles.gap}>{renderContent(item)}</View>
      )}
      ListHeaderComponent={<PermissionNotice openTasks={taskList.openTasks} />}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
    />
  );
}

function hasGapAfter(item: ToDoItem): boolean {
  return item.type === 'task' ? item.isLast : item.type !== 'suggestionToggle';
}

const styles = StyleSheet.create({
  gap: { paddingBottom: spacing.md },
  // Each row draws its own part of the section's card, so that rows can be recycled.
  segment: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
