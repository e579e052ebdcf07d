import { eq } from 'drizzle-orm';
import type { LabTest } from '../domain/records/labTest';
import type { Database } from './client';
import { labTests } from './schema';

export async function findLabTest(database: Database, labTestId: string): Promise<LabTest | null> {
  const [labTest] = await database.select().from(labTests).where(eq(labTests.id, labTestId));
  return labTest ?? null;
}

export async function upsertLabTest(database: Database, labTest: LabTest): Promise<void> {
  await database
    .insert(labTests)
    .values(labTest)
    .onConflictDoUpdate({ target: labTests.id, set: labTest });
}

export async function deleteLabTest(database: Database, labTestId: string): Promise<void> {
  await database.delete(labTests).where(eq(labTests.id, labTestId));
}
