import { readJournalRecords } from '../../database/journalRepository';
import type { FileSystem } from '../../device/fileSystem';
import { getBase64Length } from '../../domain/backup/encoding';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_IMAGE_BYTE_COUNT,
  MAX_MANIFEST_BYTE_COUNT,
} from '../../domain/backup/format';
import { listImageNames } from '../../domain/backup/restorePlan';
import { BACKUP_SUFFIX, serializeImage, serializeRecords } from '../../domain/backup/serialize';
import { convertToLocalDate } from '../../domain/dates';
import type { AppServices } from '../appServices';
import { getImagePath, removeTemporaryFiles } from '../imageFiles';
import { appendBytes } from './byteStreams';
import { createWorkDirectory, reportProgress, type OperationOptions } from './operation';

/** The manifest length that the reader adds for each image, rounded up. */
const IMAGE_TOKEN_LENGTH = 16;

export type SaveBackupResult =
  | {
      status: 'saved';
      /** Referenced images that are missing from the device or above the size limit. */
      omittedImageCount: number;
    }
  | { status: 'cancelled' | 'tooLarge' };

interface BackupContent {
  recordFragments: string[];
  imageNames: string[];
  referencedImageCount: number;
  byteCount: number;
  manifestByteCount: number;
}

/** Writes a backup and hands it to the system's save sheet. A failure or an abort rejects. */
export async function saveBackup(
  services: AppServices,
  options: OperationOptions,
): Promise<SaveBackupResult> {
  const exportedAt = services.clock.getNow().toISOString();
  const content = await collectContent(services, exportedAt);
  const isTooLarge =
    content.byteCount > MAX_FILE_BYTE_COUNT || content.manifestByteCount > MAX_MANIFEST_BYTE_COUNT;
  if (isTooLarge) return { status: 'tooLarge' };

  const { fileSystem, documents, settings } = services;
  const directory = await createWorkDirectory(fileSystem);
  const path = `${directory}/demijohn-backup-${convertToLocalDate(exportedAt)}.json`;
  let writtenImageCount: number;
  try {
    writtenImageCount = await writeContent(fileSystem, path, content, options);
    const outcome = await documents.saveDocument({ path, mimeType: 'application/json' });
    if (outcome === 'cancelled') return { status: 'cancelled' };
  } finally {
    await removeTemporaryFiles(fileSystem, [directory]);
  }

  await settings.updateSettings({ lastBackupAt: exportedAt, unsavedChangesSince: null });
  return { status: 'saved', omittedImageCount: content.referencedImageCount - writtenImageCount };
}

/** Takes the snapshot and computes the exact file size, without reading any image. */
async function collectContent(
  { database, fileSystem, settings }: AppServices,
  exportedAt: string,
): Promise<BackupContent> {
  const records = await database.transaction(readJournalRecords);
  const { dismissedSuggestions } = settings.getSettings();
  const recordFragments = [...serializeRecords({ exportedAt, records, dismissedSuggestions })];

  const referencedNames = listImageNames(records);
  const imageNames: string[] = [];
  let textLength = recordFragments.reduce((sum, text) => sum + text.length, BACKUP_SUFFIX.length);
  let base64Length = 0;
  for (const fileName of referencedNames) {
    const byteCount = await accessImage(fileSystem, fileName, fileSystem.getFileSize);
    if (!byteCount || byteCount > MAX_IMAGE_BYTE_COUNT) continue;
    textLength += serializeImage(fileName, '', imageNames.length).length;
    base64Length += getBase64Length(byteCount);
    imageNames.push(fileName);
  }

  return {
    recordFragments,
    imageNames,
    referencedImageCount: referencedNames.length,
    byteCount: textLength + base64Length,
    manifestByteCount: textLength + imageNames.length * IMAGE_TOKEN_LENGTH,
  };
}

/** Returns the number of images written. */
async function writeContent(
  fileSystem: FileSystem,
  path: string,
  { recordFragments, imageNames, byteCount }: BackupContent,
  options: OperationOptions,
): Promise<number> {
  let writtenByteCount = 0;
  async function appendText(text: string): Promise<void> {
    await appendBytes(fileSystem, path, text);
    writtenByteCount += text.length;
    reportProgress(options, writtenByteCount / byteCount);
  }

  for (const fragment of recordFragments) await appendText(fragment);
  let imageCount = 0;
  for (const fileName of imageNames) {
    const base64 = await accessImage(fileSystem, fileName, imagePath =>
      fileSystem.readFile(imagePath, 'base64'),
    );
    if (base64 === null) continue;
    await appendText(serializeImage(fileName, base64, imageCount));
    imageCount += 1;
  }
  await appendText(BACKUP_SUFFIX);

  const fileSize = await fileSystem.getFileSize(path);
  if (fileSize !== writtenByteCount) {
    throw new Error(`${path} has ${fileSize} bytes, expected ${writtenByteCount}`);
  }
  return imageCount;
}

/** Returns null for a file that is missing, which includes one deleted since the snapshot. */
async function accessImage<Result>(
  fileSystem: FileSystem,
  fileName: string,
  access: (path: string) => Promise<Result>,
): Promise<Result | null> {
  const path = getImagePath(fileSystem, fileName);
  try {
    return await access(path);
  } catch (error) {
    if (await fileSystem.hasFile(path)) throw error;
    return null;
  }
}
