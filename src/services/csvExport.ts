import { loadBatchEntries } from '../database/csvRepository';
import type { ExportOutcome } from '../device/documentExchange';
import { createExportFileName } from '../domain/fileNames';
import type { Batch } from '../domain/records/batch';
import type { AppServices } from './appServices';
import { writeExportFile } from './exportFiles';

/** Writes the batch as CSV and hands the file to the system's save sheet. Failures reject. */
export async function exportBatchCsv(
  { database, documents, fileSystem, locale }: AppServices,
  batch: Batch,
): Promise<ExportOutcome> {
  const { formatBatchCsv } = await import('../domain/csv/formatBatchCsv');
  const entries = await database.transaction(transaction =>
    loadBatchEntries(transaction, batch.id),
  );
  const content = formatBatchCsv(batch, entries, locale.decimalSeparator);
  const fileName = createExportFileName(batch.name, 'csv');
  const path = await writeExportFile(fileSystem, fileName, content, 'utf8');
  return documents.saveDocument({ path, mimeType: 'text/csv' });
}
