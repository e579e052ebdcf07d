import type { WineStyle } from '../records/batch';
import type { BottleLot } from '../records/bottleLot';

/** A lot with the batch fields that its row shows. */
export interface InventoryItem {
  lot: BottleLot;
  batchName: string;
  style: WineStyle;
  base: string;
  /** The year in which the batch was started. */
  vintage: number;
}

interface InventoryTotals {
  bottleCount: number;
  volumeL: number;
  /** Null when no bottle is left. */
  oldestVintage: number | null;
}

export function calculateInventoryTotals(items: InventoryItem[]): InventoryTotals {
  const stockedItems = items.filter(({ lot }) => lot.countLeft > 0);
  return {
    bottleCount: stockedItems.reduce((total, { lot }) => total + lot.countLeft, 0),
    volumeL: stockedItems.reduce((total, { lot }) => total + lot.countLeft * lot.sizeMl, 0) / 1000,
    oldestVintage:
      stockedItems.length > 0 ? Math.min(...stockedItems.map(item => item.vintage)) : null,
  };
}

/** Moves empty lots to the end, except those in `pinnedLotIds`. The order is otherwise kept. */
export function sortEmptyLotsLast(
  items: InventoryItem[],
  pinnedLotIds: ReadonlySet<string>,
): InventoryItem[] {
  const sortsLast = ({ lot }: InventoryItem): boolean =>
    lot.countLeft === 0 && !pinnedLotIds.has(lot.id);
  return [...items.filter(item => !sortsLast(item)), ...items.filter(sortsLast)];
}
