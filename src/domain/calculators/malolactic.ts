/** A batch records all but `planned`, which only the user can state. */
export const MALOLACTIC_STATUSES = ['none', 'planned', 'active', 'complete'] as const;
export type MalolacticStatus = (typeof MALOLACTIC_STATUSES)[number];

/** A malolactic fermentation that the batch records takes precedence over `selectedStatus`. */
export function resolveMalolacticStatus(
  selectedStatus: MalolacticStatus,
  recordedStatus: MalolacticStatus = 'none',
): MalolacticStatus {
  return recordedStatus === 'none' ? selectedStatus : recordedStatus;
}
