import { desc, eq } from 'drizzle-orm';
import type { LabelSettings } from '../domain/records/labelSettings';
import type { Database } from './client';
import { bottleLots, labelSettings } from './schema';

export async function findLabelSettings(
  database: Database,
  batchId: string,
): Promise<LabelSettings | null> {
  const [settings] = await database
    .select()
    .from(labelSettings)
    .where(eq(labelSettings.batchId, batchId));
  return settings ?? null;
}

export async function upsertLabelSettings(
  database: Database,
  settings: LabelSettings,
): Promise<void> {
  await database
    .insert(labelSettings)
    .values(settings)
    .onConflictDoUpdate({ target: labelSettings.batchId, set: settings });
}

/** Returns the number of bottles filled in the batch's latest lot, or null without a lot. */
export async function findLatestBottleCount(
  database: Database,
  batchId: string,
): Promise<number | null> {
  const [lot] = await database
    .select({ countStart: bottleLots.countStart })
    .from(bottleLots)
    .where(eq(bottleLots.batchId, batchId))
    .orderBy(desc(bottleLots.bottledAt))
    .limit(1);
  return lot?.countStart ?? null;
}
