import { v4 as createUuid } from 'uuid';
import type { Database } from '../../database/client';
import { listReferencedImageNames } from '../../database/imageReferenceRepository';
import { readLabelledBatchIds, readRecordIds } from '../../database/journalRepository';
import { MAX_FILE_BYTE_COUNT, type BackupRejection } from '../../domain/backup/format';
import type { BackupManifest } from '../../domain/backup/parseManifest';
import { renameImages } from '../../domain/backup/renameImages';
import {
  listImageNames,
  planRestore,
  type RestoreSummary,
  type StoredKeys,
} from '../../domain/backup/restorePlan';
import type { AppServices } from '../appServices';
import { getImageDirectory, getImagePath, removeTemporaryFiles } from '../imageFiles';
import { reportProgress, createWorkDirectory, type OperationOptions } from './operation';
import { getStagedImagePath, stageBackup } from './stageBackup';

/** Android parses a path as a URI, and iOS can list an accented name in another normal form. */
const PORTABLE_NAME_PATTERN = /^[\w.-]+$/;

/** A validated backup whose images are in `directory`. Apply it or discard it. */
export interface PreparedRestore {
  fileName: string;
  directory: string;
  manifest: BackupManifest;
  summary: RestoreSummary;
}

export type PrepareRestoreResult =
  { status: 'prepared'; restore: PreparedRestore } | { status: 'cancelled' | BackupRejection };

/** Lets the user pick a file and validates it. It changes nothing outside the cache directory. */
export async function prepareRestore(
  services: AppServices,
  options: OperationOptions,
): Promise<PrepareRestoreResult> {
  const { documents, fileSystem } = services;
  const file = await documents.pickDocument({ maxByteCount: MAX_FILE_BYTE_COUNT });
  if (file.status !== 'picked') return file;

  let abandonedDirectories: string[] = [];
  try {
    const directory = await createWorkDirectory(fileSystem);
    abandonedDirectories = [directory];
    const staged = await stageBackup(fileSystem, file, directory, options);
    if (staged.status !== 'parsed') return staged;

    const stored = await services.database.transaction(transaction =>
      readStoredKeys(services, transaction),
    );
    const manifest = await replaceUnusableNames(services, staged.manifest, directory, stored);
    const { summary } = planRestore(manifest, stored);
    reportProgress(options, 1);
    abandonedDirectories = [];
    return { status: 'prepared', restore: { fileName: file.name, directory, manifest, summary } };
  } finally {
    await Promise.allSettled([
      file.release(),
      removeTemporaryFiles(fileSystem, abandonedDirectories),
    ]);
  }
}

export function discardRestore(
  { fileSystem }: AppServices,
  { directory }: PreparedRestore,
): Promise<void> {
  return removeTemporaryFiles(fileSystem, [directory]);
}

export async function readStoredKeys(
  { fileSystem, settings }: AppServices,
  transaction: Database,
): Promise<StoredKeys> {
  const imageDirectory = getImageDirectory(fileSystem);
  await fileSystem.createDirectory(imageDirectory);
  return {
    recordIds: await readRecordIds(transaction),
    labelledBatchIds: await readLabelledBatchIds(transaction),
    referencedImageNames: new Set(await listReferencedImageNames(transaction)),
    imageFileNames: new Set(await fileSystem.listNames(imageDirectory)),
    dismissedSuggestions: new Set(settings.getSettings().dismissedSuggestions),
  };
}

/** Renames each image of a missing record whose name is not portable or belongs to another file. */
async function replaceUnusableNames(
  { fileSystem }: AppServices,
  manifest: BackupManifest,
  directory: string,
  stored: StoredKeys,
): Promise<BackupManifest> {
  async function isNameUsable(fileName: string, token: string): Promise<boolean> {
    if (!stored.imageFileNames.has(fileName)) return PORTABLE_NAME_PATTERN.test(fileName);
    const storedImage = await fileSystem.readFile(getImagePath(fileSystem, fileName), 'base64');
    const stagedImage = await fileSystem.readFile(getStagedImagePath(directory, token), 'base64');
    return storedImage === stagedImage;
  }

  const newNames = new Map<string, string>();
  for (const fileName of listImageNames(planRestore(manifest, stored).records)) {
    const token = manifest.imageTokens.get(fileName);
    if (token === undefined || (await isNameUsable(fileName, token))) continue;
    newNames.set(fileName, `${createUuid()}.jpg`);
  }
  return renameImages(manifest, newNames);
}
