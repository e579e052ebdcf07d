import { loadBatchEntries } from '../database/csvRepository';
import type { ExportOutcome } from '../device/documentExchange';
import { createExportFileName } from '../domain/fileNames';
import type { Batch } from '../domain/records/batch';
import type { AppServices } from './appServices';

/** Writes the batch as CSV and hands the file to the system's save sheet. Failures reject. */
export async function exportBatchCsv(
  { database, documents, fileSystem, locale }: AppServices,
  batch: Batch,
): Promise<ExportOutcome> {
  const { formatBatchCsv } = await import('../domain/csv/formatBatchCsv');
  const entries = await database.transaction(transaction =>
    loadBatchEntries(transaction, batch.id),
  );
  const path = `${fileSystem.cacheDirectory}/${createExportFileName(batch.name, 'csv')}`;
  try {
    await fileSystem.writeFile(
      path,
      formatBatchCsv(batch, entries, locale.decimalSeparator),
      'utf8',
    );
    return await documents.saveDocument({ path, mimeType: 'text/csv' });
  } finally {
    await fileSystem.removePath(path);
  }
}
