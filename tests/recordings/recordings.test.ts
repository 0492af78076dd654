import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { median, memoizeWith, sum } from 'ramda';
import { readRecordingFile } from '../../history/readRecordingFile';
import { runReport } from '../support/report';

const pathOf = (file) => join(process.env.RECORDINGS ?? '../shared/recordings', file);

const reportOf = memoizeWith(String, (name) => {
  const { stdout, stderr } = runReport(pathOf(`${name}.json.gz`), '--unlocked', '--max-hr', '190');
  if (!stdout) throw new Error(stderr);
  return JSON.parse(stdout);
});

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
  }
});

test.each([
  ['watch-nrc-history', 950],
  ['fit-km-laps', 32],
])('km splits of %s match the device’s laps', (name, leastLaps) => {
  const device = JSON.parse(readFileSync(pathOf(`${name}.device.json`), 'utf8'));
  const { entries } = readRecordingFile(pathOf(`${name}.json.gz`));
  const resumes = (id) =>
    entries.find(({ workout }) => workout.uuid === id).workout.events.some(({ type }) => type === 'resume');
  const errorsSec = reportOf(name)
    .runs.filter(({ splits }) => splits.length > 0)
    .flatMap(({ id, splits }) =>
      device[id].laps.flatMap(({ distanceM, timerSec, elapsedSec }, index) =>
        // Elapsed time includes pauses, so it can be compared only in a run that never resumes.
        distanceM === 1000 && (timerSec !== null || !resumes(id))
          ? [Math.abs(splits[index].durationSec - (timerSec ?? elapsedSec))]
          : [],
      ),
    )
    .sort((a, b) => a - b);
  expect(errorsSec.length).toBeGreaterThanOrEqual(leastLaps);
  expect(median(errorsSec)).toBeLessThanOrEqual(0.1);
  expect(errorsSec[Math.ceil(errorsSec.length * 0.99) - 1]).toBeLessThanOrEqual(1);
});

test('at least 305 runs of watch-nrc-history have splits', () => {
  expect(reportOf('watch-nrc-history').runs.filter(({ splits }) => splits.length > 0).length).toBeGreaterThanOrEqual(
    305,
  );
});

test.each([
  ['6B9AF834', 'watch-nrc-history', { splits: [], noSplitsReason: expect.stringContaining('jumps') }],
  ['FA24C566', 'watch-nrc-history', { pace: '6:32', splits: steadySplits(16) }],
  ['1F4237FA', 'watch-nrc-history', { splits: steadySplits(6) }],
  [
    '851E0D62',
    'watch-nrc-history',
    { distanceM: 3780, avgHr: null, noSplitsReason: expect.stringContaining('typed in') },
  ],
  ['FB95E4E1', 'health-export-apps', { distanceM: 7366.53, splits: [], cadence: null }],
  ['91067AA4', 'health-export-apps', { distanceM: 16_000, splits: [] }],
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
