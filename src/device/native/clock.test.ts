import { systemClock } from './clock';

afterEach(() => jest.useRealTimers());

test('getNow returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2026-10-15T12:00:00.000Z') });

  expect(systemClock.getNow().toISOString()).toBe('2026-10-15T12:00:00.000Z');
});
