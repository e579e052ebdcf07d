import { v4 as createUuid } from 'uuid';
import { findBatchHistory } from '../database/batchHistoryRepository';
import { insertRows } from '../database/bulkInsert';
import type { Database } from '../database/client';
import { loadStoredIdentities } from '../database/csvRepository';
import { labTests, readings } from '../database/schema';
import {
  countRecords,
  MAX_CSV_MEGABYTES,
  type CsvAnswers,
  type CsvRecords,
  type ParsedCsv,
  type Steps,
} from '../domain/csv/csvTypes';
import { selectNewRecords } from '../domain/csv/newRecords';
import { splitIntoChunks } from '../utils/collections';
import type { AppServices } from './appServices';
import { updateRefractometerReadings } from './readings';

const RECORDS_PER_CHUNK = 2000;
const ID_COUNTER_LENGTH = 6;

export interface CsvFile {
  name: string;
  text: string;
}

type PickCsvResult = { status: 'picked'; file: CsvFile } | { status: 'tooLarge' | 'cancelled' };

/** `readings` and `labTests` hold only the records that the batch does not have yet. */
export interface CsvPreview extends ParsedCsv {
  /** The number of the file's records that the batch already has. */
  duplicateCount: number;
}

interface ImportCounts {
  readingCount: number;
  labTestCount: number;
}

interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

interface PreviewRequest extends ProgressOptions {
  batchId: string;
  text: string;
  answers?: CsvAnswers;
  /** Aborting stops the parser and rejects. */
  signal?: AbortSignal;
}

interface ImportRequest extends ProgressOptions {
  batchId: string;
  records: CsvRecords;
}

export async function pickCsvFile({ documents, fileSystem }: AppServices): Promise<PickCsvResult> {
  const pickedDocument = await documents.pickDocument({
    maxByteCount: MAX_CSV_MEGABYTES * 1024 * 1024,
  });
  if (pickedDocument.status !== 'picked') return pickedDocument;
  try {
    const text = await fileSystem.readFile(pickedDocument.path, 'utf8');
    return { status: 'picked', file: { name: pickedDocument.name, text } };
  } finally {
    await pickedDocument.release();
  }
}

/** Parses `text` without blocking the UI thread for long, and writes nothing. */
export async function previewCsvImport(
  { database, clock }: AppServices,
  request: PreviewRequest,
): Promise<CsvPreview> {
  const { batchId, text, answers } = request;
  const { parseReadingsCsvInSteps } = await import('../domain/csv/parseReadingsCsv');
  const history = (await findBatchHistory(database, batchId)) ?? undefined;
  const steps = parseReadingsCsvInSteps(text, {
    ...answers,
    history,
    startDate: history?.batch.startDate,
    now: clock.getNow(),
  });
  const parsedCsv = await runSteps(steps, request);

  const newRecords = await findNewRecords(database, batchId, parsedCsv);
  const duplicateCount = countRecords(parsedCsv) - countRecords(newRecords);
  return { ...parsedCsv, ...newRecords, duplicateCount };
}

/** Adds the `records` that the batch does not have, all or none. */
export function importCsvRecords(
  { database }: AppServices,
  { batchId, records, onProgress }: ImportRequest,
): Promise<ImportCounts> {
  return database.transaction(async transaction => {
    const newRecords = await findNewRecords(transaction, batchId, records);
    const createId = createIdSequence();
    let insertedCount = 0;

    async function insertRecords<Item>(
      items: Item[],
      insertChunk: (rows: (Item & { id: string; batchId: string })[]) => Promise<void>,
    ): Promise<void> {
      for (const chunk of splitIntoChunks(items, RECORDS_PER_CHUNK)) {
        await insertChunk(chunk.map(item => ({ ...item, id: createId(), batchId })));
        insertedCount += chunk.length;
        onProgress?.(insertedCount / countRecords(newRecords));
        await yieldToEventLoop();
      }
    }

    await insertRecords(newRecords.readings, rows => insertRows(transaction, readings, rows));
    await insertRecords(newRecords.labTests, rows => insertRows(transaction, labTests, rows));
    await updateRefractometerReadings(transaction, batchId);
    return { readingCount: newRecords.readings.length, labTestCount: newRecords.labTests.length };
  });
}

async function findNewRecords(
  database: Database,
  batchId: string,
  records: CsvRecords,
): Promise<CsvRecords> {
  return selectNewRecords(records, await loadStoredIdentities(database, batchId, records));
}

/**
 * Returns UUIDs that share a random prefix and end in a counter. On a phone, each random UUID costs
 * a synchronous native call.
 */
function createIdSequence(): () => string {
  const prefix = createUuid().slice(0, -ID_COUNTER_LENGTH);
  let idCount = 0;
  return () => {
    idCount += 1;
    return prefix + idCount.toString(16).padStart(ID_COUNTER_LENGTH, '0');
  };
}

async function runSteps<Result>(
  steps: Steps<Result>,
  { onProgress, signal }: Pick<PreviewRequest, 'onProgress' | 'signal'>,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    onProgress?.(step.value);
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('CSV parsing was aborted by signal');
    step = steps.next();
  }
  return step.value;
}

/** Uses a timer, because a microtask would run before pending touches and renders. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
