import type { BatchHistory } from '../history/batchHistory';
import { findAgeingStart } from '../history/stage';
import {
  checkRackingDue,
  checkReadyToStabilise,
  checkSulfiteDue,
  checkToppingDue,
} from './ageingRules';
import {
  checkNotStarted,
  checkNutrientDue,
  checkReadingDue,
  checkStuck,
} from './fermentationRules';
import { calculateGravityTrend } from './gravityTrend';
import type { Finding, Suggestion } from './suggestion';
import { createSuggestionKey, SUGGESTION_KINDS, type SuggestionKind } from './suggestionKeys';

type Findings = Partial<Record<SuggestionKind, Finding | null>>;

/**
 * The Cellar and To Do pass the same history objects, and a refetch keeps the identity of each
 * unchanged one, so a batch is evaluated once for each change and each day.
 */
const findingsCache = new WeakMap<BatchHistory, { today: string; findings: Findings }>();

/**
 * Returns every suggestion whose rule holds on `today`, most urgent first. The caller removes those
 * that were dismissed or added.
 */
export function deriveSuggestions(histories: BatchHistory[], today: string): Suggestion[] {
  const results = histories
    .filter(({ batch, lotCount }) => batch.status === 'active' && lotCount === 0)
    .map(history => ({ batch: history.batch, findings: getFindings(history, today) }));

  return SUGGESTION_KINDS.flatMap(kind =>
    results
      .flatMap(({ batch, findings }): Suggestion[] => {
        const finding = findings[kind];
        if (!finding) return [];
        const key = createSuggestionKey(kind, batch.id, finding.cause);
        return [{ ...finding, key, kind, batch }];
      })
      .sort((first, second) => (second.dayCount ?? 0) - (first.dayCount ?? 0)),
  );
}

function getFindings(history: BatchHistory, today: string): Findings {
  const cachedEntry = findingsCache.get(history);
  if (cachedEntry?.today === today) return cachedEntry.findings;
  const findings = evaluateRules(history, today);
  findingsCache.set(history, { today, findings });
  return findings;
}

function evaluateRules(history: BatchHistory, today: string): Findings {
  const topping = checkToppingDue(history, today);
  const ageingStart = findAgeingStart(history);
  if (ageingStart !== null) {
    return {
      topping,
      rack: checkRackingDue(history),
      sulfite: checkSulfiteDue(history, ageingStart, today),
      stabilise: checkReadyToStabilise(history),
    };
  }
  const trend = calculateGravityTrend(history);
  return {
    topping,
    reading: checkReadingDue(history, today),
    notStarted: checkNotStarted(history, trend),
    stuck: checkStuck(trend),
    nutrient: checkNutrientDue(history, trend, today),
  };
}
