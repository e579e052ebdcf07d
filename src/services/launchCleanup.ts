import type { AppServices } from './appServices';
import { removeOrphanedImages } from './imageFiles';

/** Removes the files that interrupted operations left behind. */
export async function runLaunchCleanup(services: AppServices): Promise<void> {
  await removeOrphanedImages(services);
}
