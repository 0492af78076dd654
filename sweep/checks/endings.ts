import { range, sum } from 'ramda';
import { CUT_TAILS, withTail } from '../../history/tails';
import type { History } from '../../history/types';
import type { Run } from '../../src/interfaces/run';
import { addDays } from '../../src/modules/basics/calendar/days';
import { effortsOfRun } from '../../src/modules/manyRuns/bests/rankings';
import type { RootStore } from '../../src/stores/RootStore';
import { nameOf, openScene, type Fail, type Scene } from '../scene';

// No best comes from a stretch that was cut, and no run loses a minute in which it had a runner's steps.

const RUNNING_SPM = 130;

/** The curve of a run that was cut is scaled anew. */
const TOLERANCE = 0.02;
const LEAST_GAIN_MS = 2000;

const isCut = ({ summary }: Run) => Boolean(summary?.part?.cut);

async function checkSteps({ runs, pipeline }: RootStore, fail: Fail): Promise<void> {
  for (const run of runs.visible.filter(isCut)) {
    const { startMs, endMs, value } = (await pipeline.storedDetail(run)).steps;
    const stepsFrom = (fromMs: number) =>
      sum(value.filter((_, row) => startMs[row] >= fromMs && endMs[row] <= fromMs + 60_000));
    const lostMs = startMs.find((ms) => ms >= run.endMs && ms < run.recording.endMs && stepsFrom(ms) >= RUNNING_SPM);
    if (lostMs) fail(`${nameOf(run)} loses a runner's steps, ${(lostMs - run.endMs) / 1000} s after its cut`);
  }
}

/** Real runs are seldom cut, so some are given a rest or a ride as well. */
export async function checkEndings({ app, name, day, pick }: Scene, history: History, count: number, fail: Fail) {
  await checkSteps(app, fail);
  const timed = app.runs.visible.filter((run) => run.summary?.effortBasis && !isCut(run));
  const ids = new Set(range(0, count).map(() => pick(timed)?.id));
  const entries = history.entries
    .filter(({ workout }) => ids.has(workout.uuid))
    .map((entry) => withTail(entry, pick(Object.values(CUT_TAILS)) ?? [], { recoverySec: pick([0, 30, 60]) }));
  if (entries.length === 0) return;

  const { app: tailed } = await openScene(name, { entries }, addDays(day, 1));
  await checkSteps(tailed, fail);
  for (const run of tailed.runs.visible.filter(isCut)) {
    const alone = app.runs.find(run.id) as Run;
    const hasGained = run.distanceM > alone.distanceM * (1 + TOLERANCE) || run.endMs > alone.endMs + LEAST_GAIN_MS;
    for (const { distance, durationSec } of hasGained ? effortsOfRun(run) : []) {
      if (durationSec < (alone.summary?.effortsSec[distance] ?? 0) * (1 - TOLERANCE))
        fail(`the ${distance} of ${nameOf(run)} comes from what was cut`);
    }
  }
  await tailed.stop();
}
