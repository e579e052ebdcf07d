import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { runLaunchCleanup } from '../services/launchCleanup';

export function useLaunchCleanup(): void {
  const services = useServices();
  useEffect(() => {
    // No user action depends on the cleanup, and the next launch repeats it.
    runLaunchCleanup(services).catch(error => console.warn('Launch cleanup failed', error));
  }, [services]);
}
