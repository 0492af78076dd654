import type { DetailKind, DetailRecord, DetailRecords, StoredDetail } from '../../interfaces/details';
import type { HeartRateSummary, Route, Series, TimeByBpm } from '../../interfaces/samples';
import type { Database } from './Database';
import { routeCodec, seriesCodec, timeByBpmCodec } from './packing';

interface DetailRow {
  run_id: string;
  kind: DetailKind;
  state: DetailRecord['state'];
  is_own: number;
  too_large: number;
  count: number;
  average: number | null;
  time_by_bpm: Uint8Array | null;
  content: Uint8Array | null;
}

export interface DetailUpdate {
  readonly record: DetailRecord;
  /** What is stored stays where these are undefined. */
  readonly content?: Series | Route;
  readonly timeByBpm?: TimeByBpm;
}

const RECORD_COLUMNS = 'run_id, kind, state, is_own, too_large, count, average';
const SELECT_SUMMARIES = "SELECT run_id, average, time_by_bpm FROM details WHERE kind = 'heartRate'";

const toRecord = (row: DetailRow): DetailRecord => ({
  state: row.state,
  isOwn: row.is_own === 1,
  tooLarge: row.too_large === 1,
  count: row.count,
  average: row.average,
});

const toRecords = (rows: DetailRow[]): DetailRecords =>
  Object.fromEntries(rows.map((row) => [row.kind, toRecord(row)]));

const toSummaries = (rows: DetailRow[]) =>
  new Map<string, HeartRateSummary>(
    rows.map((row) => [row.run_id, { avgHr: row.average, timeByBpm: timeByBpmCodec.unpack(row.time_by_bpm) }]),
  );

const packContent = (content: Series | Route) =>
  'value' in content ? seriesCodec.pack(content) : routeCodec.pack(content);

export class DetailRepository {
  constructor(private readonly database: Database) {}

  records(runId: string): Promise<DetailRecords> {
    return this.select(`SELECT ${RECORD_COLUMNS} FROM details WHERE run_id = ?`, [runId], toRecords);
  }

  load(runId: string): Promise<StoredDetail> {
    return this.select('SELECT * FROM details WHERE run_id = ?', [runId], (rows) => {
      const contentOf = (kind: DetailKind) => rows.find((row) => row.kind === kind)?.content;
      return {
        records: toRecords(rows),
        distance: seriesCodec.unpack(contentOf('distance')),
        heartRate: seriesCodec.unpack(contentOf('heartRate')),
        steps: seriesCodec.unpack(contentOf('steps')),
        route: routeCodec.unpack(contentOf('route')),
      };
    });
  }

  heartRateRecords(): Promise<Map<string, DetailRecord>> {
    return this.select(
      `SELECT ${RECORD_COLUMNS} FROM details WHERE kind = 'heartRate'`,
      [],
      (rows) => new Map(rows.map((row) => [row.run_id, toRecord(row)])),
    );
  }

  /** Of the given runs, or of all. */
  heartRateSummaries(runIds?: readonly string[]): Promise<Map<string, HeartRateSummary>> {
    return runIds
      ? this.select(
          `${SELECT_SUMMARIES} AND run_id IN (SELECT value FROM json_each(?))`,
          [JSON.stringify(runIds)],
          toSummaries,
        )
      : this.select(SELECT_SUMMARIES, [], toSummaries);
  }

  /** Saves nothing for a run that was deleted meanwhile. */
  save(runId: string, kind: DetailKind, { record, content, timeByBpm }: DetailUpdate): Promise<void> {
    const values = [
      kind,
      record.state,
      Number(record.isOwn),
      Number(record.tooLarge),
      record.count,
      record.average,
      timeByBpm ? timeByBpmCodec.pack(timeByBpm) : null,
      content ? packContent(content) : null,
    ];
    return this.database.use((sql) =>
      sql.run(
        `INSERT INTO details SELECT id, ?, ?, ?, ?, ?, ?, ?, ? FROM runs WHERE id = ?
         ON CONFLICT (run_id, kind) DO UPDATE SET
           state = excluded.state, is_own = excluded.is_own, too_large = excluded.too_large,
           count = excluded.count, average = excluded.average,
           time_by_bpm = coalesce(excluded.time_by_bpm, time_by_bpm),
           content = coalesce(excluded.content, content)`,
        [...values, runId],
      ),
    );
  }

  markAllDue(): Promise<void> {
    return this.database.use((sql) => sql.run("UPDATE details SET state = 'due'", []));
  }

  // Decodes inside `use`, so that a damaged value counts as a damaged database.
  private select<T>(query: string, values: string[], decode: (rows: DetailRow[]) => T): Promise<T> {
    return this.database.use(async (sql) => decode(await sql.all<DetailRow>(query, values)));
  }
}
