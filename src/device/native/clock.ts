import type { Clock } from '../deviceServices';

export const systemClock: Clock = { getNow: () => new Date() };
