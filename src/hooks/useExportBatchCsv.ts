import type { Batch } from '../domain/records/batch';

export function useExportBatchCsv(): (batch: Batch) => void {
  return () => undefined;
}
