import { insertJournalRecords } from '../../database/journalRepository';
import { planRestore, type RestoreSummary } from '../../domain/backup/restorePlan';
import type { AppServices } from '../appServices';
import { getImagePath, removeTemporaryFiles } from '../imageFiles';
import { updateRefractometerReadings } from '../readings';
import { reportProgress, type OperationOptions } from './operation';
import { discardRestore, readStoredKeys, type PreparedRestore } from './prepareRestore';
import { getStagedImagePath } from './stageBackup';

/**
 * Adds the missing images and records, all or none. The commit is the last step: images that a
 * killed process moved before it have no record, so the launch cleanup removes them. A
 * failure or an abort rejects.
 */
export async function applyRestore(
  services: AppServices,
  restore: PreparedRestore,
  options: OperationOptions,
): Promise<RestoreSummary> {
  const { database, fileSystem, settings } = services;
  const addedPaths: string[] = [];
  let addedSuggestionKeys: string[] = [];

  try {
    return await database.transaction(async transaction => {
      // The journal can have changed since the summary was shown.
      const stored = await readStoredKeys(services, transaction);
      const plan = planRestore(restore.manifest, stored);
      const { summary, images } = plan;
      const stepCount = Math.max(1, images.length + summary.recordTotals.toAdd);

      for (const { fileName, token } of images) {
        const path = getImagePath(fileSystem, fileName);
        addedPaths.push(path);
        await fileSystem.moveFile(getStagedImagePath(restore.directory, token), path);
        reportProgress(options, addedPaths.length / stepCount);
      }
      await insertJournalRecords(transaction, plan.records, insertedRecordCount =>
        reportProgress(options, (images.length + insertedRecordCount) / stepCount),
      );
      // A reading added to a stored batch can become the original of its refractometer readings.
      for (const batchId of new Set(plan.records.readings.map(reading => reading.batchId))) {
        if (stored.recordIds.batches.has(batchId)) {
          await updateRefractometerReadings(transaction, batchId);
        }
      }
      if (plan.dismissedSuggestions.length > 0) {
        await settings.updateSettings(({ dismissedSuggestions }) => ({
          dismissedSuggestions: [...dismissedSuggestions, ...plan.dismissedSuggestions],
        }));
        addedSuggestionKeys = plan.dismissedSuggestions;
      }
      return summary;
    });
  } catch (error) {
    await removeTemporaryFiles(fileSystem, addedPaths);
    await removeSuggestionKeys(services, new Set(addedSuggestionKeys));
    throw error;
  } finally {
    await discardRestore(services, restore);
  }
}

async function removeSuggestionKeys({ settings }: AppServices, keys: Set<string>): Promise<void> {
  if (keys.size === 0) return;
  await settings.updateSettings(({ dismissedSuggestions }) => ({
    dismissedSuggestions: dismissedSuggestions.filter(key => !keys.has(key)),
  }));
}
