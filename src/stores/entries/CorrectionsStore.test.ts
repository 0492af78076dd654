import * as fc from 'fast-check';
import { rmSync } from 'node:fs';
import { omit } from 'ramda';
import { describeTabs } from '../../../scripts/buildReport';
import {
  along,
  dailyRuns,
  daysAgo,
  even,
  idOf,
  legs,
  readings,
  run,
  savedAgain,
  spans,
  square,
  START,
} from '../../../tests/support/builders';
import { edit, figuresOf, only, trim } from '../../../tests/support/corrections';
import {
  addRuns,
  addShoe,
  cachePath,
  install,
  notified,
  openOnly,
  openRun,
  relaunch,
  returnToApp,
  settle,
  splitTimes,
} from '../../../tests/support/phone';
import { formatProblem } from '../../modules/format/problems';

const withWalk = () => legs([10_000, 3000], [2000, 1200]).fields;

test('a cut holds from the first frame of the next launch, and the runner can undo it', async () => {
  const { phone, app: first } = await install([run(legs([10_000, 3000], [0, 900]).fields)]);
  await first.stop();
  const app = phone.createApp();
  await app.pipeline.loadRuns();
  expect(only(app).durationSec).toBe(3000);
  await app.start();
  await app.corrections.setKeepsEnd(only(app), true);
  expect(only(app).durationSec).toBe(3900);
  await app.stop();
});

test('12 km less a last 2 km of walking is 10 km in 50:00, and the shoe loses 2 km', async () => {
  const { phone, app } = await install([run(withWalk()), daysAgo(3, even(5000, 1500))]);
  await addShoe(app, { startDay: '2026-01-01' });
  const reads = phone.health.queries.samples;
  const [target] = app.runs.visible.slice(-1);
  await openRun(app, { workout: { uuid: target.id } });
  const readsWhenOpen = phone.health.queries.samples;
  await trim(app, { to: '50:00' }, target);
  expect([figuresOf(app.runs.visible[1]), Math.round(app.shoes.wear[0].distanceM)]).toEqual([[10_000, 3000], 15_000]);
  expect([readsWhenOpen > reads, phone.health.queries.samples]).toEqual([true, readsWhenOpen]);
});

test('a treadmill’s 5.0 km for the watch’s 4.0 km gives five splits of 5:00, and a later trim shortens that', async () => {
  const { app, detail } = await openOnly(run({ ...even(4000, 1500), indoor: true }));
  await edit(app, { distance: '5.0' });
  expect(splitTimes(detail)).toEqual(Array(5).fill(300));
  await trim(app, { from: '5' });
  expect([figuresOf(only(app)), splitTimes(detail)]).toEqual([[4000, 1200], Array(4).fill(300)]);
  await edit(app, { distance: '4,4' });
  expect(figuresOf(only(app))).toEqual([4400, 1200]);
});

test.each(['45:00', ' 45 ', '0:45:00', '0.45.00', '４５：００'])(
  '8 km left running for 12 hours becomes "%s", and has a pace',
  async (duration) => {
    const { app } = await install([run({ distanceM: 8000, durationSec: 43_200 })]);
    expect((await edit(app, { duration })).offers).toEqual({ trim: false, duration: true, heartRate: false });
    expect([app.overview.totals.durationSec, app.runs.paceOf(only(app))]).toEqual([2700, 337.5]);
  },
);

test.each(['42.195', '42.2', '26.2 mi'])(
  'an official marathon of "%s" in 2:52:29 is the best, and totals keep 42.5 km',
  async (officialDistance) => {
    const { app } = await install([run(even(42_500, 10_364))]);
    await edit(app, { isRace: true, officialDistance, officialTime: '2:52:29' });
    expect([app.bests.rankings.full[0], app.overview.totals.distanceM]).toMatchObject([
      { durationSec: 10_349, isOfficial: true },
      42_500,
    ]);
  },
);

test('a discarded heart rate leaves the zones, the trend, fitness and the suggested maximum', async () => {
  const holding = (bpm) => ({
    ...even(5000, 1500),
    samples: { ...even(5000, 1500).samples, heartRate: readings(0, 1500, 5, (atSec) => (atSec > 1400 ? bpm : 140)) },
  });
  const { app } = await install(dailyRuns(12, (age) => holding([215, 200][age] ?? 180)));
  const counts = () => [
    app.paceHeart.zoneTime.coveredRuns,
    app.paceHeart.trends.of('heartRate').points.length,
    app.fitness.of('all').metresPerBeat.size,
    app.zones.suggestedMaxHr,
  ];
  expect(counts()).toEqual([12, 12, 12, 200]);
  await edit(app, { discardsHeartRate: true });
  expect(counts()).toEqual([11, 11, 11, 180]);
});

test('a run that is not counted leaves every total and its shoe, stays listed, and frees no locked run', async () => {
  const { app } = await install(dailyRuns(25));
  await addShoe(app, { startDay: '2026-01-01' });
  await edit(app, { isNotCounted: true });
  const listed = app.listRuns().items.filter((item) => item.run);
  expect([
    app.overview.totals.runs,
    app.runs.locked.length,
    app.shoes.wear[0].distanceM,
    listed.length,
    listed[0].isLocked,
  ]).toEqual([19, 5, 120_000, 25, false]);
});

test.each([
  [{ duration: '45:7' }, 'duration', 'Enter a time'],
  [{ duration: '9:00' }, 'duration', 'Nobody runs'],
  [{ distance: '0.1' }, 'distance', 'at least 200 m'],
  [{ distance: '50' }, 'distance', 'Nobody runs'],
  [{ isRace: true, officialDistance: '10', officialTime: '50:00' }, 'officialDistance', 'far from the run’s 5.00'],
  [{ isRace: true, officialDistance: '5', officialTime: '12:00' }, 'officialTime', 'far from the run’s time of 25:00'],
  [{ isRace: true, officialDistance: '5' }, 'officialTime', 'both'],
])('%j gets its reason, and what was typed is kept', async (fields, field, reason) => {
  const { app } = await install([run()]);
  const form = await edit(app, fields);
  expect([formatProblem(form.errors[field]), form.draft, only(app).correction]).toEqual([
    expect.stringContaining(reason),
    expect.objectContaining(fields),
    {},
  ]);
});

test.each([
  [{ from: '49:30', to: '50:00' }, 'at least 200 m'],
  [{ to: '2:00:00' }, 'ends at 1:10:00'],
])('the trim %j gets its reason', async (fields, reason) => {
  const { app } = await install([run(withWalk())]);
  expect([formatProblem((await trim(app, fields)).errors.to), only(app).durationSec]).toEqual([
    expect.stringContaining(reason),
    4200,
  ]);
});

test('a trim belongs to its recording, and an official result to the run', async () => {
  const [own, copy] = [run(withWalk()), run({ distanceM: 11_900, durationSec: 4200, source: 'Phone' })];
  const { app } = await install([own, copy]);
  await trim(app, { to: '50:00' });
  await edit(app, { isRace: true, officialDistance: '10', officialTime: '49:50' });
  await app.recordings.choose(app.recordings.duplicatesOf(only(app))[0]);
  await settle(app);
  expect([only(app).id, only(app).distanceM, app.bests.rankings['10k'][0].durationSec]).toEqual([
    idOf(copy),
    11_900,
    2990,
  ]);
});

test('a trimmed run joins the route that it now matches', async () => {
  const loops = [4, 5].map((days) => daysAgo(days, along(square())));
  const { app } = await install([daysAgo(1, along([...square(), [-2000, 0]])), ...loops]);
  await trim(app, { to: '25:00' });
  expect(app.routes.list[0].runs).toHaveLength(3);
});

test('a correction announces no best', async () => {
  const { phone, app } = await install([daysAgo(9, even(5000, 1500))]);
  await app.notifications.setOn(true);
  await addRuns(phone, app, daysAgo(0, { distanceM: 4000, durationSec: 1400 }));
  await edit(app, { distance: '5' });
  await returnToApp(phone, app);
  expect([app.bests.heldBy(only(app)), notified(phone)]).toEqual([['5k'], []]);
});

test.each([
  ['"Resync all"', (phone, app) => app.pipeline.resyncAll()],
  ['a purge', (phone, app) => app.stop().then(() => rmSync(cachePath(phone)))],
  [
    'withdrawn access',
    async (phone, app) => {
      phone.health.denied.add('workouts');
      await returnToApp(phone, app);
      phone.health.denied.clear();
    },
  ],
  [
    'being saved again',
    (phone, app, entry) => {
      phone.health.delete(idOf(entry));
      return addRuns(phone, app, savedAgain(entry));
    },
  ],
])('a trim outlasts %s, also while its run is locked', async (_, happen) => {
  const entry = daysAgo(40, withWalk());
  const { phone, app: first } = await install([entry]);
  await trim(first, { to: '50:00' });
  await addRuns(phone, first, ...dailyRuns(20));
  await happen(phone, first, entry);
  expect((await relaunch(phone, first)).runs.locked.map(figuresOf)).toEqual([[10_000, 3000]]);
});

test('property: a trimmed run has the figures of one that was recorded so, and putting it back gives the first ones', () => {
  const leg = fc.tuple(fc.integer({ min: 25, max: 42 }), fc.integer({ min: 130, max: 175 }));
  const recordedAs = (minutes, start) => {
    const { fields } = legs(...minutes.map(([speed]) => [speed * 12, 120]));
    const heartRate = readings(0, fields.durationSec, 5, (atSec) => minutes[Math.floor(atSec / 120)][1]);
    return run({
      ...fields,
      start,
      samples: { ...fields.samples, heartRate, steps: spans(0, fields.durationSec, 10, 28) },
    });
  };
  const rounded = (value) =>
    JSON.parse(
      JSON.stringify(value, (key, item) => (/id$/i.test(key) ? 0 : typeof item === 'number' ? +item.toFixed(2) : item)),
    );
  const shown = (app, detail) => [describeTabs(app), omit(['part'], detail.run.summary), detail.splits, detail.halves];
  return fc.assert(
    fc.asyncProperty(
      fc.array(leg, { minLength: 12, maxLength: 30 }),
      fc.nat(3),
      fc.nat(3),
      async (minutes, head, tail) => {
        const { app, detail } = await openOnly(recordedAs(minutes, START));
        const before = JSON.stringify(shown(app, detail));
        await trim(app, { from: String(2 * head), to: String(2 * (minutes.length - tail)) });
        const other = await openOnly(recordedAs(minutes.slice(head, minutes.length - tail), START + head * 120_000));
        expect(rounded(shown(app, detail))).toEqual(rounded(shown(other.app, other.detail)));
        await app.corrections.putBack(only(app));
        expect(JSON.stringify(shown(app, detail))).toBe(before);
      },
    ),
    { numRuns: 25 },
  );
});

test('a trim’s end of "1:25" is hours on a run of 1:28:00, unless it was dragged there', async () => {
  const { app } = await install([run(even(16_000, 5280))]);
  const draft = await app.trimRun(only(app));
  draft.move('to', 85);
  expect(draft.left.durationSec).toBe(85);
  draft.change({ from: '30:00', to: '20:00' });
  await draft.submit();
  expect(formatProblem(draft.errors.to)).toBe('The end must come after the start.');
  draft.change({ from: '0:00', to: '1:25' });
  await draft.submit();
  expect(only(app).durationSec).toBe(5100);
});

test('an official "5k" is what a longer run without a curve has to show at 5 km', async () => {
  const { app } = await install([daysAgo(2, even(5000, 1400)), daysAgo(9, { distanceM: 5400, durationSec: 1450 })]);
  const row = () => app.bests.rows.find(({ distance }) => distance === '5k');
  expect(row().untimed.distanceM).toBe(5400);
  const draft = app.editRun(row().untimed);
  draft.change({ isRace: true, officialDistance: '5k', officialTime: '24:10' });
  await draft.submit();
  expect([row().untimed, row().best.durationSec]).toEqual([null, 1400]);
});
