import type { AppServices } from './appServices';
import { getWorkRoot } from './backup/operation';
import { removeOrphanedImages } from './imageFiles';

/** Removes the files that interrupted operations left behind. */
export async function runLaunchCleanup(services: AppServices): Promise<void> {
  await Promise.all([
    services.fileSystem.removePath(getWorkRoot(services.fileSystem)),
    services.documents.removePickedCopies(),
    removeOrphanedImages(services),
  ]);
}
