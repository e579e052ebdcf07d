import dayjs from 'dayjs';
import type { DeviceLocale } from '../device/deviceServices';
import { countCalendarDays, type DateInput } from '../domain/dates';
import { convertSgToBrix } from '../domain/gravity';
import { formatDecimal, formatFixed } from '../domain/numbers';
import type { Settings } from '../domain/settings';
import {
  convertFromCelsius,
  convertFromLitres,
  type GravityUnit,
  type VolumeUnit,
} from '../domain/units';
import { i18n } from '.';

export type UnitSettings = Pick<Settings, 'gravityUnit' | 'tempUnit' | 'volumeUnit' | 'weightUnit'>;

/** Formats stored values in the user's units and the device's conventions. */
export interface Formatter {
  units: UnitSettings;
  /** `12.5`, without trailing zeros. Also the text to prefill a number field with. */
  formatNumber(value: number, maxDigitCount: number): string;
  /** As `formatNumber`, and empty text for a missing value. */
  formatOptionalNumber(value: number | null | undefined, maxDigitCount: number): string;
  /** `12.50` */
  formatFixed(value: number, digitCount: number): string;
  /** `12.5%` */
  formatPercent(percent: number): string;
  /** `1.092` or `22.0`, without a unit symbol. */
  formatGravityValue(sg: number, unit?: GravityUnit): string;
  /** `1.092` or `22.0 °Bx` */
  formatGravity(sg: number, unit?: GravityUnit): string;
  formatTemperature(tempC: number): string;
  formatVolume(litres: number, unit?: VolumeUnit): string;
  /** `4 Oct`, with the year when it is not the current year. */
  formatDate(input: DateInput): string;
  /** `4 Oct 2026` */
  formatFullDate(input: DateInput): string;
  /** `Today`, `Yesterday`, `Tomorrow`, or as `formatDate`. */
  formatRelativeDate(input: DateInput): string;
  formatTime(input: DateInput): string;
  /** `4 Oct, 8:10` */
  formatDateTime(input: DateInput): string;
}

const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

export function createFormatter(
  locale: DeviceLocale,
  units: UnitSettings,
  today: string,
): Formatter {
  const { decimalSeparator } = locale;
  const isMonthFirst = locale.countryCode === 'US';

  const formatter: Formatter = {
    units,
    formatNumber: (value, maxDigitCount) => formatDecimal(value, maxDigitCount, decimalSeparator),
    formatOptionalNumber: (value, maxDigitCount) =>
      typeof value === 'number' ? formatter.formatNumber(value, maxDigitCount) : '',
    formatFixed: (value, digitCount) => formatFixed(value, digitCount, decimalSeparator),
    formatPercent: percent => `${formatter.formatFixed(percent, 1)}%`,
    formatGravityValue: (sg, unit = units.gravityUnit) =>
      unit === 'sg' ? formatter.formatFixed(sg, 3) : formatter.formatFixed(convertSgToBrix(sg), 1),
    formatGravity: (sg, unit = units.gravityUnit) => {
      const value = formatter.formatGravityValue(sg, unit);
      return unit === 'sg' ? value : `${value} ${i18n.t('common.units.brix')}`;
    },
    formatTemperature: tempC => {
      const value = formatter.formatNumber(convertFromCelsius(tempC, units.tempUnit), 1);
      return `${value} ${i18n.t(`common.units.${units.tempUnit}`)}`;
    },
    formatVolume: (litres, unit = units.volumeUnit) => {
      const volume = convertFromLitres(litres, unit);
      const value = formatter.formatNumber(volume, volume < 10 ? 2 : 1);
      return `${value} ${i18n.t(`common.units.${unit}`)}`;
    },
    formatDate: input =>
      dayjs(input).year() === dayjs(today).year()
        ? dayjs(input).format(isMonthFirst ? 'MMM D' : 'D MMM')
        : formatter.formatFullDate(input),
    formatFullDate: input => dayjs(input).format(isMonthFirst ? 'MMM D, YYYY' : 'D MMM YYYY'),
    formatRelativeDate: input => {
      const key = RELATIVE_DAY_KEYS[countCalendarDays(today, input) + 1];
      return key ? i18n.t(`common.dates.${key}`) : formatter.formatDate(input);
    },
    formatTime: input => dayjs(input).format(locale.uses24HourClock ? 'H:mm' : 'h:mm A'),
    formatDateTime: input => `${formatter.formatDate(input)}, ${formatter.formatTime(input)}`,
  };
  return formatter;
}

/** Joins the non-empty parts of a caption with a middle dot. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
