import type { Addition } from './addition';
import type { Batch } from './batch';
import type { BottleLot } from './bottleLot';
import type { CellarOperation } from './cellarOperation';
import type { LabelSettings } from './labelSettings';
import type { LabTest } from './labTest';
import type { Photo } from './photo';
import type { Reading } from './reading';
import type { Task } from './task';
import type { TastingNote } from './tastingNote';

export interface JournalRecords {
  batches: Batch[];
  readings: Reading[];
  additions: Addition[];
  tastingNotes: TastingNote[];
  photos: Photo[];
  tasks: Task[];
  bottleLots: BottleLot[];
  labelSettings: LabelSettings[];
  cellarOperations: CellarOperation[];
  labTests: LabTest[];
}

/** Batches come first, because every other record references one. */
export const RECORD_TYPES = [
  'batches',
  'readings',
  'additions',
  'tastingNotes',
  'photos',
  'tasks',
  'bottleLots',
  'labelSettings',
  'cellarOperations',
  'labTests',
] as const satisfies (keyof JournalRecords)[];
export type RecordType = (typeof RECORD_TYPES)[number];
