import { desc, eq } from 'drizzle-orm';
import type { TastingNote } from '../domain/records/tastingNote';
import { insertionOrder, type Database } from './client';
import { tastingNotes } from './schema';

/** Returns a batch's tasting notes, newest first. */
export async function listTastingNotes(
  database: Database,
  batchId: string,
): Promise<TastingNote[]> {
  return database
    .select()
    .from(tastingNotes)
    .where(eq(tastingNotes.batchId, batchId))
    .orderBy(desc(tastingNotes.tastedAt), desc(insertionOrder));
}

export async function findTastingNote(
  database: Database,
  noteId: string,
): Promise<TastingNote | null> {
  const [note] = await database.select().from(tastingNotes).where(eq(tastingNotes.id, noteId));
  return note ?? null;
}

export async function upsertTastingNote(database: Database, note: TastingNote): Promise<void> {
  await database
    .insert(tastingNotes)
    .values(note)
    .onConflictDoUpdate({ target: tastingNotes.id, set: note });
}

export async function deleteTastingNote(database: Database, noteId: string): Promise<void> {
  await database.delete(tastingNotes).where(eq(tastingNotes.id, noteId));
}
