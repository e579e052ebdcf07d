import type { Settings } from '../settings';
import type { Checklist } from './content';

type ChecklistTicks = Settings['checklistTicks'];

/** Ignores stored ids of steps that the checklist no longer has. */
export function listTickedStepIds(ticks: ChecklistTicks, checklist: Checklist): string[] {
  return checklist.steps.map(step => step.id).filter(id => ticks[checklist.id]?.includes(id));
}

export function toggleTick(
  ticks: ChecklistTicks,
  checklistId: string,
  stepId: string,
): ChecklistTicks {
  const stepIds = ticks[checklistId] ?? [];
  return {
    ...ticks,
    [checklistId]: stepIds.includes(stepId)
      ? stepIds.filter(id => id !== stepId)
      : [...stepIds, stepId],
  };
}
