import { eq } from 'drizzle-orm';
import type { Database } from './client';
import { labelSettings, photos } from './schema';

/** Returns the file names that photos and labels reference, in one batch or in all batches. */
export async function listReferencedImageNames(
  database: Database,
  batchId?: string,
): Promise<string[]> {
  const rows = await database
    .select({ fileName: labelSettings.imageFile })
    .from(labelSettings)
    .where(batchId === undefined ? undefined : eq(labelSettings.batchId, batchId))
    .union(
      database
        .select({ fileName: photos.fileName })
        .from(photos)
        .where(batchId === undefined ? undefined : eq(photos.batchId, batchId)),
    );
  return rows.map(row => row.fileName).filter(fileName => fileName !== null);
}
