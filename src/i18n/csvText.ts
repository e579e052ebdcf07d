import { i18n } from '.';

/** `12 readings`, `2 lab tests`, or `12 readings and 2 lab tests`. */
export function describeRecordCounts(counts: {
  readingCount: number;
  labTestCount: number;
}): string {
  const readings = i18n.t('csv.counts.readings', { count: counts.readingCount });
  const labTests = i18n.t('csv.counts.labTests', { count: counts.labTestCount });
  if (counts.labTestCount === 0) return readings;
  return counts.readingCount === 0 ? labTests : i18n.t('csv.counts.both', { readings, labTests });
}
