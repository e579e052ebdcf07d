import { RECORD_TYPES, type RecordType } from '../records/journalRecords';

export const BACKUP_FORMAT = 'journal-backup';
export const SCHEMA_VERSION = 2;

/** Android's ranged file read takes a signed 32-bit offset. */
export const MAX_FILE_BYTE_COUNT = 2_000_000_000;
/** The manifest is the JSON without its image data. It is parsed as one string. */
export const MAX_MANIFEST_BYTE_COUNT = 128_000_000;
export const MAX_IMAGE_BYTE_COUNT = 50_000_000;

/** Why a file cannot be restored. */
export type BackupRejection = 'invalid' | 'newerVersion' | 'tooLarge';

export function mapRecordTypes<Value>(
  getValue: (recordType: RecordType) => Value,
): Record<RecordType, Value> {
  return {
    batches: getValue('batches'),
    readings: getValue('readings'),
    additions: getValue('additions'),
    tastingNotes: getValue('tastingNotes'),
    photos: getValue('photos'),
    tasks: getValue('tasks'),
    bottleLots: getValue('bottleLots'),
    labelSettings: getValue('labelSettings'),
    cellarOperations: getValue('cellarOperations'),
    labTests: getValue('labTests'),
  };
}

export function sumOverRecordTypes(getCount: (recordType: RecordType) => number): number {
  return RECORD_TYPES.reduce((sum, recordType) => sum + getCount(recordType), 0);
}
