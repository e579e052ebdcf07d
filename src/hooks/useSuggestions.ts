import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../context/ClockContext';
import { useServices } from '../context/ServicesContext';
import { filterAddedSuggestionKeys } from '../database/taskRepository';
import type { BatchHistory } from '../domain/history/batchHistory';
import { deriveSuggestions } from '../domain/suggestions/deriveSuggestions';
import { SUGGESTION_LINKS, type Suggestion } from '../domain/suggestions/suggestion';
import { START_CAUSE } from '../domain/suggestions/suggestionKeys';
import { addSuggestedTask, setSuggestionDismissed } from '../services/tasks';
import { createOverviewKey } from './journalCache';
import { useFormatter } from './useFormatter';
import { useJournalMutation } from './useJournalMutation';
import { useReportFailure } from './useReportFailure';
import { useSetting } from './useSetting';
import { useShowUndoToast } from './useShowUndoToast';
import { useShowTaskSaved } from './useTasks';

/**
 * Returns the suggestions that are neither dismissed nor added, most urgent first. The query stays
 * pending while `histories` is undefined.
 */
export function useSuggestions(
  histories: BatchHistory[] | undefined,
): UseQueryResult<Suggestion[]> {
  const { database } = useServices();
  const today = useToday();
  const dismissedKeys = useSetting('dismissedSuggestions');
  const candidates = useMemo(
    () => histories && deriveSuggestions(histories, today),
    [histories, today],
  );
  const candidateKeys = candidates?.map(candidate => candidate.key);

  return useQuery({
    queryKey: createOverviewKey('unusedSuggestionKeys', candidateKeys),
    enabled: candidateKeys !== undefined,
    queryFn: async () => {
      const keys = candidateKeys ?? [];
      const addedKeys = await filterAddedSuggestionKeys(database, keys);
      return keys.filter(key => !addedKeys.has(key));
    },
    // A new candidate appears only after its key is confirmed unused; the others stay visible.
    placeholderData: keepPreviousData,
    select: useCallback(
      (unusedKeys: string[]) =>
        (candidates ?? []).filter(
          ({ key }) => unusedKeys.includes(key) && !dismissedKeys.includes(key),
        ),
      [candidates, dismissedKeys],
    ),
  });
}

interface SuggestionText {
  title: string;
  reason: string;
  /** The label of the button that calls `openAction`. */
  actionLabel: string;
}

export function useSuggestionText({
  kind,
  batch,
  cause,
  dayCount,
  sg,
}: Suggestion): SuggestionText {
  const { t } = useTranslation();
  const { formatGravity } = useFormatter();
  const reasonKey =
    kind === 'reading' && cause === START_CAUSE
      ? 'tasks.suggestions.reading.reasonWithoutReading'
      : (`tasks.suggestions.${kind}.reason` as const);
  return {
    title: t(`tasks.suggestions.${kind}.title`),
    reason: t(reasonKey, {
      name: batch.name,
      days: dayCount,
      gravity: sg === undefined ? undefined : formatGravity(sg),
    }),
    actionLabel: t(`tasks.suggestions.${kind}.action`),
  };
}

interface SuggestionActions {
  addTask(): void;
  dismiss(): void;
  /** Opens the suggestion's guide or calculator. */
  openLink(): void;
  /** Opens the form that records the suggested work, or the link when there is no such form. */
  openAction(): void;
}

export function useSuggestionActions(suggestion: Suggestion): SuggestionActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const showUndoToast = useShowUndoToast();
  const showTaskSaved = useShowTaskSaved();
  const reportFailure = useReportFailure();
  const addTask = useJournalMutation(addSuggestedTask, input => input.suggestion.batch.id);
  const { key, kind } = suggestion;
  const batchId = suggestion.batch.id;

  function openLink(): void {
    const link = SUGGESTION_LINKS[kind];
    if (link.type === 'guide') navigation.navigate('Guide', { guideId: link.guideId });
    else navigation.navigate('Calculator', { calculatorId: link.calculatorId, batchId });
  }

  return {
    openLink,
    openAction: () => {
      if (kind === 'reading') navigation.navigate('ReadingForm', { batchId });
      else if (kind === 'rack') navigation.navigate('OperationForm', { batchId, kind: 'racking' });
      else if (kind === 'topping') navigation.navigate('OperationForm', { batchId, kind });
      else openLink();
    },
    addTask: () => {
      services.haptics.playLightImpact();
      addTask({ suggestion, title: t(`tasks.suggestions.${kind}.title`) }).then(result => {
        if (result === null) return;
        showTaskSaved(result.outcome, {
          label: t('common.actions.edit'),
          onPress: () => navigation.navigate('TaskForm', { taskId: result.taskId }),
        });
      }, reportFailure);
    },
    dismiss: () => {
      setSuggestionDismissed(services, key, true).then(
        () =>
          showUndoToast(t('tasks.toast.dismissed'), () =>
            setSuggestionDismissed(services, key, false),
          ),
        reportFailure,
      );
    },
  };
}
