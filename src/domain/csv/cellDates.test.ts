import { parseCellDate, parseCellTime, resolveCellDate } from './cellDates';

function parseInstant(text, order = 'dayFirst') {
  const date = parseCellDate(text);
  return date && resolveCellDate(date, order);
}

test.each([
  '2025-10-03',
  '2025/10/3',
  '20251003',
  '03/10/2025',
  '3.10.25',
  '3. 10. 2025',
  '3 Oct 2025',
  '03-Oct-25',
  '3rd October 2025',
  'October 3, 2025',
  'Friday, Oct 3rd 2025',
  '45933',
])('%s is the start of 3 October 2025, local time', text => {
  expect(parseInstant(text)).toEqual(new Date(2025, 9, 3));
});

test.each([
  '2025-10-03T14:30',
  '2025-10-03 14:30:00.000',
  '03/10/2025, 2:30:00\u202fPM',
  '3.10.2025 14.30',
  'Oct 3, 2025 at 2:30 p.m.',
  '45933.6041667',
  '45933,6041667',
])('%s is 14:30 on 3 October 2025, local time', text => {
  expect(parseInstant(text)).toEqual(new Date(2025, 9, 3, 14, 30));
});

test.each([
  '2025/10/03 14:30:00Z',
  '2025-10-03T16:30:00+02:00',
  '2025-10-03T09:30-05:00',
  'Fri Oct 03 2025 15:30:00 GMT+0100 (British Summer Time)',
  '1759501800',
])('%s is 14:30 UTC', text => {
  expect(parseInstant(text)).toEqual(new Date('2025-10-03T14:30:00Z'));
});

test.each([
  '',
  'Total',
  '3 Oct',
  '3 Oct 14:30',
  '31/02/2025',
  '2025-13-01',
  '2025-10-03 25:00',
  '7',
])('"%s" is not a date', text => {
  expect(parseInstant(text)).toBeNull();
});

test.each([
  ['12:05 AM', 5],
  ['12:05 PM', 725],
  ['9am', 540],
  ['14h30', 870],
  ['0.375', 540],
])('the time %s is minute %d of the day', (text, expectedMinute) => {
  expect(parseCellTime(text).timeOfDayMs).toBe(expectedMinute * 60_000);
});

test('a time span is not read as a UTC offset', () => {
  expect(parseCellTime('9:00-10:00')).toBeNull();
});
