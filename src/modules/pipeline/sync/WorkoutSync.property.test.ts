import * as fc from 'fast-check';
import { omit } from 'ramda';
import { idOf, readings, run, spans, START } from '../../../../tests/support/builders';
import { cleanUp } from '../../../../tests/support/cleanUp';
import { LOCKED, mayLog } from '../../../../tests/support/log';
import { countedOf, install, relaunch, returnToApp, settle } from '../../../../tests/support/phone';

const workout = fc.record({
  slot: fc.nat(12),
  distanceM: fc.constantFrom(5000, 5020, 7000, 150, null, NaN),
  activityType: fc.constantFrom('running', 'running', 'running', 'walking'),
  hasHr: fc.boolean(),
});

const step = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(fc.constant('add'), workout) },
  { weight: 4, arbitrary: fc.tuple(fc.constantFrom('delete', 'failWrite', 'lockAtQuery'), fc.nat(8)) },
  {
    weight: 7,
    arbitrary: fc.tuple(
      fc.constantFrom('purge', 'toggleLock', 'toggleAccess', 'foreground', 'foreground', 'restart', 'resync'),
    ),
  },
);

/** Whether a run has heart rate is asked only while it has a duplicate. The rest is when it came, and is read again. */
const comparable = (runs) => runs.map(({ recording }) => omit(['hasOwnHr', 'arrivedAtMs'], recording));

const toEntry = ({ slot, hasHr, ...fields }) =>
  run({
    start: START + slot * 600_000,
    samples: { distance: spans(0, 1500, 300, 990), heartRate: hasHr ? readings(0, 600, 30, 150) : [] },
    ...fields,
  });

beforeEach(() => mayLog(LOCKED, /disk full/));

test('property: after any mishaps, one good sync leaves the runs of a fresh install', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }),
      fc.boolean(),
      async (steps, hasStatistics) => {
        // The oldest workout is never deleted, so that each listing reaches back to every run.
        let entries = [run({ start: START - 3600_000, activityType: 'walking' })];
        let { phone, app } = await install(entries, { hasStatistics });
        const { health, sqlite } = phone;

        const actions = {
          add: (plan) => health.add((entries = [...entries, toEntry(plan)]).at(-1)),
          delete(pick) {
            const entry = entries[1 + (pick % (entries.length - 1))];
            entries = entries.filter((other) => other !== entry);
            if (entry) health.delete(idOf(entry));
          },
          failWrite(countdown) {
            sqlite.beforeStatement = (sql) => {
              if (/^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(sql) && countdown-- === 0) throw new Error('disk full');
            };
          },
          lockAtQuery: (countdown) => (health.beforeQuery = () => void (health.locked ||= countdown-- === 0)),
          toggleLock: () => (health.locked = !health.locked),
          toggleAccess: () => health.denied.delete('workouts') || health.denied.add('workouts'),
          purge: () => health.purgeDeletionRecords(),
          foreground: () => returnToApp(phone, app),
          restart: async () => (app = await relaunch(phone, app)),
          resync: () => app.pipeline.resyncAll().then(() => settle(app)),
        };
        for (const [name, argument] of steps) await actions[name](argument);

        Object.assign(health, { locked: false, beforeQuery: null, denied: new Set() });
        sqlite.beforeStatement = null;
        await actions.restart();
        const fresh = await install(entries, { inMemory: true, hasStatistics });
        expect(app.sync.failure).toBeNull();
        expect(comparable(countedOf(app))).toEqual(comparable(countedOf(fresh.app)));
        expect(app.recordings.stored.map(({ id }) => id)).toEqual(fresh.app.recordings.stored.map(({ id }) => id));
        await cleanUp();
      },
    ),
  ));
