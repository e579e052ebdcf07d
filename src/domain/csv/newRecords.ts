import { convertBrixToSg } from '../gravity';
import type { CsvLabTest, CsvReading, CsvRecords } from './csvTypes';

type ReadingIdentity = Pick<CsvReading, 'takenAt' | 'sg' | 'measuredBrix'>;
type LabTestIdentity = Omit<CsvLabTest, 'note'>;

export interface StoredIdentities {
  readings: ReadingIdentity[];
  labTests: LabTestIdentity[];
}

/** Returns the `records` whose time and measurement match no stored record. */
export function selectNewRecords(records: CsvRecords, stored: StoredIdentities): CsvRecords {
  return {
    readings: subtractRecords(records.readings, stored.readings, createReadingKey),
    labTests: subtractRecords(records.labTests, stored.labTests, createLabTestKey),
  };
}

/** Each stored record cancels one match, so equal measurements within a file are all kept. */
function subtractRecords<Identity, Item extends Identity>(
  items: Item[],
  storedItems: Identity[],
  createKey: (item: Identity) => string,
): Item[] {
  if (storedItems.length === 0) return items;
  const countsByKey = new Map<string, number>();
  for (const key of storedItems.map(createKey)) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return items.filter(item => {
    const key = createKey(item);
    const storedCount = countsByKey.get(key) ?? 0;
    if (storedCount > 0) countsByKey.set(key, storedCount - 1);
    return storedCount === 0;
  });
}

/** Uses the uncorrected value, which depends on neither the instrument nor the original reading. */
function createReadingKey({ takenAt, sg, measuredBrix }: ReadingIdentity): string {
  const measuredSg = measuredBrix === null ? sg : convertBrixToSg(measuredBrix);
  return `${takenAt} ${quantizeValue(measuredSg)}`;
}

function createLabTestKey({ testedAt, ph, taGL, freeSo2MgL }: LabTestIdentity): string {
  return [testedAt, ...[ph, taGL, freeSo2MgL].map(quantizeValue)].join(' ');
}

/** A spreadsheet that saves an export again shortens its numbers to about ten digits. */
function quantizeValue(value: number | null): number | null {
  return value === null ? null : Math.round(value * 1e6);
}
