import * as fc from 'fast-check';
import { range } from 'ramda';
import {
  along,
  DAY,
  daysAgo,
  even,
  HOUR,
  idOf,
  savedAgain,
  square,
  withSamples,
} from '../../../tests/support/builders';
import { cleanUp } from '../../../tests/support/cleanUp';
import { mayLog } from '../../../tests/support/log';
import {
  addShoe,
  failReads,
  install,
  launch,
  relaunch,
  restoredFrom,
  returnToApp,
  runOf,
  settle,
} from '../../../tests/support/phone';

const GROUNDS = [square(1, 1, 300), square(-1, 1, 300), square(1, -1, 300), square(-1, -1, 300)];

/** 1.2 km on one of the grounds, so that each run has a 1 km effort, and needs its samples or track for it. */
function runOn(ground, days, secPerKm) {
  const fields = along(GROUNDS[ground], { secPerKm });
  const entry = daysAgo(days, { ...fields, ...even(fields.distanceM, fields.durationSec) });
  return { entry, ground, secPerKm: fields.durationSec / 1.2 };
}

const plan = (grounds, fastest) =>
  fc.record({ ground: fc.nat(grounds - 1), secPerKm: fc.integer({ min: fastest, max: 330 }) });

const step = fc.tuple(
  fc.constantFrom(
    'old',
    'old',
    'old',
    'oldBare',
    'new',
    'new',
    'samples',
    'fail',
    'heal',
    'saveAgain',
    'sync',
    'sync',
    'sync',
    'restart',
    'wake',
  ),
  fc.nat(30),
);

/** The old phone: its runner has named each route, given each run a shoe, and left one out. */
async function backUp(old) {
  const { phone, app } = await install(
    old.map(({ entry }) => entry),
    { unlocked: true },
  );
  for (const { number, runs } of app.routes.list) {
    await app.routes.rename(number, `Ground ${old.find(({ entry }) => idOf(entry) === runs[0].id).ground}`);
  }
  await addShoe(app, { name: 'Default', startDay: '2020-01-01' });
  const racer = await addShoe(app, { name: 'Racer' });
  for (const run of app.runs.visible) await app.shoes.assign(run, racer.id);
  await app.corrections.mark(runOf(app, old[0].entry), 'leftOut', true);
  await returnToApp(phone, app);
  const names = app.routes.list.map(({ name }) => name);
  await app.stop();
  return { oldPhone: phone, names };
}

test('property: on a new phone, in any order of arrival, no ground has two routes, every entry is on its run, and only true, recent bests are announced', async () => {
  mayLog(/broken/);
  let announcements = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(plan(3, 290), { minLength: 5, maxLength: 9 }),
      fc.array(plan(4, 260), { minLength: 3, maxLength: 6 }),
      fc.array(step, { minLength: 15, maxLength: 40, size: 'max' }),
      async (oldPlans, newPlans, steps) => {
        const old = oldPlans.map(({ ground, secPerKm }, index) => runOn(ground, 20 + index, secPerKm));
        // Oldest first, as they were run. The first is too old to be announced.
        const fresh = newPlans.map(({ ground, secPerKm }, index) =>
          runOn(ground, index === 0 ? 10 : 6 - index, secPerKm),
        );
        const { oldPhone, names } = await backUp(old);
        const phone = restoredFrom(oldPhone, [], { unlocked: true });
        let app = await launch(phone);

        const [oldToCome, freshToCome] = [[...old], [...fresh]];
        const bare = [];
        const runById = new Map();
        const pickFrom = (list, at) => list.splice(at % list.length, 1)[0];
        function arrive(run, isBare = false) {
          if (!run) return;
          runById.set(idOf(run.entry), run);
          phone.health.add(isBare ? withSamples(run.entry, {}) : run.entry);
          if (isBare) bare.push(run);
        }
        const fillIn = (run) => run && phone.health.replace(run.entry);
        const actions = {
          old: (at) => arrive(pickFrom(oldToCome, at)),
          oldBare: (at) => arrive(pickFrom(oldToCome, at), true),
          new: () => arrive(freshToCome.shift()),
          samples: (at) => fillIn(pickFrom(bare, at)),
          fail(at) {
            const entries = [...old, ...fresh].filter((_, index) => index % 3 === at % 3).map(({ entry }) => entry);
            failReads(phone, at % 2 ? 'route' : 'samples', ...entries);
          },
          heal: () => (phone.health.beforeQuery = null),
          saveAgain(at) {
            // Nothing can tell what a workout was that this phone has never seen.
            const seen = [...old, ...fresh].filter((run) => runOf(app, run.entry) && !bare.includes(run));
            const run = pickFrom(seen, at);
            if (!run) return;
            phone.health.delete(idOf(run.entry));
            run.entry = savedAgain(run.entry);
            arrive(run);
          },
          sync: () => returnToApp(phone, app),
          restart: async () => (app = await relaunch(phone, app)),
          async wake() {
            phone.appState.change('background');
            await app.pipeline.sync();
            await settle(app);
          },
        };
        const failed = new Set();
        for (const [name, at] of steps) {
          await actions[name](at);
          for (const id of app.summaries.failures.keys()) failed.add(runById.get(id));
        }
        actions.heal();
        for (const run of [...oldToCome, ...freshToCome]) arrive(run);
        bare.forEach(fillIn);
        phone.letTimePass(HOUR);
        await actions.restart();
        phone.letTimePass(3 * DAY);
        await actions.sync();

        for (const ground of range(0, GROUNDS.length)) {
          const itsRuns = [...old, ...fresh].filter((run) => run.ground === ground);
          const found = new Set(itsRuns.map(({ entry }) => app.routes.nameOf(runOf(app, entry))));
          const name =
            names.find((each) => each === `Ground ${ground}`) ??
            (itsRuns.length > 1 ? expect.stringMatching(/^Route/) : null);
          expect([...found]).toEqual(itsRuns.length > 0 ? [name] : []);
        }
        expect([...old, ...fresh].map(({ entry }) => app.shoes.of(runOf(app, entry)).name)).toEqual([
          ...old.map(() => 'Racer'),
          ...fresh.map(() => 'Default'),
        ]);
        expect(app.bests.withStanding('leftOut').map(({ id }) => id)).toEqual([idOf(old[0].entry)]);

        const announced = phone.notifications.shown.map(({ data }) => runById.get(data.runId));
        expect(new Set(announced).size).toBe(announced.length);
        for (const run of announced) {
          // A run that has failed is not waited for.
          const earlier = [...old.slice(1), ...fresh.slice(0, fresh.indexOf(run))].filter(
            (other) => !failed.has(other),
          );
          expect(fresh.indexOf(run)).toBeGreaterThan(0);
          expect(earlier.filter((other) => other.secPerKm <= run.secPerKm)).toEqual([]);
        }
        announcements += announced.length;
        await cleanUp();
      },
    ),
  );
  expect(announcements).toBeGreaterThan(5);
});
