import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { convertBrixToSg } from '../domain/gravity';
import type { BatchHistory } from '../domain/history/batchHistory';
import { resolveGravityEntry, type StoredGravity } from '../domain/history/gravityEntry';
import { hasFermentationStarted } from '../domain/history/refractometer';
import { BRIX_RANGE } from '../domain/ranges';
import type { Instrument } from '../domain/records/reading';
import type { GravityUnit } from '../domain/units';
import { useFieldSchemas } from './useFieldSchemas';
import { useFormatter } from './useFormatter';

export interface GravityFields {
  gravity: string;
  gravityUnit: GravityUnit;
  instrument: Instrument | null;
  takenAt: string;
}

export type GravityEvaluation = { hasStarted: boolean } & (
  | { status: 'valid'; gravity: StoredGravity }
  | { status: 'invalid'; field: 'gravity' | 'instrument'; message: string }
);

export interface GravityEntryRules {
  evaluateFields(fields: GravityFields): GravityEvaluation;
  /** Returns the text that the gravity field shows for `gravity` in `unit`. */
  formatField(gravity: StoredGravity, unit: GravityUnit): string;
  /** Makes `gravity` the value that is kept while the field shows it in either unit. */
  keepGravity(gravity: StoredGravity): void;
}

/**
 * The rules of the gravity field. While the field shows `initialGravity`, in either unit, that
 * unrounded value is kept. `history` excludes the reading being edited.
 */
export function useGravityEntry(
  history: BatchHistory,
  initialGravity: StoredGravity | null,
): GravityEntryRules {
  const { t } = useTranslation();
  const schemas = useFieldSchemas();
  const { formatGravityValue, formatNumber } = useFormatter();
  const [exactGravity, keepGravity] = useState(initialGravity);
  const brixSchema = useMemo(
    () => schemas.createNumber({ range: BRIX_RANGE, unit: t('common.units.brix') }),
    [schemas, t],
  );

  function formatField({ sg, measuredBrix }: StoredGravity, unit: GravityUnit): string {
    return unit === 'brix' && measuredBrix !== null
      ? formatNumber(measuredBrix, 2)
      : formatGravityValue(sg, unit);
  }

  function evaluateFields({
    gravity: text,
    gravityUnit: unit,
    instrument,
    takenAt,
  }: GravityFields): GravityEvaluation {
    const input = (unit === 'sg' ? schemas.sg : brixSchema).safeParse(text);
    const enteredSg =
      input.success && unit === 'brix' ? convertBrixToSg(input.data) : (input.data ?? null);
    const hasStarted = hasFermentationStarted(history, takenAt, enteredSg);

    const showsExactGravity =
      exactGravity !== null &&
      text === formatField(exactGravity, unit) &&
      (instrument === 'refractometer') === (exactGravity.measuredBrix !== null);
    if (showsExactGravity) return { hasStarted, status: 'valid', gravity: exactGravity };
    if (!input.success) {
      return {
        hasStarted,
        status: 'invalid',
        field: 'gravity',
        message: input.error.issues[0]?.message ?? '',
      };
    }

    const result = resolveGravityEntry({ unit, value: input.data, instrument, takenAt }, history);
    if (result.status === 'resolved')
      return { hasStarted, status: 'valid', gravity: result.gravity };
    return {
      hasStarted,
      status: 'invalid',
      field: 'instrument',
      message: t(`readings.errors.${result.status}`),
    };
  }

  return { evaluateFields, formatField, keepGravity };
}
