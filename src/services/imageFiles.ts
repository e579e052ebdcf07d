import { v4 as createUuid } from 'uuid';
import { listReferencedImageNames } from '../database/imageReferenceRepository';
import type { FileSystem } from '../device/fileSystem';
import type { AppServices } from './appServices';

/** Holds batch photos and label images. */
export function getImageDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentsDirectory}/images`;
}

export function getImagePath(fileSystem: FileSystem, fileName: string): string {
  return `${getImageDirectory(fileSystem)}/${fileName}`;
}

export function getThumbnailDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/thumbnails`;
}

export function getThumbnailPath(fileSystem: FileSystem, fileName: string): string {
  return `${getThumbnailDirectory(fileSystem)}/${fileName}`;
}

/** Holds the file of the most recently deleted photo, for Undo. */
export function getTrashDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/deletedImages`;
}

/** Copies `sourcePath` into the image directory under a unique name, and returns that name. */
export async function storeImageCopy(fileSystem: FileSystem, sourcePath: string): Promise<string> {
  const fileName = `${createUuid()}.jpg`;
  await fileSystem.createDirectory(getImageDirectory(fileSystem));
  const imagePath = getImagePath(fileSystem, fileName);
  try {
    await fileSystem.copyFile(sourcePath, imagePath);
  } catch (error) {
    // A full disk can leave a partial copy.
    await removeTemporaryFiles(fileSystem, [imagePath]);
    throw error;
  }
  return fileName;
}

/** A failed removal does not reject: no record references these files. */
export async function removeTemporaryFiles(fileSystem: FileSystem, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => fileSystem.removePath(path)));
}

/**
 * Removes those of `fileNames` that no record references. A failed removal does not reject: the
 * record change is already committed, and `removeOrphanedImages` retries at the next launch.
 */
export async function removeUnreferencedImages(
  { database, fileSystem }: AppServices,
  fileNames: string[],
): Promise<void> {
  const referencedNames = new Set(await listReferencedImageNames(database));
  await Promise.allSettled(
    fileNames
      .filter(fileName => !referencedNames.has(fileName))
      .flatMap(fileName => [
        fileSystem.removePath(getImagePath(fileSystem, fileName)),
        fileSystem.removePath(getThumbnailPath(fileSystem, fileName)),
      ]),
  );
}

/** Removes the image files that a deletion or an interrupted operation left without a record. */
export async function removeOrphanedImages(services: AppServices): Promise<void> {
  const imageDirectory = getImageDirectory(services.fileSystem);
  await services.fileSystem.createDirectory(imageDirectory);
  await removeUnreferencedImages(services, await services.fileSystem.listNames(imageDirectory));
  await services.fileSystem.removePath(getTrashDirectory(services.fileSystem));
}
