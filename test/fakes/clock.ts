import type { Clock } from '../../src/device/deviceServices';

export interface FakeClock extends Clock {
  setNow(dateTime: Date | string): void;
}

export function createFakeClock(initialDateTime: Date | string): FakeClock {
  let now = new Date(initialDateTime);
  return {
    getNow: () => new Date(now),
    setNow: dateTime => {
      now = new Date(dateTime);
    },
  };
}
