import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { reconcileEntitlement } from '../services/purchase';
import { subscribeToForeground } from '../utils/foreground';

/** Reconciles Pro with the store at launch, on each return to the foreground and on store updates. */
export function useEntitlementSync(): void {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();

  useEffect(() => {
    function syncEntitlement(): void {
      reconcileEntitlement(services).then(
        outcome => {
          if (outcome === 'unchanged') return;
          const message = t(`pro.outcomes.${outcome}.message`);
          showToast({ message, isError: outcome !== 'unlocked' });
        },
        // No user action depends on this run, and the next one repeats it.
        error => console.warn('Entitlement reconciliation failed', error),
      );
    }

    const unsubscribeFromStore = services.billing.subscribeToUpdates(syncEntitlement);
    const unsubscribeFromForeground = subscribeToForeground(syncEntitlement);
    syncEntitlement();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromForeground();
    };
  }, [services, showToast, t]);
}
