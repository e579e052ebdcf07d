import { buildReading, getDaysAgo } from './factories';

const READINGS_PER_DAY = 96;

/** Interpolates `dailySg` into a 15-minute log that ends today, with up to 0.002 of repeatable noise. */
export function buildNoisyLog(dailySg) {
  const startTime = Date.parse(getDaysAgo(dailySg.length - 1));
  const readingCount = (dailySg.length - 1) * READINGS_PER_DAY + 1;
  return Array.from({ length: readingCount }, (_, index) => {
    const day = index / READINGS_PER_DAY;
    const [from, to] = [dailySg[Math.floor(day)], dailySg[Math.ceil(day)]];
    const noise = index === 0 || index === readingCount - 1 ? 0 : 0.002 * Math.sin(index * index);
    return buildReading({
      takenAt: new Date(startTime + index * 15 * 60_000).toISOString(),
      sg: Math.round((from + (to - from) * (day % 1) + noise) * 1000) / 1000,
    });
  });
}
