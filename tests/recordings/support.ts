import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { median, memoizeWith, range } from 'ramda';
import { parseRecording } from '../../history/recording';
import { NodePhone } from '../../stand-ins/NodePhone';
import { replayOf } from '../../sweep/replay';
import { runReportIn } from '../support/report';

export const pathOf = (file) => join(process.env.RECORDINGS ?? '../shared/recordings', file);

export const historyOf = memoizeWith(String, (name) =>
  parseRecording(String(gunzipSync(readFileSync(pathOf(`${name}.json.gz`))))),
);

export const CROWD = range(1, 31).map((number) => `crowd/${String(number).padStart(2, '0')}`);

/** The app on a recording, as of its last run. `moveTo` takes the phone to another time, with the runs that it had then. */
export async function openOn(name, { unlocked = true } = {}) {
  const history = historyOf(name);
  const phone = new NodePhone(history, Math.max(...history.entries.map(({ workout }) => workout.end)) + 60_000);
  phone.timeZone = 'UTC';
  const app = phone.createApp();
  await app.start();
  await app.unlock.buy();
  await app.pipeline.connect();
  await app.idle();
  await app.stop();
  const { moveTo, setUnlocked } = replayOf(phone, app);
  setUnlocked(unlocked);
  return { app, moveTo, setUnlocked };
}

export const deviceOf = memoizeWith(String, (name) => JSON.parse(readFileSync(pathOf(`${name}.device.json`), 'utf8')));

/** With MEASURE set, it prints the figures that the docs quote. */
export function measured(name, value) {
  if (process.env.MEASURE) process.stderr.write(`Measured ${name}: ${JSON.stringify(value)}\n`);
  return value;
}

export const reportOf = memoizeWith(String, (name) => {
  const zone = name === 'watch-nrc-history' ? 'Asia/Shanghai' : 'UTC';
  const { stdout, stderr } = runReportIn(zone, pathOf(`${name}.json.gz`), '--unlocked', '--max-hr', '190');
  if (!stdout) throw new Error(stderr);
  return JSON.parse(stdout);
});

/** How far the report's km splits are from the device's laps. Those count jumps, so runs with one are not compared. */
export function lapErrors(name, { runs }) {
  const device = deviceOf(name);
  const resumes = (id) =>
    historyOf(name)
      .entries.find(({ workout }) => workout.uuid === id)
      .workout.events.some(({ type }) => type === 'resume');
  const withSplits = runs.filter(({ splits }) => splits.length > 0);
  const errorsSec = withSplits
    .filter(({ lostM }) => lostM === 0)
    .flatMap(({ id, splits }) =>
      device[id].laps.flatMap(({ distanceM, timerSec, elapsedSec }, index) =>
        // Elapsed time includes pauses, so it can be compared only in a run that never resumes.
        distanceM === 1000 && (timerSec !== null || !resumes(id))
          ? [Math.abs(splits[index].durationSec - (timerSec ?? elapsedSec))]
          : [],
      ),
    )
    .sort((a, b) => a - b);
  return measured(name, {
    runs: withSplits.length,
    laps: errorsSec.length,
    medianSec: median(errorsSec),
    percentile99Sec: errorsSec[Math.ceil(errorsSec.length * 0.99) - 1],
    over30Sec: errorsSec.filter((errorSec) => errorSec > 30).length,
  });
}
