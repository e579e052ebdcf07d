import { getDaysAgo, NOW } from '../../../test/factories';
import { calculateDefaultDueAt, calculateNextDueAt } from './taskSchedule';

test.each([
  ['12:10', [15, 12, 10], [15, 13]],
  ['12:50', [15, 12, 50], [15, 14]],
  ['5:00', [15, 5, 0], [15, 9]],
  ['21:10', [15, 21, 10], [16, 9]],
  ['23:55', [15, 23, 55], [16, 9]],
])('the default due time at %s', (_name, nowParts, expectedParts) => {
  expect(calculateDefaultDueAt(new Date(2026, 9, ...nowParts))).toBe(
    new Date(2026, 9, ...expectedParts).toISOString(),
  );
});

describe('calculateNextDueAt', () => {
  test.each([
    ['done on time', getDaysAgo(0, 9), 7, getDaysAgo(-7, 9)],
    ['done early', getDaysAgo(-2, 9), 7, getDaysAgo(-9, 9)],
    ['several repeats late', getDaysAgo(20, 9), 7, getDaysAgo(-1, 9)],
    ["late, before today's repeat", getDaysAgo(1, 18), 1, getDaysAgo(0, 18)],
    ["late, after today's repeat", getDaysAgo(1, 9), 1, getDaysAgo(-1, 9)],
  ])('%s', (_name, dueAt, intervalDays, expectedDueAt) => {
    expect(calculateNextDueAt(dueAt, intervalDays, NOW)).toBe(expectedDueAt);
  });

  test('keeps the local time across a daylight saving change', () => {
    expect(calculateNextDueAt(getDaysAgo(0, 9), 30, NOW)).toBe(
      new Date(2026, 10, 14, 9).toISOString(),
    );
  });
});
