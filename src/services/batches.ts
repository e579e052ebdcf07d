import { v4 as createUuid } from 'uuid';
import {
  countActiveBatches,
  deleteBatch,
  findBatch,
  insertBatch,
  updateBatch,
} from '../database/batchRepository';
import type { Database } from '../database/client';
import { listReferencedImageNames } from '../database/imageReferenceRepository';
import { convertToLocalDate } from '../domain/dates';
import { canActivateBatch } from '../domain/freeTier';
import { batchSchema, type BatchDetails } from '../domain/records/batch';
import { includesValues } from '../utils/objects';
import type { AppServices } from './appServices';
import { removeUnreferencedImages } from './imageFiles';

export type ActivationResult =
  { status: 'activated'; batchId: string } | { status: 'limitReached' };

export async function createBatch(
  services: AppServices,
  details: BatchDetails,
): Promise<ActivationResult> {
  const now = services.clock.getNow().toISOString();
  const batch = batchSchema.parse({
    ...details,
    id: createUuid(),
    status: 'active',
    createdAt: now,
    updatedAt: now,
  });
  return activateWithinLimit(services, batch.id, transaction => insertBatch(transaction, batch));
}

export async function reactivateBatch(
  services: AppServices,
  batchId: string,
): Promise<ActivationResult> {
  const updatedAt = services.clock.getNow().toISOString();
  return activateWithinLimit(services, batchId, transaction =>
    updateBatch(transaction, batchId, { status: 'active', finishedAt: null, updatedAt }),
  );
}

export async function editBatch(
  { database, clock }: AppServices,
  batchId: string,
  details: BatchDetails,
): Promise<void> {
  const batch = await findBatch(database, batchId);
  if (batch && includesValues(batch, details)) return;
  await updateBatch(database, batchId, { ...details, updatedAt: clock.getNow().toISOString() });
}

export async function finishBatch(
  { database, clock }: AppServices,
  batchId: string,
): Promise<void> {
  const now = clock.getNow();
  await updateBatch(database, batchId, {
    status: 'finished',
    finishedAt: convertToLocalDate(now),
    updatedAt: now.toISOString(),
  });
}

/** Deletes the batch, its entries and its image files. Its tasks remain, detached. */
export async function removeBatch(services: AppServices, batchId: string): Promise<void> {
  const fileNames = await listReferencedImageNames(services.database, batchId);
  await deleteBatch(services.database, batchId);
  await removeUnreferencedImages(services, fileNames);
}

/** Checks the free-tier limit and runs `write` in the same transaction. */
function activateWithinLimit(
  { database, settings }: AppServices,
  batchId: string,
  write: (transaction: Database) => Promise<void>,
): Promise<ActivationResult> {
  return database.transaction(async transaction => {
    const activeBatchCount = await countActiveBatches(transaction);
    if (!canActivateBatch(activeBatchCount, settings.getSettings().proUnlocked)) {
      return { status: 'limitReached' };
    }
    await write(transaction);
    return { status: 'activated', batchId };
  });
}
