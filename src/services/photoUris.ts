import { createSerialQueue } from '../utils/serialQueue';
import type { AppServices } from './appServices';
import {
  getImagePath,
  getThumbnailDirectory,
  getThumbnailPath,
  removeTemporaryFiles,
} from './imageFiles';

/** Each thumbnail decodes a full image, so creating a whole grid at once could exhaust memory. */
const enqueueTask = createSerialQueue();

/** Returns null when the image file is missing. */
export async function findImageUri(
  { fileSystem }: AppServices,
  fileName: string,
): Promise<string | null> {
  const imagePath = getImagePath(fileSystem, fileName);
  return (await fileSystem.hasFile(imagePath)) ? fileSystem.getUri(imagePath) : null;
}

/**
 * Returns the URI of the cached thumbnail, which it creates on first use. Returns the full image's
 * URI when the creation fails, and null when the image file is missing.
 */
export async function findThumbnailUri(
  services: AppServices,
  fileName: string,
): Promise<string | null> {
  const { fileSystem } = services;
  const imageUri = await findImageUri(services, fileName);
  if (imageUri === null) return null;

  const thumbnailPath = getThumbnailPath(fileSystem, fileName);
  try {
    if (!(await fileSystem.hasFile(thumbnailPath))) {
      await enqueueTask(() => cacheThumbnail(services, fileName));
    }
    return fileSystem.getUri(thumbnailPath);
  } catch {
    return imageUri;
  }
}

async function cacheThumbnail(
  { fileSystem, imagePicker }: AppServices,
  fileName: string,
): Promise<void> {
  const thumbnailPath = getThumbnailPath(fileSystem, fileName);
  // An earlier task in the queue can have created it.
  if (await fileSystem.hasFile(thumbnailPath)) return;
  await fileSystem.createDirectory(getThumbnailDirectory(fileSystem));
  const temporaryPath = await imagePicker.createThumbnail(getImagePath(fileSystem, fileName));
  try {
    await fileSystem.moveFile(temporaryPath, thumbnailPath);
  } finally {
    await removeTemporaryFiles(fileSystem, [temporaryPath]);
  }
}
