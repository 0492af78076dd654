import { autorun } from 'mobx';
import { dropRepeats, sum, without } from 'ramda';
import {
  along,
  daysAgo,
  even,
  idOf,
  legs,
  northward,
  paused,
  run,
  spans,
  square,
  START,
  withSamples,
} from '../../../../tests/support/builders';
import { edit, figuresOf, only, trim } from '../../../../tests/support/corrections';
import {
  addRuns,
  gate,
  install,
  nextTick,
  openOnly,
  purgeCache,
  settle,
  splitTimes,
  watchWrites,
} from '../../../../tests/support/phone';
import { formatProblem } from '../../format/problems';

const withWalk = () => legs([10_000, 3000], [2000, 1200]).fields;

/** 10 km in 50:00, and a jump of 900 m after 20 minutes. */
function withJump() {
  const { samples } = even(10_000, 3000);
  return run({ distanceM: 10_900, durationSec: 3000, samples: { distance: [...samples.distance, [1200, 1200, 900]] } });
}

describe('the one moving clock', () => {
  /** 6 km in 30:00, and a pause of 5 minutes without an event, in which the runner walked 350 m. */
  const walkedIn = (atSec) =>
    run({
      distanceM: 6000,
      durationSec: 1800,
      elapsedSec: 2100,
      route: [...northward(0, atSec, 10 / 3), ...northward(atSec + 300, 2100, 10 / 3, (atSec * 10) / 3 + 350)],
    });

  test.each([900, 1800])('stops in a gap after %i s, however far the runner walked in it', async (atSec) => {
    const { app, detail } = await openOnly(walkedIn(atSec));
    expect(splitTimes(detail)).toEqual(Array(6).fill(300));
    await trim(app, { from: '5:00', to: '25:00' });
    expect([figuresOf(only(app)), splitTimes(detail)]).toEqual([[4000, 1200], Array(4).fill(300)]);
  });

  test('does not stop in a tunnel that is longer than the time to explain', async () => {
    const route = [...northward(0, 900, 10 / 3), ...northward(1020, 1815, 10 / 3, 3400)];
    const { detail } = await openOnly(run({ distanceM: 6050, durationSec: 1800, elapsedSec: 1815, route }));
    expect(detail.analysis.run.pauses).toEqual([]);
  });

  test('is the run’s own time also where nothing explains the rest', async () => {
    const { app } = await openOnly(run({ ...even(6000, 2400), durationSec: 1800, elapsedSec: 2400 }));
    const draft = await trim(app, { to: '25:00' });
    expect([draft.totalSec, figuresOf(only(app))]).toEqual([1800, [5000, 1500]]);
  });
});

describe('a typed distance', () => {
  test('is that of the run as it is trimmed, jumps or not', async () => {
    const { app, detail } = await openOnly(withJump());
    await trim(app, { to: '40:00' });
    await edit(app, { distance: '8.2' });
    expect([figuresOf(only(app)), Math.round(sum(detail.splits.splits.map(({ distanceM }) => distanceM)))]).toEqual([
      [8200, 2400],
      8200,
    ]);
    await trim(app, { to: '50:00' });
    expect(figuresOf(only(app))).toEqual([10_250, 3000]);
  });

  test.each([
    ['outdoors', false, 1200],
    ['on a treadmill', true, 1200],
    ['outdoors', false, 300],
    ['on a treadmill', true, 300],
  ])('goes into the holes first, %s (%s, %i s)', async (_, indoor, holeSec) => {
    const distance = [...spans(0, 900, 5, 50 / 3), ...spans(900 + holeSec, 3000, 5, 50 / 3)];
    const { app } = await openOnly(
      run({ distanceM: ((3000 - holeSec) * 10) / 3, durationSec: 3000, indoor, samples: { distance } }),
    );
    await edit(app, { distance: '10' });
    const { '1k': kilometreSec = 300, '10k': wholeSec } = only(app).summary.effortsSec;
    expect([Math.round(kilometreSec), Math.round(wholeSec)]).toEqual([300, 3000]);
  });

  test('keeps its trim when the curve is lost', async () => {
    const entry = run(withWalk());
    const { phone, app } = await install([entry]);
    await trim(app, { to: '50:00' });
    await edit(app, { distance: '10.2' });
    phone.health.replace(withSamples(entry, {}));
    expect(figuresOf(only(await purgeCache(phone, app)))).toEqual([10_200, 3000]);
  });
});

test('a trim’s screen shows what is saved, with a jump too', async () => {
  const { app } = await openOnly(withJump());
  for (const [fields, figures] of [
    [{}, [10_900, 3000]],
    [{ to: '45:00' }, [9000, 2700]],
    [{ to: '50:00' }, [10_900, 3000]],
  ]) {
    expect([figuresOf((await trim(app, fields)).left), figuresOf(only(app))]).toEqual([figures, figures]);
  }
});

test('a typed duration belongs to its recording', async () => {
  const { app } = await install([
    run({ distanceM: 8000, durationSec: 43_200 }),
    run({ distanceM: 7900, durationSec: 2600, source: 'Phone' }),
  ]);
  await edit(app, { duration: '45:00' });
  await app.recordings.choose(app.runs.copiesOf(only(app))[0]);
  await settle(app);
  expect([only(app), ...app.runs.copiesOf(only(app))].map(figuresOf)).toEqual([
    [7900, 2600],
    [8000, 2700],
  ]);
});

test('a run that its own app has cropped is not trimmed twice, and keeps its name', async () => {
  const entry = run(withWalk());
  const { phone, app } = await install([entry]);
  await trim(app, { from: '5:00' });
  await edit(app, { name: 'Canal' });
  phone.health.delete(idOf(entry));
  await addRuns(phone, app, run({ start: START + 300_000, ...legs([9000, 2700], [2000, 1200]).fields }));
  expect([figuresOf(only(app)), app.labels.of(only(app)).name]).toEqual([[11_000, 3900], 'Canal']);
});

describe('an official result', () => {
  const official = (officialDistance, officialTime) => ({ isRace: true, officialDistance, officialTime });

  test('is left alone by a later trim, and the run can still be renamed', async () => {
    const { app } = await openOnly(run(even(10_100, 3000)));
    await edit(app, official('10', '49:50'));
    await trim(app, { to: '25:00' });
    expect([(await edit(app, { name: 'City 10 k' })).state, only(app).official]).toEqual([
      'done',
      { distance: '10k', distanceM: 10_000, durationSec: 2990 },
    ]);
  });

  test.each([
    [even(42_400, 13_100), '42.195', '3:37', 13_020],
    [even(21_200, 6320), '21.1', '1:45', 6300],
    [even(5050, 1600), '5', '26:50', 1610],
    [{ ...even(5050, 1500), ...paused([700, 1300]) }, '5', '35:00', 2100],
  ])('%#: is read as the runner meant it, stops allowed for', async (fields, distance, time, durationSec) => {
    const { app } = await openOnly(run(fields));
    await edit(app, official(distance, time));
    expect(only(app).official.durationSec).toBe(durationSec);
  });

  test.each(['14:00', '31:00'])('of %s for a run of 26:40 is refused, and changes nothing', async (time) => {
    const { app } = await openOnly(run(even(5000, 1600)));
    const draft = await edit(app, { name: 'Park', ...official('5', time) });
    expect([
      formatProblem(draft.errors.officialTime),
      draft.draft.officialTime,
      only(app).kinds,
      app.labels.of(only(app)),
    ]).toEqual(['That is far from the run’s time of 26:40.', time, [], null]);
  });

  test('replaces the run’s own effort also if it is slower', async () => {
    const { app } = await openOnly(run(even(5100, 1500)));
    await edit(app, official('5', '25:10'));
    expect(app.bests.rankings['5k'][0].durationSec).toBe(1510);
  });
});

describe('saving', () => {
  test.each(['changes', 'samples'])('does not wait for a query of %s that hangs, and outlasts it', async (hanging) => {
    const { phone, app } = await install([daysAgo(0, withWalk())]);
    const held = gate();
    phone.health.beforeQuery = (query) => (query === hanging ? held.opened : undefined);
    phone.appState.change('active');
    await nextTick();
    const draft = await app.trimRun(only(app));
    draft.change({ to: '50:00' });
    const shown = [];
    const stop = autorun(() => shown.push(only(app).durationSec));
    await draft.submit();
    expect([draft.state, figuresOf(only(app))]).toEqual(['done', [10_000, 3000]]);
    held.open();
    await settle(app);
    stop();
    expect(dropRepeats(shown)).toEqual([4200, 3000]);
  });

  test('writes nothing to the recording', async () => {
    const { phone, app } = await install([run(legs([10_000, 3000], [0, 900]).fields)]);
    const writes = watchWrites(phone);
    await trim(app, { from: '5:00' });
    await edit(app, { distance: '9.1' });
    expect([writes.filter((sql) => / runs /.test(sql)), figuresOf(only(app).recording)]).toEqual([[], [10_000, 3900]]);
  });

  test('a trim leaves an open draft as it is, and its figures follow', async () => {
    const { app } = await openOnly(run(withWalk()));
    const draft = app.editRun(only(app));
    draft.change({ name: 'Canal' });
    await trim(app, { to: '50:00' });
    expect([draft.draft.name, draft.draft.distance, app.labels.of(only(app))]).toEqual(['Canal', '10', null]);
    await draft.submit();
    expect(only(app).correction).toEqual({ toMs: 3_000_000 });
  });
});

test('the first run of a route leaves it when trimmed by half, the others keep their ranks, and it returns', async () => {
  const { app } = await install([1, 2, 3, 4].map((days) => daysAgo(days, along(square(), { secPerKm: 300 + days }))));
  const first = () => app.runs.find(app.entries.routes[0].firstRunId);
  const state = () => app.routes.list.map(({ lengthM, ranked }) => [lengthM, ranked.map(({ id }) => id)]);
  const before = state();
  await trim(app, { to: '12:30' }, first());
  expect([app.routes.of(first()), state()]).toEqual([null, [[5000, without([first().id], before[0][1])]]]);
  await app.corrections.putBack(first());
  await edit(app, { distance: '7' }, first());
  expect([app.routes.placeOf(first(), app.routes.of(first())), state()[0][0]]).toEqual(['otherLength', 5000]);
  await app.corrections.putBack(first());
  expect(state()).toEqual(before);
});
