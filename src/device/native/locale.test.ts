import { getNumberFormatSettings } from 'react-native-localize';
import { readNativeLocale } from './locale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  uses24HourClock: () => true,
  getNumberFormatSettings: jest.fn(),
}));

test.each([
  [',', ','],
  ['.', '.'],
  ['٫', '.'],
])('the system separator %s is read as %s', (decimalSeparator, expected) => {
  getNumberFormatSettings.mockReturnValue({ decimalSeparator });

  expect(readNativeLocale()).toEqual({
    countryCode: 'DE',
    decimalSeparator: expected,
    uses24HourClock: true,
  });
});
