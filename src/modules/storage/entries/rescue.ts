import type { EntriesChange } from '../../../interfaces/entries';
import type { SqlConnection } from '../../../interfaces/sql';
import { logFailure } from '../../basics/failures/failureOf';
import type { Row } from '../database/statements';
import { withSchemaOf } from './damagedSchema';
import { TABLES, toRunEntry, type TableName } from './entryRows';

const PAGE_SIZE = 50;

/** Page by page, up to the damage. */
async function readUntilDamage(sql: SqlConnection, query: string): Promise<{ rows: Row[]; isWhole: boolean }> {
  const rows: Row[] = [];
  try {
    for (;;) {
      const page = await sql.all<Row>(`${query} LIMIT ? OFFSET ?`, [PAGE_SIZE, rows.length]);
      rows.push(...page);
      if (page.length < PAGE_SIZE) return { rows, isWhole: true };
    }
  } catch (error) {
    logFailure('reading the damaged entries', error);
    return { rows, isWhole: false };
  }
}

async function rescueTable<Entry>(sql: SqlConnection, table: string, key: string[], read: (row: Row) => Entry | null) {
  const inOrder = (direction: string) =>
    readUntilDamage(sql, `SELECT * FROM ${table} ORDER BY ${key.map((column) => `${column} ${direction}`).join()}`);
  const fromStart = await inOrder('ASC');
  const fromEnd = fromStart.isWhole ? [] : (await inOrder('DESC')).rows;
  return [...fromStart.rows, ...fromEnd].map(read).filter((entry) => entry !== null);
}

const rescueRecords = <Name extends TableName>(sql: SqlConnection, name: Name) =>
  rescueTable(sql, name, [TABLES[name].key], TABLES[name].read);

/** All that can still be read of a damaged file, which is left as it is. `blank` is the file that takes its place. */
export const rescueEntries = (sql: SqlConnection, blank: SqlConnection): Promise<EntriesChange> =>
  withSchemaOf(blank, sql, async () => ({
    runEntries: await rescueTable(sql, 'run_entries', ['kind', 'run_id'], toRunEntry),
    routes: await rescueRecords(sql, 'routes'),
    shoes: await rescueRecords(sql, 'shoes'),
    labels: await rescueRecords(sql, 'labels'),
    goals: await rescueRecords(sql, 'goals'),
    races: await rescueRecords(sql, 'races'),
  }));
