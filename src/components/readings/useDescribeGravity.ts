import { useTranslation } from 'react-i18next';
import { convertSgToBrix } from '../../domain/gravity';
import type { StoredGravity } from '../../domain/history/gravityEntry';
import { roundToDigits } from '../../domain/numbers';
import type { LabTest } from '../../domain/records/labTest';
import type { Reading } from '../../domain/records/reading';
import type { GravityUnit } from '../../domain/units';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';

const REFRACTOMETER_MARGIN_SG = 0.005;
const DIGIT_COUNTS: Record<GravityUnit, number> = { sg: 3, brix: 1 };

interface GravityDescriptions {
  /** The value in the unit that was not entered, or the corrected SG of a refractometer reading. */
  describeConversion(gravity: StoredGravity, enteredUnit: GravityUnit): string;
  /** `down 0.006 since 4 Oct` */
  describeChange(previousReading: Reading, sg: number, unit: GravityUnit): string;
  /** `−0.006` */
  formatSignedChange(previousSg: number, sg: number): string;
  describeLabValues(values: Pick<LabTest, 'ph' | 'taGL'> & { freeSo2MgL?: number | null }): string;
}

/** Subtracts the values as they are displayed, so that the difference agrees with both rows. */
function calculateDisplayedChange(previousSg: number, sg: number, unit: GravityUnit): number {
  const roundValue = (value: number): number =>
    roundToDigits(unit === 'sg' ? value : convertSgToBrix(value), DIGIT_COUNTS[unit]);
  return roundValue(sg) - roundValue(previousSg);
}

export function useDescribeGravity(): GravityDescriptions {
  const { t } = useTranslation();
  const { units, formatDate, formatFixed, formatGravity, formatNumber } = useFormatter();

  return {
    describeConversion: ({ sg, measuredBrix }, enteredUnit) => {
      if (enteredUnit === 'sg') return formatGravity(sg, 'brix');
      if (measuredBrix === null) return `${formatGravity(sg, 'sg')} ${t('common.units.sg')}`;
      return t('readings.estimate', {
        sg: formatGravity(sg, 'sg'),
        margin: formatFixed(REFRACTOMETER_MARGIN_SG, 3),
      });
    },
    describeChange: (previousReading, sg, unit) => {
      const change = calculateDisplayedChange(previousReading.sg, sg, unit);
      const date = formatDate(previousReading.takenAt);
      if (change === 0) return t('readings.unchanged', { date });
      return t(change < 0 ? 'readings.fell' : 'readings.rose', {
        change: formatFixed(Math.abs(change), DIGIT_COUNTS[unit]),
        date,
      });
    },
    formatSignedChange: (previousSg, sg) => {
      const change = calculateDisplayedChange(previousSg, sg, units.gravityUnit);
      return `${change > 0 ? '+' : ''}${formatFixed(change, DIGIT_COUNTS[units.gravityUnit])}`;
    },
    describeLabValues: ({ ph, taGL, freeSo2MgL = null }) =>
      joinCaption(
        ph !== null && t('readings.phCaption', { value: formatFixed(ph, 2) }),
        taGL !== null && t('readings.taCaption', { value: formatNumber(taGL, 2) }),
        freeSo2MgL !== null && t('readings.freeSo2Caption', { value: formatNumber(freeSo2MgL, 1) }),
      ),
  };
}
