import { getCountry, getNumberFormatSettings, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../deviceServices';

export function readNativeLocale(): DeviceLocale {
  return {
    countryCode: getCountry(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24HourClock(),
  };
}
