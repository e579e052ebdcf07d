import { and, count, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { InventoryItem } from '../domain/bottles/inventory';
import type { BottleLot } from '../domain/records/bottleLot';
import type { Database } from './client';
import { batches, bottleLots } from './schema';

export interface StockSummary {
  bottleCount: number;
  /** The number of lots that have a bottle left. */
  lotCount: number;
}

/** Returns the lots of one batch or of all batches, latest bottling first. */
export async function listInventoryItems(
  database: Database,
  batchId?: string,
): Promise<InventoryItem[]> {
  return database
    .select({
      lot: bottleLots,
      batchName: batches.name,
      style: batches.style,
      base: batches.base,
      vintage: sql`substr(${batches.startDate}, 1, 4)`.mapWith(Number),
    })
    .from(bottleLots)
    .innerJoin(batches, eq(batches.id, bottleLots.batchId))
    .where(batchId === undefined ? undefined : eq(bottleLots.batchId, batchId))
    .orderBy(desc(bottleLots.bottledAt), bottleLots.id);
}

export async function getStockSummary(database: Database): Promise<StockSummary> {
  const [summary] = await database
    .select({ bottleCount: sql`total(${bottleLots.countLeft})`.mapWith(Number), lotCount: count() })
    .from(bottleLots)
    .where(gt(bottleLots.countLeft, 0));
  return summary ?? { bottleCount: 0, lotCount: 0 };
}

export async function upsertBottleLot(database: Database, lot: BottleLot): Promise<void> {
  await database
    .insert(bottleLots)
    .values(lot)
    .onConflictDoUpdate({ target: bottleLots.id, set: lot });
}

export async function deleteBottleLot(database: Database, lotId: string): Promise<void> {
  await database.delete(bottleLots).where(eq(bottleLots.id, lotId));
}

/** Subtracts 1 atomically. Resolves to false, and changes nothing, when `countLeft` is 0. */
export async function decrementCountLeft(database: Database, lotId: string): Promise<boolean> {
  const updatedRows = await database
    .update(bottleLots)
    .set({ countLeft: sql`${bottleLots.countLeft} - 1` })
    .where(and(eq(bottleLots.id, lotId), gt(bottleLots.countLeft, 0)))
    .returning({ id: bottleLots.id });
  return updatedRows.length > 0;
}

/** Adds 1 atomically, unless `countLeft` has reached `countStart`. */
export async function incrementCountLeft(database: Database, lotId: string): Promise<void> {
  await database
    .update(bottleLots)
    .set({ countLeft: sql`${bottleLots.countLeft} + 1` })
    .where(and(eq(bottleLots.id, lotId), lt(bottleLots.countLeft, bottleLots.countStart)));
}
