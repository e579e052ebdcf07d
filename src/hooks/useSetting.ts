import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Settings } from '../domain/settings';
import type { SettingsUpdate } from '../services/settingsStore';
import { useReportFailure } from './useReportFailure';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const { settings } = useServices();
  return useSyncExternalStore(settings.subscribe, () => settings.getSettings()[key]);
}

/** Returns a function that stores a change and shows a toast when the write fails. */
export function useUpdateSettings(): (update: SettingsUpdate) => void {
  const { settings } = useServices();
  const reportFailure = useReportFailure();
  return useMutation({ mutationFn: settings.updateSettings, onError: reportFailure }).mutate;
}
