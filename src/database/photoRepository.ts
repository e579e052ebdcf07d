import { desc, eq } from 'drizzle-orm';
import type { Photo } from '../domain/records/photo';
import { insertionOrder, type Database } from './client';
import { photos } from './schema';

/** Returns a batch's photos, newest first. */
export async function listPhotos(database: Database, batchId: string): Promise<Photo[]> {
  return database
    .select()
    .from(photos)
    .where(eq(photos.batchId, batchId))
    .orderBy(desc(photos.takenAt), desc(insertionOrder));
}

export async function findPhoto(database: Database, photoId: string): Promise<Photo | null> {
  const [photo] = await database.select().from(photos).where(eq(photos.id, photoId));
  return photo ?? null;
}

/** Inserts all of `newPhotos` or none. The array must not be empty. */
export async function insertPhotos(database: Database, newPhotos: Photo[]): Promise<void> {
  await database.insert(photos).values(newPhotos);
}

export async function upsertPhoto(database: Database, photo: Photo): Promise<void> {
  await database.insert(photos).values(photo).onConflictDoUpdate({ target: photos.id, set: photo });
}

export async function deletePhoto(database: Database, photoId: string): Promise<void> {
  await database.delete(photos).where(eq(photos.id, photoId));
}
