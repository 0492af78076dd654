import type { Day } from '../../../interfaces/run';
import type { SqlConnection } from '../../../interfaces/sql';
import { upsert } from '../database/statements';

/** The day of each stored run. The entries hold none, and on a new phone the cache has none either. */
export type LoadRunDays = () => Promise<ReadonlyMap<string, Day>>;

const TIMELINE = `
  ALTER TABLE shoes ADD COLUMN turns TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE shoes ADD COLUMN retired_day TEXT;
  UPDATE shoes SET retired_day = date('now', 'localtime') WHERE is_retired;
  UPDATE shoes SET turns = json_array(json_object('fromDay', NULL, 'untilDay', NULL, 'rank',
    (SELECT count(*) FROM shoes other WHERE (other.start_day, other.id) <= (shoes.start_day, shoes.id)))) WHERE is_default;
  DELETE FROM run_entries WHERE kind = 'shoe' AND value NOT IN (SELECT id FROM shoes) AND value IS NOT NULL`;

/** The runs whose shoe the runner did not choose, each with the pair that was copied onto it. */
const COPIES = `
  SELECT seen.run_id, (SELECT value FROM run_entries WHERE kind = 'defaultShoe' AND run_id = seen.run_id AND value IN (SELECT id FROM shoes)) AS value
  FROM run_entries seen WHERE kind = 'arrival' AND run_id NOT IN (SELECT run_id FROM run_entries WHERE kind = 'shoe')`;

const CLEAN_UP = `
  DELETE FROM run_entries WHERE kind = 'defaultShoe';
  ALTER TABLE shoes DROP COLUMN is_default;
  ALTER TABLE shoes DROP COLUMN is_retired`;

/** The default used to be copied onto each run. A run to which the timeline would give another keeps its own, as a choice. */
export async function toFormat6(sql: SqlConnection, loadRunDays: LoadRunDays): Promise<void> {
  await sql.exec(TIMELINE);
  const defaults = await sql.all<{ id: number; start_day: Day }>(
    'SELECT id, start_day FROM shoes WHERE is_default ORDER BY start_day DESC, id DESC',
  );
  const copies = await sql.all<{ run_id: string; value: number | null }>(COPIES);
  const days = defaults.length > 0 ? await loadRunDays() : new Map<string, Day>();
  const kept = copies.filter(({ run_id: id, value }) => {
    const day = days.get(id);
    if (day === undefined) return value !== null || defaults.length > 0;
    return value !== (defaults.find(({ start_day }) => start_day <= day)?.id ?? null);
  });
  await upsert(
    sql,
    'run_entries',
    kept.map((row) => ({ kind: 'shoe', ...row })),
  );
  await sql.exec(CLEAN_UP);
}
