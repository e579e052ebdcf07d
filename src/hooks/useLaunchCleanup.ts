import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { runLaunchCleanup } from '../services/launchCleanup';

export function useLaunchCleanup(): void {
  const services = useServices();
  useEffect(() => {
    // No user action depends on the cleanup, and the next launch repeats it.
    runLaunchCleanup(services).catch(error => console.info('Launch cleanup postponed', error));
  }, [services]);
}
