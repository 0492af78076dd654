import * as fc from 'fast-check';
import { range } from 'ramda';
import { condense } from '../../../../history/condense';
import { along, daysAgo, idOf, readings, spans, square } from '../../../../tests/support/builders';
import { cleanUp } from '../../../../tests/support/cleanUp';
import { LOCKED, mayLog } from '../../../../tests/support/log';
import { install, launch, newPhone, summariesOf } from '../../../../tests/support/phone';

const RUNS = 23;

const entries = range(0, RUNS).map((age) =>
  daysAgo(age * 2, {
    ...along(square(age % 2 ? 1 : -1, 1, 300)),
    samples: {
      distance: spans(0, 360, 10, (atSec) => 100 / 3 + (atSec < 180 ? age : -age) / 4),
      heartRate: age % 5 === 0 ? [] : readings(0, 360, 10, (atSec) => 120 + age + atSec / 10),
    },
  }),
);

function fail(message) {
  throw new Error(message);
}

const mishap = fc.tuple(
  fc.constantFrom('lock', 'end', 'failWrite', 'delete', 'unlock', 'condense', 'background'),
  fc.nat(150),
  fc.nat(RUNS - 1),
);

beforeEach(() => mayLog(LOCKED, /ended/, /disk is full/));

test('property: however the pass is interrupted, it ends with the summaries of one that was not', () =>
  fc.assert(
    fc.asyncProperty(fc.array(mishap, { minLength: 1, maxLength: 5 }), async (mishaps) => {
      const phone = newPhone(entries);
      const { health, sqlite } = phone;
      health.promptAnswered = true;
      const condensed = new Set();
      for (const [name, countdown, pick] of mishaps) {
        let left = countdown;
        const app = phone.createApp();
        const strike = {
          lock: () => (health.locked = true),
          // Nothing is written after the process has ended.
          end: () => (sqlite.beforeStatement = () => fail('ended')),
          failWrite() {
            let writes = pick;
            sqlite.beforeStatement = (sql) => /INSERT|COMMIT/.test(sql) && writes-- === 0 && fail('disk is full');
          },
          delete: () => health.delete(idOf(entries[pick])),
          unlock: () => phone.appStore.pay(),
          condense: () => condensed.add(idOf(entries[pick])) && health.condense(idOf(entries[pick])),
          background: () => phone.appState.change('background'),
        }[name];
        health.beforeQuery = () => void (left-- === 0 && strike());
        await app.start();
        await app.idle();
        await app.stop();
        Object.assign(health, { locked: false, beforeQuery: null });
        sqlite.beforeStatement = null;
        phone.appState.change('active');
      }
      const app = await launch(phone);
      const kept = entries.filter((entry) => health.workouts.includes(entry.workout));
      const options = { unlocked: app.unlock.unlocked, inMemory: true };
      const fine = summariesOf((await install(kept, options)).app);
      const asItIs = summariesOf(
        (
          await install(
            kept.map((entry) => (condensed.has(idOf(entry)) ? condense(entry) : entry)),
            options,
          )
        ).app,
      );

      expect([app.coverage.failure, app.coverage.isComplete, app.runs.visible.length]).toEqual([
        null,
        true,
        fine.length,
      ]);
      // Of a condensed run, each kind is as it was when the pass reached it.
      summariesOf(app).forEach(([id, summary], index) => {
        expect(id).toBe(fine[index][0]);
        for (const field in summary)
          expect([fine[index][1][field], asItIs[index][1][field]]).toContainEqual(summary[field]);
      });
      await cleanUp();
    }),
    { numRuns: 40 },
  ));
