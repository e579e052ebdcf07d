import { useCallback, useEffect, useState } from 'react';
import { NewerDatabaseError } from '../database/migrate';
import type { DeviceServices } from '../device/deviceServices';
import { openAppServices, type AppServices } from '../services/appServices';

type Startup =
  | { status: 'opening' }
  | { status: 'ready'; services: AppServices }
  | { status: 'error'; reason: 'failed' | 'newer' };

/** Opens the stores, then hides the launch screen whether or not they opened. */
export function useStartup(device: DeviceServices): { startup: Startup; retry(): void } {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  const openStores = useCallback(() => {
    openAppServices(device)
      .then(
        services => setStartup({ status: 'ready', services }),
        error =>
          setStartup({
            status: 'error',
            reason: error instanceof NewerDatabaseError ? 'newer' : 'failed',
          }),
      )
      .finally(device.shell.hideLaunchScreen);
  }, [device]);

  useEffect(openStores, [openStores]);

  return {
    startup,
    retry: () => {
      setStartup({ status: 'opening' });
      openStores();
    },
  };
}
