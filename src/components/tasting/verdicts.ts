import type { TFunction } from 'i18next';

const VERDICT_KEYS = ['poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

/** Returns the word for a `score` from 1 to 5, or undefined without a score. */
export function getVerdict(t: TFunction, score: number | null): string | undefined {
  const key = score === null ? undefined : VERDICT_KEYS[score - 1];
  return key && t(`tasting.score.verdicts.${key}`);
}
