import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNow, useToday } from '../../context/ClockContext';
import { countCalendarDays } from '../../domain/dates';
import type { BatchHistory } from '../../domain/history/batchHistory';
import { deriveStage } from '../../domain/history/stage';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import { identifyTaskKind } from '../../domain/suggestions/suggestionKeys';
import { selectNextUp } from '../../domain/tasks/nextUp';
import type { ListedTask } from '../../domain/tasks/taskList';
import { isOverdue } from '../../domain/tasks/taskSchedule';
import { summarizeFailures } from '../../hooks/queryFailures';
import { useActiveBatchHistories } from '../../hooks/useBatches';
import { useReportFailure } from '../../hooks/useReportFailure';
import {
  useSuggestionActions,
  useSuggestions,
  useSuggestionText,
} from '../../hooks/useSuggestions';
import { useEarliestOpenTask, useToggleTask } from '../../hooks/useTasks';
import { useTextRelativeSize } from '../../hooks/useTextRelativeSize';
import { joinCaption } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { Vessel } from '../illustrations/Vessel';
import { useTaskTimeText } from './TaskRow';

/** Under this width, in points at the default text size, the text takes the whole card. */
const MIN_WIDTH_FOR_VESSEL = 350;

/** The most pressing task or suggestion. Renders nothing when there is none. */
export function NextUpCard(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const taskQuery = useEarliestOpenTask();
  const historiesQuery = useActiveBatchHistories();
  const suggestionsQuery = useSuggestions(historiesQuery.data);
  const { hasFailed, retry } = summarizeFailures(taskQuery, historiesQuery, suggestionsQuery);

  if (hasFailed) {
    return (
      <Notice message={t('tasks.nextUp.loadFailed')}>
        <Button
          variant="neutral"
          isCompact
          label={t('common.actions.retry')}
          onPress={retry}
          style={styles.button}
        />
      </Notice>
    );
  }
  if (!taskQuery.isSuccess || !suggestionsQuery.isSuccess) return null;

  const nextUp = selectNextUp(taskQuery.data, suggestionsQuery.data, today);
  if (nextUp === null) return null;
  const batchId = nextUp.type === 'task' ? nextUp.task.batchId : nextUp.suggestion.batch.id;
  const history = historiesQuery.data?.find(({ batch }) => batch.id === batchId);
  return nextUp.type === 'task' ? (
    <NextTask task={nextUp.task} history={history} />
  ) : (
    <NextSuggestion suggestion={nextUp.suggestion} history={history} />
  );
}

interface BatchProps {
  /** Undefined when the item belongs to no active batch. */
  history: BatchHistory | undefined;
}

function NextSuggestion({ suggestion, history }: BatchProps & { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, reason, actionLabel } = useSuggestionText(suggestion);
  const { openAction } = useSuggestionActions(suggestion);
  const isReading = suggestion.kind === 'reading';
  return (
    <NextUpLayout
      history={history}
      eyebrow={t(isReading ? 'tasks.nextUp.today' : 'tasks.nextUp.suggested')}
      title={title}
      description={reason}
      onPress={() => navigation.navigate('Tabs', { screen: 'ToDo' })}
      action={{ label: actionLabel, icon: isReading ? 'add' : undefined, onPress: openAction }}
    />
  );
}

function NextTask({ task, history }: BatchProps & { task: ListedTask }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const timeText = useTaskTimeText(task);
  const toggleTask = useToggleTask();
  const reportFailure = useReportFailure();

  const latestReading = history?.readings.at(-1);
  const isMeasuredToday = latestReading && countCalendarDays(latestReading.takenAt, now) === 0;
  const action: ButtonProps =
    history && identifyTaskKind(task) === 'reading' && !isMeasuredToday
      ? {
          label: t('tasks.suggestions.reading.action'),
          icon: 'add',
          onPress: () => navigation.navigate('ReadingForm', { batchId: history.batch.id }),
        }
      : {
          label: t('tasks.markDone'),
          icon: 'checkmark',
          onPress: () => void toggleTask(task).catch(reportFailure),
        };

  return (
    <NextUpLayout
      history={history}
      eyebrow={t(isOverdue(task, now) ? 'tasks.nextUp.overdue' : 'tasks.nextUp.today')}
      title={task.title}
      description={joinCaption(task.batchName, timeText)}
      onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
      action={action}
    />
  );
}

interface NextUpLayoutProps extends BatchProps {
  eyebrow: string;
  title: string;
  description: string;
  /** Handles a press on the text. */
  onPress(): void;
  action: ButtonProps;
}

function NextUpLayout({
  history,
  eyebrow,
  title,
  description,
  onPress,
  action,
}: NextUpLayoutProps) {
  const { width } = useTextRelativeSize();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.content}>
        <Touchable onPress={onPress} style={styles.text}>
          <AppText variant="label" color="accent">
            {eyebrow}
          </AppText>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSoft">
            {description}
          </AppText>
        </Touchable>
        <Button {...action} isCompact style={styles.button} />
      </View>
      {history && width >= MIN_WIDTH_FOR_VESSEL && (
        <Vessel
          wineStyle={history.batch.style}
          height={140}
          isFermenting={deriveStage(history) === 'fermenting'}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: spacing.md },
  text: { gap: spacing.xs },
  button: { alignSelf: 'flex-start' },
});
