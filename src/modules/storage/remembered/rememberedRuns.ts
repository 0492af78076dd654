import * as v from 'valibot';
import type { RememberedRun, RememberedRunsPort } from '../../../interfaces/entries';
import type { KeyValueLibrary } from '../settings/settingsStorage';

export const REMEMBERED_KEY = 'rememberedRuns';

const interval = { startMs: v.number(), endMs: v.number() };

const identity = v.object({
  ...interval,
  id: v.string(),
  pauses: v.array(v.object(interval)),
  durationSec: v.number(),
  distanceM: v.nullable(v.number()),
  sourceId: v.string(),
});

const label = v.object({ id: v.number(), name: v.string(), note: v.string() });

const run = v.object({
  id: v.string(),
  identity: v.nullable(identity),
  deletedAtMs: v.nullable(v.number()),
  expired: v.nullable(v.object({ atMs: v.number(), label: v.nullable(label) })),
});

const text = v.pipe(v.string(), v.parseJson(), v.array(v.fallback(v.nullable(run), null)));

/** In async-storage, the one place that iOS neither empties nor backs up. */
export function createRememberedRuns(storage: KeyValueLibrary): RememberedRunsPort {
  let loaded: readonly RememberedRun[] | null = null;
  return {
    async load() {
      if (loaded) return loaded;
      const result = v.safeParse(text, await storage.getItem(REMEMBERED_KEY));
      return (loaded = result.success ? result.output.filter((each) => each !== null) : []);
    },
    async save(runs) {
      if (runs !== loaded) await storage.setItem(REMEMBERED_KEY, JSON.stringify(runs));
      loaded = runs;
    },
  };
}
