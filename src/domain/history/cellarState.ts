import type { CellarOperation } from '../records/cellarOperation';
import { convertToLitres } from '../units';
import type { BatchHistory } from './batchHistory';

export type MalolacticState = 'none' | 'active' | 'complete';

/**
 * Returns the volume after the latest operation that recorded one, or else the batch's target
 * volume. Returns null when neither is known. `until` excludes operations after that instant.
 */
export function getCurrentVolumeL(
  { batch, operations }: Pick<BatchHistory, 'batch' | 'operations'>,
  until?: string,
): number | null {
  const recordedVolumeL = operations
    .filter(operation => until === undefined || operation.performedAt <= until)
    .filter(operation => operation.volumeAfterL !== null)
    .at(-1)?.volumeAfterL;
  const targetVolumeL = batch.volume > 0 ? convertToLitres(batch.volume, batch.volumeUnit) : null;
  return recordedVolumeL ?? targetVolumeL;
}

export function getMalolacticState(operations: CellarOperation[]): MalolacticState {
  const latestOperation = operations
    .filter(({ kind }) => kind === 'mlfStart' || kind === 'mlfEnd')
    .at(-1);
  if (!latestOperation) return 'none';
  return latestOperation.kind === 'mlfStart' ? 'active' : 'complete';
}
