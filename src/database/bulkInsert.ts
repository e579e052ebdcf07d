import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoChunks } from '../utils/collections';
import type { Database } from './client';

const ROWS_PER_STATEMENT = 2000;

/**
 * Inserts `rows` in order. Each chunk is bound as one JSON parameter, which avoids building SQL
 * for every value. Call it inside a transaction to make all chunks atomic.
 */
export async function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
  onProgress?: (insertedRowCount: number) => void,
): Promise<void> {
  const valueExpressions = sql.join(
    Object.keys(getTableColumns(table)).map(key => sql`value ->> ${`$.${key}`}`),
    sql`, `,
  );
  let insertedRowCount = 0;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await database
      .insert(table)
      .select(sql`select ${valueExpressions} from json_each(${JSON.stringify(chunk)})`);
    insertedRowCount += chunk.length;
    onProgress?.(insertedRowCount);
  }
}
