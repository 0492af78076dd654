import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { exportXml } from '../history/export/writeExport';
import { dailyRuns, idOf, northward, readings, run, spans } from '../tests/support/builders';
import { scratchDirectory } from '../tests/support/cleanUp';
import { runReport } from '../tests/support/report';

const entries = dailyRuns(21, () => ({
  samples: { distance: spans(0, 1500, 30, 100), heartRate: readings(0, 1500, 30, 150) },
}));
const samplesOf = (kind) =>
  entries.flatMap((entry) => entry.samples(kind).map((sample) => [...sample, entry.workout.uuid]));
const RECORDING = JSON.stringify({
  workouts: [...entries.map(({ workout }) => workout), { ...entries[0].workout, uuid: 'faulty', durationSec: null }],
  samples: { distance: samplesOf('distance'), heartRate: samplesOf('heartRate') },
});

const FIRST = idOf(entries[0]);

function fileWith(name, contents) {
  const path = join(scratchDirectory(), name);
  writeFileSync(path, contents);
  return path;
}

test('prints what the screens would show', () => {
  const report = JSON.parse(
    runReport(fileWith('a.json', `\uFEFF${RECORDING}`), '--now', '2026-06-24T12:00:00Z').stdout,
  );
  expect(report).toMatchObject({
    runCount: 21,
    totals: { runs: 20, distanceM: 100_000, durationSec: 30_000 },
    months: [{ month: '2026-06', distanceM: 100_000 }],
    usualHours: [7],
    zonesSec: null,
  });
  expect(report.runs[0]).toMatchObject({
    day: '2026-06-24',
    pace: '5:00',
    adjustedPace: '5:13',
    avgHr: 150,
    cadence: null,
    splits: Array(5).fill({ distanceM: 1000, durationSec: 300, medianHr: 150 }),
  });
});

test('takes a gzipped file and each flag', () => {
  const report = JSON.parse(
    runReport(fileWith('a.json.gz', gzipSync(RECORDING)), '--unlocked', '--max-hr', ' 200 ', '--units', 'mi').stdout,
  );
  expect([report.totals.runs, report.zonesSec, report.runs[0].pace]).toEqual([21, [0, 0, 0, 31_500, 0, 0], '8:03']);
});

test('prints every field of the five tabs, with null for what is missing', () => {
  const report = JSON.parse(
    runReport(fileWith('a.json', RECORDING), '--now', '2026-06-24T12:00:00Z', '--week-start', ' Sunday ').stdout,
  );
  expect(report).toMatchObject({
    periods: { week: { distanceM: 20_000, earlierM: 20_000 }, year: { distanceM: 100_000, earlierM: null } },
    years: [{ year: 2026, distanceM: 100_000 }],
    streakWeeks: 4,
    bests: { '5k': { length: 10, 0: { timeSec: 1500 } }, half: [] },
    estimatesSec: { '5k': 1500, full: null },
    routes: [],
    daily: { vo2max: [], restingHr: [] },
  });
  expect([report.weeks.at(-1), report.weekdayHours[2][7]]).toMatchObject([
    { start: '2026-06-21', runs: 4, distanceM: 20_000 },
    3,
  ]);
  expect(report.runs[0]).toMatchObject({
    metresPerBeat: expect.closeTo(1.333),
    effortsSec: { '1k': 300, '5k': 1500, '10k': null },
  });
});

test('--condensed leaves an even run nothing to see by the minute', () => {
  const { runs } = JSON.parse(runReport(fileWith('a.json', RECORDING), '--condensed').stdout);
  expect(runs[0]).toMatchObject({ splits: [], avgHr: 150 });
});

test('reads an activity’s name however it is spelled', () => {
  const { stdout } = runReport(fileWith('a.json', RECORDING.replaceAll('"running"', '" Running "')));
  expect(JSON.parse(stdout).runCount).toBe(21);
});

test('corrects runs in the order given', () => {
  const flags = [
    ['--trim', '0,300'],
    ['--distance', ' 4400 '],
    ['--official', '4500,1210'],
    ['--trim', '300,0'],
  ];
  const { stdout } = runReport(
    fileWith('a.json', RECORDING),
    ...flags.flatMap(([flag, value]) => [flag, `${FIRST},${value}`]),
  );
  expect(JSON.parse(stdout).runs[0]).toMatchObject({
    distanceM: expect.closeTo(3300),
    durationSec: 900,
    kinds: ['race'],
    official: { distanceM: 4500, durationSec: 1210 },
  });
});

test('says in one line what it skipped, apart from the JSON', () => {
  const xml = [...exportXml({ entries: [run({ temperatureC: 7, route: northward(0, 1500, 3) })] })].join('');
  const { status, stdout, stderr } = runReport(fileWith('export.xml', xml.replace(' degC', '')));
  expect([status, JSON.parse(stdout).runCount, stderr]).toEqual([
    0,
    1,
    'Skipped 1 unreadable value and 1 missing or damaged track.\n',
  ]);
});

test.each([
  ['cut short', 'a.json', RECORDING.slice(0, 99), [], /Cannot read the recording .*JSON/],
  ['in a damaged gzip', 'a.json.gz', gzipSync(RECORDING).subarray(0, 99), [], /gzip is cut short or damaged/],
  ['of another shape', 'a.json', '{"workouts":[{"uuid":7}]}', [], /workouts\.0\.uuid/],
  ['with a bad maximum', 'a.json', RECORDING, ['--max-hr', '250'], /100–230/],
  ['with bad units', 'a.json', RECORDING, ['--units', 'yd'], /km or mi/],
  ['with a bad week', 'a.json', RECORDING, ['--week-start', 'sat'], /mon or sun/],
  ['with an unknown uuid', 'a.json', RECORDING, ['--trim', 'FFFFFFFF,0,60'], /^--trim .*no run has that uuid/],
  ['with a locked run', 'a.json', RECORDING, ['--distance', `${idOf(entries[20])},5200`], /locked/],
  ['with a trim of all', 'a.json', RECORDING, ['--trim', `${FIRST},800,800`], /at least 200 m/],
  ['with a negative trim', 'a.json', RECORDING, ['--trim', `${FIRST},-5,0`], /use UUID,START_SEC,END_SEC/],
  ['with an impossible distance', 'a.json', RECORDING, ['--distance', `${FIRST},50000`], /Nobody runs/],
  ['with a far official time', 'a.json', RECORDING, ['--official', `${FIRST},5000,25`], /far from the run’s time/],
  ['with a bad date', 'a.json', RECORDING, ['--now', '01/02/2026'], /ISO/],
])('a recording %s gets one line and a non-zero exit', (_, name, contents, flags, message) => {
  const { status, stdout, stderr } = runReport(fileWith(name, contents), ...flags);
  expect([status, stdout, stderr.trim().split('\n')]).toEqual([1, '', [expect.stringMatching(message)]]);
});
