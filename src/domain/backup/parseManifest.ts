import { z } from 'zod';
import { additionSchema } from '../records/addition';
import { batchSchema } from '../records/batch';
import { bottleLotSchema } from '../records/bottleLot';
import { cellarOperationSchema } from '../records/cellarOperation';
import { dateTimeSchema, fileNameSchema } from '../records/fields';
import type { JournalRecords, RecordType } from '../records/journalRecords';
import { labelSettingsSchema } from '../records/labelSettings';
import { labTestSchema } from '../records/labTest';
import { photoSchema } from '../records/photo';
import { readingSchema } from '../records/reading';
import { taskSchema } from '../records/task';
import { tastingNoteSchema } from '../records/tastingNote';
import { parseJsonBytes } from './encoding';
import { BACKUP_FORMAT, mapRecordTypes, SCHEMA_VERSION } from './format';
import { migrateVersion1, normalizeVersion1Times } from './migrateVersion1';

const listSchema = z
  .array(z.unknown())
  .nullish()
  .transform(elements => elements ?? []);

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().min(1),
});

const bodySchema = z.object({
  // It is only displayed, so a malformed value does not reject the records.
  exportedAt: dateTimeSchema.nullable().catch(null),
  records: z.object(mapRecordTypes(() => listSchema)),
  photos: listSchema,
  dismissedSuggestions: listSchema,
});

/** Text tools can decompose the accent in "rosé". */
const normalizedBatchSchema = batchSchema.extend({
  style: z.string().normalize().pipe(batchSchema.shape.style),
});

const imageSchema = z.object({ fileName: fileNameSchema, base64: z.string() });

export interface BackupManifest {
  exportedAt: string | null;
  /** The records that satisfy their schemas, in the current version. */
  records: JournalRecords;
  /** The number of elements in the file, valid or not. */
  elementCounts: Record<RecordType | 'images', number>;
  /** The extractor's token for each valid image, by file name. */
  imageTokens: Map<string, string>;
  dismissedSuggestions: string[];
}

export type ParseManifestResult =
  { status: 'parsed'; manifest: BackupManifest } | { status: 'invalid' | 'newerVersion' };

/** `validTokens` identifies the extracted images whose data is valid base64. */
export function parseManifest(byteString: string, validTokens: Set<string>): ParseManifestResult {
  const json = parseJsonBytes(byteString);
  const header = headerSchema.safeParse(json).data;
  if (!header) return { status: 'invalid' };
  if (header.schemaVersion > SCHEMA_VERSION) return { status: 'newerVersion' };
  const body = bodySchema.safeParse(json).data;
  if (!body) return { status: 'invalid' };

  const images = parseElements(imageSchema, body.photos).filter(({ base64 }) =>
    validTokens.has(base64),
  );
  return {
    status: 'parsed',
    manifest: {
      exportedAt: body.exportedAt,
      records:
        header.schemaVersion === 1
          ? parseVersion1Records(body.records)
          : parseRecords(body.records),
      elementCounts: {
        ...mapRecordTypes(recordType => body.records[recordType].length),
        images: body.photos.length,
      },
      imageTokens: new Map(images.map(({ fileName, base64 }) => [fileName, base64])),
      dismissedSuggestions: parseElements(z.string(), body.dismissedSuggestions),
    },
  };
}

function parseVersion1Records(elements: Record<RecordType, unknown[]>): JournalRecords {
  return migrateVersion1(
    parseRecords(mapRecordTypes(recordType => elements[recordType].map(normalizeVersion1Times))),
  );
}

function parseRecords(elements: Record<RecordType, unknown[]>): JournalRecords {
  return {
    batches: parseElements(normalizedBatchSchema, elements.batches),
    readings: parseElements(readingSchema, elements.readings),
    additions: parseElements(additionSchema, elements.additions),
    tastingNotes: parseElements(tastingNoteSchema, elements.tastingNotes),
    photos: parseElements(photoSchema, elements.photos),
    tasks: parseElements(taskSchema, elements.tasks),
    bottleLots: parseElements(bottleLotSchema, elements.bottleLots),
    labelSettings: parseElements(labelSettingsSchema, elements.labelSettings),
    cellarOperations: parseElements(cellarOperationSchema, elements.cellarOperations),
    labTests: parseElements(labTestSchema, elements.labTests),
  };
}

/** Returns the elements that satisfy `schema`. */
function parseElements<Output>(schema: z.ZodType<Output>, elements: unknown[]): Output[] {
  return elements.flatMap(element => schema.safeParse(element).data ?? []);
}
