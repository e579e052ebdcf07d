import { useServices } from '../context/ServicesContext';
import { listTickedStepIds, toggleTick } from '../domain/learn/checklistTicks';
import type { Checklist } from '../domain/learn/content';
import { useSetting, useUpdateSettings } from './useSetting';

interface ChecklistTicks {
  tickedStepIds: string[];
  toggleStep(stepId: string): void;
  clearTicks(): void;
}

export function useChecklistTicks(checklist: Checklist): ChecklistTicks {
  const { haptics } = useServices();
  const updateSettings = useUpdateSettings();
  const tickedStepIds = listTickedStepIds(useSetting('checklistTicks'), checklist);

  // Each update derives from the stored value, so a tick made during a pending write is kept.
  return {
    tickedStepIds,
    toggleStep: stepId => {
      if (!tickedStepIds.includes(stepId)) haptics.playLightImpact();
      updateSettings(({ checklistTicks }) => ({
        checklistTicks: toggleTick(checklistTicks, checklist.id, stepId),
      }));
    },
    clearTicks: () =>
      updateSettings(({ checklistTicks }) => ({
        checklistTicks: { ...checklistTicks, [checklist.id]: [] },
      })),
  };
}
