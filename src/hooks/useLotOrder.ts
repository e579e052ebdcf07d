import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { sortEmptyLotsLast, type InventoryItem } from '../domain/bottles/inventory';

const NO_LOT_IDS: ReadonlySet<string> = new Set();

interface LotOrder {
  sortedItems: InventoryItem[];
  /** Keeps a lot at its index until the screen loses focus. */
  pinLot(lotId: string): void;
}

/**
 * Sorts empty lots last. A lot is pinned when −1 is pressed: if it moved on reaching 0, the next tap
 * of a rapid series would decrement the lot that replaced it.
 */
export function useLotOrder(items: InventoryItem[]): LotOrder {
  const [pinnedLotIds, setPinnedLotIds] = useState(NO_LOT_IDS);
  useFocusEffect(useCallback(() => () => setPinnedLotIds(NO_LOT_IDS), []));

  return {
    sortedItems: useMemo(() => sortEmptyLotsLast(items, pinnedLotIds), [items, pinnedLotIds]),
    pinLot: useCallback(lotId => setPinnedLotIds(lotIds => new Set(lotIds).add(lotId)), []),
  };
}
