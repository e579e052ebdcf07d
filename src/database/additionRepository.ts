import { eq } from 'drizzle-orm';
import type { Addition } from '../domain/records/addition';
import type { Database } from './client';
import { additions } from './schema';

export async function findAddition(
  database: Database,
  additionId: string,
): Promise<Addition | null> {
  const [addition] = await database.select().from(additions).where(eq(additions.id, additionId));
  return addition ?? null;
}

export async function upsertAddition(database: Database, addition: Addition): Promise<void> {
  await database
    .insert(additions)
    .values(addition)
    .onConflictDoUpdate({ target: additions.id, set: addition });
}

export async function deleteAddition(database: Database, additionId: string): Promise<void> {
  await database.delete(additions).where(eq(additions.id, additionId));
}
