import { eq } from 'drizzle-orm';
import type { CellarOperation } from '../domain/records/cellarOperation';
import type { Database } from './client';
import { cellarOperations } from './schema';

export async function listCellarOperations(
  database: Database,
  batchId: string,
): Promise<CellarOperation[]> {
  return database.select().from(cellarOperations).where(eq(cellarOperations.batchId, batchId));
}

export async function upsertCellarOperation(
  database: Database,
  operation: CellarOperation,
): Promise<void> {
  await database
    .insert(cellarOperations)
    .values(operation)
    .onConflictDoUpdate({ target: cellarOperations.id, set: operation });
}

export async function deleteCellarOperation(
  database: Database,
  operationId: string,
): Promise<void> {
  await database.delete(cellarOperations).where(eq(cellarOperations.id, operationId));
}
