import { splitIntoChunks } from '../../utils/collections';
import { RECORD_TYPES, type JournalRecords } from '../records/journalRecords';
import { stringifyAsAscii } from './encoding';
import { BACKUP_FORMAT, SCHEMA_VERSION } from './format';

const RECORDS_PER_FRAGMENT = 2000;

export interface BackupSnapshot {
  exportedAt: string;
  records: JournalRecords;
  dismissedSuggestions: string[];
}

/** The text that closes the `photos` array and the file. */
export const BACKUP_SUFFIX = ']}\n';

/** Yields the file's ASCII text up to the opening bracket of the `photos` array. */
export function* serializeRecords(snapshot: BackupSnapshot): Generator<string> {
  const { exportedAt, records, dismissedSuggestions } = snapshot;
  const header = stringifyAsAscii({
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    dismissedSuggestions,
  });
  yield `${header.slice(0, -1)},\n"records":{`;

  for (const [typeIndex, recordType] of RECORD_TYPES.entries()) {
    yield `${getSeparator(typeIndex)}"${recordType}":[`;
    const chunks = splitIntoChunks<unknown>(records[recordType], RECORDS_PER_FRAGMENT);
    for (const [chunkIndex, chunk] of chunks.entries()) {
      yield getSeparator(chunkIndex) + stringifyAsAscii(chunk).slice(1, -1);
    }
    yield ']';
  }
  yield '},\n"photos":[';
}

/** Returns the ASCII text of the element at `index` in the `photos` array. */
export function serializeImage(fileName: string, base64: string, index: number): string {
  return `${getSeparator(index)}{"fileName":${stringifyAsAscii(fileName)},"base64":"${base64}"}`;
}

function getSeparator(index: number): string {
  return index === 0 ? '\n' : ',\n';
}
