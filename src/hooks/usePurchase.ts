import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Product } from '../device/billing';
import {
  loadProduct,
  purchasePro,
  restorePro,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../services/purchase';

const STORE_REQUESTS = { purchase: purchasePro, restore: restorePro };

export type StoreRequest = keyof typeof STORE_REQUESTS;
export type StoreOutcome = PurchaseOutcome | RestoreOutcome;

/** Loads the price on each mount, since it depends on the store account. */
export function useProduct(): UseQueryResult<Product> {
  const services = useServices();
  return useQuery({ queryKey: ['product'], queryFn: () => loadProduct(services), staleTime: 0 });
}

export interface StoreRequests {
  activeRequest: StoreRequest | null;
  /** Does nothing while another request is active. */
  startRequest(request: StoreRequest): void;
}

export function useStoreRequests(onOutcome: (outcome: StoreOutcome) => void): StoreRequests {
  const services = useServices();
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  // State updates after the next render, which is too late to stop a double tap.
  const isActive = useRef(false);

  async function runRequest(request: StoreRequest): Promise<void> {
    if (isActive.current) return;
    isActive.current = true;
    setActiveRequest(request);
    const outcome = await STORE_REQUESTS[request](services);
    isActive.current = false;
    setActiveRequest(null);
    onOutcome(outcome);
  }

  return { activeRequest, startRequest: request => void runRequest(request) };
}
