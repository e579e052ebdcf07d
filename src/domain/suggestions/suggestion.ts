import type { CalculatorId, GuideId } from '../contentIds';
import type { Batch } from '../records/batch';
import type { SuggestionKind } from './suggestionKeys';

/** What a rule found in one batch's history. */
export interface Finding {
  /** Distinguishes the occurrences of a kind within a batch. Omitted when there is only one. */
  cause?: string;
  /** The period that the reason quotes. */
  dayCount?: number;
  /** The gravity that the reason quotes. */
  sg?: number;
}

export interface Suggestion extends Finding {
  key: string;
  kind: SuggestionKind;
  batch: Batch;
}

type SuggestionLink =
  { type: 'guide'; guideId: GuideId } | { type: 'calculator'; calculatorId: CalculatorId };

export const SUGGESTION_LINKS: Record<SuggestionKind, SuggestionLink> = {
  reading: { type: 'guide', guideId: 'hydrometer' },
  notStarted: { type: 'guide', guideId: 'troubleshooting' },
  stuck: { type: 'guide', guideId: 'troubleshooting' },
  nutrient: { type: 'calculator', calculatorId: 'nutrient' },
  rack: { type: 'guide', guideId: 'racking' },
  topping: { type: 'guide', guideId: 'racking' },
  sulfite: { type: 'calculator', calculatorId: 'sulfite' },
  stabilise: { type: 'guide', guideId: 'stabilising' },
};
