import type { OperationKind } from '../records/cellarOperation';

/** Whether an operation of `kind` can change the wine's volume. */
export function canRecordVolume(kind: OperationKind): boolean {
  return kind !== 'mlfStart' && kind !== 'mlfEnd';
}
