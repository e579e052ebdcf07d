import { v4 as createUuid } from 'uuid';
import { listReferencedImageNames } from '../database/imageReferenceRepository';
import { deletePhoto, insertPhotos, upsertPhoto } from '../database/photoRepository';
import type { Photo } from '../domain/records/photo';
import type { AppServices } from './appServices';
import {
  getImagePath,
  getThumbnailPath,
  getTrashDirectory,
  removeTemporaryFiles,
  storeImageCopy,
} from './imageFiles';

export interface NewPhotos {
  batchId: string;
  /** At least one path. The files remain, so that the caller can retry after a failure. */
  sourcePaths: string[];
}

/** Stores every image with its record, or stores nothing and rejects. */
export async function addPhotos(
  { database, fileSystem, clock }: AppServices,
  { batchId, sourcePaths }: NewPhotos,
): Promise<Photo[]> {
  const nowMs = clock.getNow().getTime();
  const photos: Photo[] = [];
  try {
    for (const [index, sourcePath] of sourcePaths.entries()) {
      const fileName = await storeImageCopy(fileSystem, sourcePath);
      // Times one millisecond apart keep the selection order in a newest-first list.
      const takenAt = new Date(nowMs - index).toISOString();
      photos.push({ id: createUuid(), batchId, fileName, caption: null, takenAt });
    }
    await insertPhotos(database, photos);
  } catch (error) {
    const copiedPaths = photos.map(({ fileName }) => getImagePath(fileSystem, fileName));
    await removeTemporaryFiles(fileSystem, copiedPaths);
    throw error;
  }
  return photos;
}

/** Deletes the record. Its file moves to the trash directory unless another record references it. */
export async function removePhoto(services: AppServices, { id, fileName }: Photo): Promise<void> {
  await deletePhoto(services.database, id);
  // The deletion is committed. The launch cleanup removes a file that cannot be moved.
  await Promise.allSettled([moveImageToTrash(services, fileName)]);
}

/** Reverses the most recent `removePhoto`. */
export async function restorePhoto(
  { database, fileSystem }: AppServices,
  photo: Photo,
): Promise<void> {
  const imagePath = getImagePath(fileSystem, photo.fileName);
  const trashPath = `${getTrashDirectory(fileSystem)}/${photo.fileName}`;
  if (!(await fileSystem.hasFile(imagePath)) && (await fileSystem.hasFile(trashPath))) {
    await fileSystem.moveFile(trashPath, imagePath);
  }
  await upsertPhoto(database, photo);
}

async function moveImageToTrash(
  { database, fileSystem }: AppServices,
  fileName: string,
): Promise<void> {
  if ((await listReferencedImageNames(database)).includes(fileName)) return;
  const trashDirectory = getTrashDirectory(fileSystem);
  await fileSystem.removePath(getThumbnailPath(fileSystem, fileName));
  await fileSystem.removePath(trashDirectory);
  await fileSystem.createDirectory(trashDirectory);
  await fileSystem.moveFile(getImagePath(fileSystem, fileName), `${trashDirectory}/${fileName}`);
}
