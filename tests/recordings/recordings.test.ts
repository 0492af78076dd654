import { sum } from 'ramda';
import { buildReport, describeTabs } from '../../scripts/buildReport';
import { formatClock } from '../../src/modules/format/measures';
import { NodePhone } from '../../stand-ins/NodePhone';
import { scratchDirectory } from '../support/cleanUp';
import { cachePath, inFile, launch, notified, purgeCache, relaunch } from '../support/phone';
import { deviceOf, historyOf, lapErrors, reportOf } from './support';

const WATCH = 'watch-nrc-history';

/** Between 5:00 and 8:00 a km, which a pause or a long sample counted wrongly would break. */
const steadySplits = (count) => [
  ...Array(count - 1).fill({ durationSec: { asymmetricMatch: (sec) => sec > 300 && sec < 480 } }),
  expect.anything(),
];

const runOf = (name, idStart) => reportOf(name).runs.find(({ id }) => id.startsWith(idStart));

test.each([
  ['watch-nrc-history', 311, 1_737_694, 587_214],
  ['health-export-apps', 17, 117_133, 66_805],
  ['fit-two-watches', 6, 33_933, 8773],
  ['fit-km-laps', 2, 32_071, 10_574],
  ['fit-dynamics', 2, 16_616, 6168],
  ['fit-trails', 102, 864_122, 415_771],
  // Without the 42,544 s of 5314399F, a run that was left running. Three of its runs, and one of the next, end standing.
  ['fit-intervals', 356, 1_892_476, 739_974],
  ['garmin-daily', 18, 104_160, 51_692],
])('%s has %s runs, %s m and %s s, and its splits and zones add up', (name, count, distanceM, durationSec) => {
  const { runCount, totals, months, zonesSec, runs } = reportOf(name);
  expect([runCount, Math.round(totals.distanceM), Math.round(totals.durationSec)]).toEqual([
    count,
    distanceM,
    durationSec,
  ]);
  expect(sum(months.map((month) => month.distanceM))).toBeCloseTo(totals.distanceM);
  expect(sum(zonesSec)).toBeLessThan(durationSec + 1);
  for (const run of runs.filter(({ splits }) => splits.length > 0)) {
    expect(sum(run.splits.map((split) => split.durationSec))).toBeCloseTo(run.durationSec);
    expect(sum(run.splits.map((split) => split.distanceM))).toBeCloseTo(run.distanceM - run.lostM);
  }
});

test.each([
  ['watch-nrc-history', 950],
  ['fit-km-laps', 32],
])('km splits of %s match the device’s laps', (name, leastLaps) => {
  const { laps, medianSec, percentile99Sec } = lapErrors(name, reportOf(name));
  expect(laps).toBeGreaterThanOrEqual(leastLaps);
  expect(medianSec).toBeLessThanOrEqual(0.1);
  expect(percentile99Sec).toBeLessThanOrEqual(1);
});

test('at least 305 runs of watch-nrc-history have splits', () => {
  expect(lapErrors(WATCH, reportOf(WATCH)).runs).toBeGreaterThanOrEqual(305);
});

describe('watch-nrc-history in other forms', () => {
  function reportWith(change, options) {
    const history = historyOf(WATCH);
    const entries = history.entries.map((entry) => ({ ...entry, ...change(entry) }));
    return buildReport(
      { ...history, entries },
      { unlocked: true, maxHr: '190', units: 'km', nowMs: Date.now(), ...options },
    );
  }

  test('condensed, without tracks', async () => {
    const report = await reportWith(() => ({ route: () => [] }), { condensed: true });
    const { runs, medianSec, percentile99Sec } = lapErrors(WATCH, report);
    expect(runs).toBeGreaterThanOrEqual(300);
    expect(medianSec).toBeLessThanOrEqual(1.2);
    expect(percentile99Sec).toBeLessThanOrEqual(8);
    const [fine, condensed] = [reportOf(WATCH), report].map(({ zonesSec }) =>
      zonesSec.map((sec) => (100 * sec) / sum(zonesSec)),
    );
    fine.forEach((percent, zone) => expect(Math.abs(percent - condensed[zone])).toBeLessThanOrEqual(1));
  });

  test('with one distance sample per run, and tracks', async () => {
    const report = await reportWith(({ workout: { start, end, distanceM, source }, samples }) => ({
      samples: (kind) => (kind === 'distance' ? [[start, end, distanceM, source]] : samples(kind)),
    }));
    const { runs, over30Sec } = lapErrors(WATCH, report);
    expect(runs).toBeGreaterThanOrEqual(285);
    expect(over30Sec).toBeLessThanOrEqual(5);
    expect(new Set(report.runs.map(({ splitsFrom }) => splitsFrom))).toEqual(new Set(['track', null]));
  });
});

test.each(['fit-km-laps', 'fit-dynamics'])('the efforts of %s are within 1.5 s of the watch’s own', (name) => {
  const pairs = reportOf(name).runs.flatMap(({ id, effortsSec }) =>
    Object.entries(deviceOf(name)[id].bestsSec).map(([distance, sec]) => Math.abs(effortsSec[distance] - sec)),
  );
  expect(pairs.length).toBeGreaterThanOrEqual(5);
  expect(Math.max(...pairs)).toBeLessThanOrEqual(1.5);
});

test('watch-nrc-history has its bests, years and busiest hour', () => {
  const { bests, years, weekdayHours } = reportOf(WATCH);
  expect(
    Object.values(bests).map(([best]) => best && `${formatClock(best.timeSec)} ${best.runId.slice(0, 8)}`),
  ).toEqual(['4:06 EA3E7E7D', '6:43 EA3E7E7D', '21:39 5F8BBFE2', '45:22 3EB735B5', undefined, undefined]);
  expect(years.map(({ year, distanceM }) => [year, Math.round(distanceM)])).toEqual([
    [2020, 238_457],
    [2021, 964_866],
    [2022, 534_371],
  ]);
  expect([weekdayHours[1][6], weekdayHours.flat().filter((runs) => runs >= 31)]).toEqual([31, [31]]);
});

test('watch-nrc-history has about 30 routes, and its athletics track is one', () => {
  const { routes, runs } = reportOf(WATCH);
  const held = routes.flatMap(({ runIds }) => runIds).length;
  expect([routes.length >= 27 && routes.length <= 33, held >= 178 && held <= 194]).toEqual([true, true]);
  // 65 by the raw points, and one more whose first fixes lie out of a runner's reach.
  const onTrack = runs.filter(({ id }) => routes[0].runIds.includes(id));
  expect(onTrack.map(({ distanceM }) => Math.round(distanceM / 1000))).toEqual(Array(66).fill(5));
});

test.each([WATCH, 'fit-trails'])(
  'a new summary version and a purge change no route of %s, and announce nothing',
  async (name) => {
    const phone = new NodePhone(historyOf(name), Date.now(), scratchDirectory());
    phone.appStore.pay();
    const first = await launch(phone);
    await first.notifications.setOn(true);
    const { routes } = describeTabs(first);
    inFile(cachePath(phone), 'UPDATE summaries SET version = 0');
    const upgraded = await relaunch(phone, first);
    expect(describeTabs(upgraded).routes).toEqual(routes);
    expect([describeTabs(await purgeCache(phone, upgraded)).routes, notified(phone)]).toEqual([routes, []]);
  },
);

test('garmin-daily has its days', () => {
  const { vo2max, restingHr } = reportOf('garmin-daily').daily;
  expect([vo2max.length, vo2max.at(-1)]).toEqual([888, { day: '2023-01-30', value: 36 }]);
  expect([restingHr.length, restingHr.at(-1)]).toEqual([2189, { day: '2023-01-31', value: 68 }]);
});

test.each([
  ['6B9AF834', 'watch-nrc-history', { lostM: expect.closeTo(2030, -2), noSplitsReason: null }],
  ['3EB735B5', 'watch-nrc-history', { avgHr: null, maxHr: null }],
  ['E0EBD921', 'health-export-apps', { noSplitsReason: expect.stringContaining('too few pieces') }],
  ['FA24C566', 'watch-nrc-history', { pace: '6:32', splits: steadySplits(16) }],
  ['1F4237FA', 'watch-nrc-history', { splits: steadySplits(6) }],
  [
    '851E0D62',
    'watch-nrc-history',
    { distanceM: 3780, avgHr: null, noSplitsReason: expect.stringContaining('typed in') },
  ],
  ['FB95E4E1', 'health-export-apps', { distanceM: 7366.53, splits: [], cadence: null }],
  ['91067AA4', 'health-export-apps', { distanceM: 16_000, splits: [] }],
  ['441F2C0B', 'health-export-apps', { cadence: expect.closeTo(154, 0), avgHr: expect.closeTo(136, 0) }],
  ['686D8B3A', 'health-export-apps', { pace: '4:36', avgHr: null }],
  ['68D1CAF9', 'health-export-apps', { distanceM: 5500, pace: null, adjustedPace: null, splits: [] }],
])('the odd run %s of %s shows something true', (idStart, name, expected) => {
  expect(runOf(name, idStart)).toMatchObject(expected);
});

test('the recording that 851E0D62 was typed over does not count', () => {
  expect(runOf('watch-nrc-history', '17370AE0')).toBeUndefined();
});

test('form figures match the watch’s own', () => {
  expect(runOf('fit-dynamics', '2CF68733')).toMatchObject({
    strideLengthM: expect.closeTo(1.18),
    groundContactMs: expect.closeTo(271.1, 0),
  });
});

test('6B9AF834 is not the fastest run of watch-nrc-history', async () => {
  const phone = new NodePhone(historyOf(WATCH), Date.now());
  phone.appStore.pay();
  const app = await launch(phone);
  const list = app.listRuns();
  list.setOrder('fastest');
  const { items } = list;
  const marked = items.filter(({ run }) => run.isInflated);
  expect([marked.map(({ run }) => run.id.slice(0, 8)), items.indexOf(marked[0]) > 300]).toEqual([['6B9AF834'], true]);
});

test.each([WATCH, 'fit-trails', 'fit-intervals'])(
  'no split of %s beats its run’s fastest km, unless it paused',
  (name) => {
    const pausedIds = historyOf(name)
      .entries.filter(({ workout }) => workout.events.some(({ type }) => type === 'resume'))
      .map(({ workout }) => workout.uuid);
    const leadsSec = reportOf(name)
      .runs.filter(({ id }) => !pausedIds.includes(id))
      .flatMap(({ splits, effortsSec }) =>
        splits.filter(({ distanceM }) => distanceM === 1000).map(({ durationSec }) => effortsSec['1k'] - durationSec),
      );
    expect(leadsSec.length).toBeGreaterThan(100);
    expect(Math.max(...leadsSec)).toBeLessThan(0.001);
  },
);

test('the best on each route of watch-nrc-history has its fastest pace', () => {
  const { routes, runs } = reportOf(WATCH);
  const paceOf = (runId) =>
    runs.filter(({ id }) => id === runId).map(({ durationSec, distanceM }) => durationSec / distanceM)[0];
  const withoutJump = (ids) => ids.filter((id) => !id.startsWith('6B9AF834'));
  for (const { runIds, bestRunId } of routes)
    expect(paceOf(bestRunId)).toBe(Math.min(...withoutJump(runIds).map(paceOf)));
});
