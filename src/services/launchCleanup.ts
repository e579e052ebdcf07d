import type { AppServices } from './appServices';
import { getWorkRoot } from './backup/operation';
import { getExportDirectory } from './exportFiles';
import { removeOrphanedImages } from './imageFiles';

/** Removes the files that exports and interrupted operations left behind. */
export async function runLaunchCleanup(services: AppServices): Promise<void> {
  const { documents, fileSystem } = services;
  await Promise.all([
    fileSystem.removePath(getWorkRoot(fileSystem)),
    fileSystem.removePath(getExportDirectory(fileSystem)),
    documents.removePickedCopies(),
    removeOrphanedImages(services),
  ]);
}
