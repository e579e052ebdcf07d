import { v4 as createUuid } from 'uuid';
import { findBatchHistory } from '../database/batchHistoryRepository';
import {
  findLabelSettings,
  findLatestBottleCount,
  upsertLabelSettings,
} from '../database/labelRepository';
import { estimateAbv } from '../domain/history/abv';
import type { LabelDesign } from '../domain/labels/design';
import type { Batch } from '../domain/records/batch';
import { labelSettingsSchema, type LabelSettings } from '../domain/records/labelSettings';
import type { AppServices } from './appServices';
import { removeUnreferencedImages } from './imageFiles';

/** What the Label Designer starts from. */
export interface LabelSource {
  batch: Batch;
  abv: number | null;
  /** Null until a label is saved. */
  settings: LabelSettings | null;
  /** The size of the latest lot. */
  bottleCount: number | null;
}

interface LabelEdit {
  batchId: string;
  design: LabelDesign;
  /** Only these fields of `design` replace those of a stored label. */
  changedFields: (keyof LabelDesign)[];
}

export async function findLabelSource(
  { database }: AppServices,
  batchId: string,
): Promise<LabelSource | null> {
  const [history, settings, bottleCount] = await Promise.all([
    findBatchHistory(database, batchId),
    findLabelSettings(database, batchId),
    findLatestBottleCount(database, batchId),
  ]);
  return history && { batch: history.batch, abv: estimateAbv(history), settings, bottleCount };
}

/** Stores the batch's label, and removes the image file that it no longer uses. */
export async function saveLabel(
  services: AppServices,
  { batchId, design, changedFields }: LabelEdit,
): Promise<void> {
  const previousImageFile = await services.database.transaction(async transaction => {
    const stored = await findLabelSettings(transaction, batchId);
    if (stored && changedFields.length === 0) return null;
    const settings = labelSettingsSchema.parse({
      ...(stored ?? { ...design, id: createUuid(), batchId }),
      ...Object.fromEntries(changedFields.map(field => [field, design[field]])),
      updatedAt: services.clock.getNow().toISOString(),
    });
    await upsertLabelSettings(transaction, settings);
    return stored?.imageFile;
  });
  if (previousImageFile) await releaseLabelImage(services, previousImageFile);
}

/**
 * Removes `fileName` unless a saved record references it. It never rejects: the launch cleanup
 * removes a file that is left behind.
 */
export async function releaseLabelImage(services: AppServices, fileName: string): Promise<void> {
  await Promise.allSettled([removeUnreferencedImages(services, [fileName])]);
}
