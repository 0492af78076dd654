import * as fc from 'fast-check';
import { CUT_TAILS, rest, withTail } from '../../history/tails';
import { openScene, recordingNames } from '../../sweep/scene';
import { historyOf, measured, openOn, reportOf } from './support';

const NAMES = ['watch-nrc-history', 'fit-town', 'fit-trails'];

async function runOf(entry) {
  const { app } = await openScene('', { entries: [entry] }, '2027-01-01');
  await app.stop();
  return app.runs.all[0];
}

/** Real runs at a runner's heart rate, which were stopped within seconds of the last stride. */
function realRuns() {
  const endsRunning = ({ workout, samples }) =>
    samples('distance')
      .filter(([startMs]) => startMs >= workout.end - 25_000)
      .reduce((metres, [, , value]) => metres + value, 0) > 40;
  return NAMES.flatMap((name) => {
    const ids = reportOf(name)
      .runs.filter((run) => run.avgHr >= 135 && run.splitsFrom === 'samples' && run.durationSec >= 1200)
      .map(({ id }) => id);
    return historyOf(name).entries.filter((entry) => ids.includes(entry.workout.uuid) && endsRunning(entry));
  });
}

test('property: a real run with a rest or a ride after it has its own figures, to half a minute', () => {
  const entries = realRuns();
  return fc.assert(
    fc.asyncProperty(
      fc.nat(entries.length - 1),
      fc.constantFrom(...Object.keys(CUT_TAILS)),
      fc.nat(60),
      async (index, tail, recoverySec) => {
        const alone = await runOf(entries[index]);
        const followed = await runOf(withTail(entries[index], CUT_TAILS[tail], { recoverySec }));
        expect(Math.abs(followed.durationSec - alone.durationSec)).toBeLessThanOrEqual(30);
        expect(Math.abs(followed.distanceM - alone.distanceM)).toBeLessThanOrEqual(100);
      },
    ),
    { numRuns: 300 },
  );
}, 300_000);

test('property: a real run that goes on running loses nothing, whichever witness fails', () => {
  const entries = realRuns();
  return fc.assert(
    fc.asyncProperty(
      fc.nat(entries.length - 1),
      fc.constantFrom(0, 60, 600),
      fc.integer({ min: 5, max: 30 }),
      fc.constantFrom({}, { speed: 0 }, { bpm: 60, spm: 0 }, { bpm: 0, spm: 0 }, { bpm: 195 }, { spm: 0 }),
      async (index, restSec, minutes, fault) => {
        const { distanceM, durationSec, avgHr } = await runOf(entries[index]);
        const more = { sec: minutes * 60, speed: distanceM / durationSec, bpm: avgHr, spm: 168, ...fault };
        const { summary } = await runOf(withTail(entries[index], [rest(restSec), more]));
        expect(summary.part).toBeNull();
      },
    ),
    { numRuns: 300 },
  );
}, 300_000);

test('of all recordings, only four runs are cut, and each ends in a stand', async () => {
  const cut = [];
  for (const name of recordingNames().filter((each) => !each.startsWith('crowd'))) {
    const { app } = await openOn(name);
    cut.push(...app.runs.all.filter(({ summary }) => summary?.part));
  }
  expect(
    measured(
      'cut',
      cut.map(({ id, summary }) => [id.slice(0, 8), summary.part.cut.ending]),
    ),
  ).toEqual([
    ['A81C5D56', 'stand'],
    ['EA7E4102', 'stand'],
    ['5314399F', 'stand'],
    ['B7EF0E08', 'stand'],
  ]);
}, 300_000);

test('1E3DEB40 fades at about 30 km, and C4C569D6 does not', () => {
  const fadeOf = (start) => reportOf('garmin-gpx-marathons').runs.find(({ id }) => id.startsWith(start)).fadeFromM;
  expect([fadeOf('1E3DEB40'), fadeOf('C4C569D6')]).toEqual([expect.closeTo(30_000, -3.7), null]);
});
