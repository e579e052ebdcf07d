import { useChangeTracking } from '../hooks/useChangeTracking';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useLaunchCleanup } from '../hooks/useLaunchCleanup';
import { useReminderSync } from '../hooks/useReminderSync';

/** Runs for the app's lifetime. It mounts in the root screen, so its hooks can navigate. */
export function BackgroundEffects(): null {
  useLaunchCleanup();
  useReminderSync();
  useEntitlementSync();
  useChangeTracking();
  return null;
}
