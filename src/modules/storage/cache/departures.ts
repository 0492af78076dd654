import type { Departure } from '../../../interfaces/recording';
import type { SqlConnection } from '../../../interfaces/sql';
import { upsert } from '../database/statements';
import { checksumOf } from './checksum';

// The sync leaves a note of each workout that has gone, in the transaction that removes it. The next step takes them over.

export function noteDepartures(sql: SqlConnection, departures: readonly Departure[]): Promise<void> {
  const rows = departures.map((departure) => {
    const content = JSON.stringify(departure);
    return { id: departure.id, content, checksum: checksumOf([content]) };
  });
  return upsert(sql, 'departures', rows);
}

/** The latest first, without damaged ones. */
export async function readDepartures(sql: SqlConnection): Promise<Departure[]> {
  const rows = await sql.all<{ content: string; checksum: number }>('SELECT * FROM departures ORDER BY rowid DESC');
  return rows
    .filter(({ content, checksum }) => checksum === checksumOf([content]))
    .map(({ content }) => JSON.parse(content) as Departure);
}
