import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { range } from 'ramda';
import { readHistoryPath } from '../history/readHistoryPath';
import type { History } from '../history/types';
import { describeRun, describeTabs } from '../scripts/buildReport';
import type { Day } from '../src/interfaces/run';
import { addDays, isDay } from '../src/modules/basics/calendar/days';
import { checkAgreement, checkRunAgreement } from './checks/agreement';
import { checkCorrections } from './checks/corrections';
import { checkEndings } from './checks/endings';
import { promisesOf } from './checks/promises';
import { checkNumbers, checkSentences, checkWholes } from './checks/sanity';
import { checkMarks, checkStanding } from './checks/standing';
import { checkVerdicts } from './checks/verdicts';
import { LEAST_SERVED_SHARE, sweepRunDays } from './runDays';
import { openRun, openScene, pickerFor, recordingNames, RECORDINGS, runDaysOf, type Fail, type Scene } from './scene';
import { sentencesOfRun, sentencesOfTabs } from './sentences';
import { SentenceShapes } from './SentenceShapes';

// Takes each recording, as of seeded days, free and unlocked, through the real stores, and asserts what must hold for anybody.

const SIZES = {
  quick: { days: 1, opened: 4, corrected: 2, correctedWithSamples: 6, tailed: 6, runDayStride: 12 },
  full: { days: 6, opened: 12, corrected: 2, correctedWithSamples: 12, tailed: 18, runDayStride: 1 },
};

type Size = (typeof SIZES)[keyof typeof SIZES];

/** The last day with a run, and some others: each a day with a run, or up to two weeks after one. */
function daysToSweep(name: string, history: History, count: number, seed: string): Day[] {
  const [runDays, pick] = [runDaysOf(history), pickerFor(name + seed)];
  const others = range(0, count).map(() => addDays(pick(runDays) ?? '', pick([0, 0, 0, 1, 3, 14]) ?? 0));
  return [...new Set([...runDays.slice(-1), ...others])];
}

async function checkScreens({ app, name, day, pick }: Scene, size: Size, shapes: SentenceShapes, fail: Fail) {
  if (app.runs.listedCount === 0) return;
  const sentences = sentencesOfTabs(app);
  const { visible } = app.runs;
  for (const run of new Set([visible[0], ...range(1, size.opened).map(() => pick(visible) ?? visible[0])])) {
    const detail = await openRun(app, run);
    checkRunAgreement(detail, fail);
    checkNumbers(await describeRun(app, run), fail);
    sentences.push(...sentencesOfRun(app, detail.run ?? run, detail));
  }
  shapes.add(sentences, name, `${day}, ${app.unlock.unlocked ? 'unlocked' : 'free'}`);
  checkSentences(sentences, fail);
  checkNumbers(describeTabs(app), fail);
  checkWholes(app, fail);
  checkAgreement(app, fail);
  checkStanding(app, fail);
  checkVerdicts(app, fail);
}

/** Resolves to what does not hold. */
async function sweepScene(scene: Scene, history: History, size: Size, shapes: SentenceShapes): Promise<Set<string>> {
  const { app } = scene;
  const faults = new Set<string>();
  const fail = (what: string) => void faults.add(`${app.unlock.unlocked ? 'Unlocked' : 'Free'}: ${what}`);
  const promised = promisesOf(app);
  await checkScreens(scene, size, shapes, fail);
  await checkCorrections(scene, 1, fail);

  await app.unlock.buy();
  await app.idle();
  for (const [what, isKept] of promised) if (!isKept()) fail(`${what} was promised, and is not there`);
  await checkScreens(scene, size, shapes, fail);
  await checkEndings(scene, history, size.tailed, fail);
  await checkMarks(scene, fail);
  const hasSamples = app.runs.visible.some(({ summary }) => summary?.effortBasis);
  await checkCorrections(scene, hasSamples ? size.correctedWithSamples : size.corrected, fail);
  await app.stop();
  return faults;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      quick: { type: 'boolean', default: false },
      only: { type: 'string' },
      day: { type: 'string' },
      seed: { type: 'string', default: '1' },
    },
  });
  const names = recordingNames().filter((name) => name === (values.only ?? name));
  if (names.length === 0) throw new Error(`--only "${values.only}": ${RECORDINGS} has no such recording.`);
  if (values.day !== undefined && !isDay(values.day))
    throw new Error(`--day "${values.day}": use a day, such as 2026-01-31.`);

  const size = values.quick ? SIZES.quick : SIZES.full;
  const shapes = new SentenceShapes();
  const failures: string[] = [];
  const tally = { free: { days: 0, served: 0 }, unlocked: { days: 0, served: 0 } };
  let passed = 0;
  for (const name of names) {
    const history = await readHistoryPath(join(RECORDINGS, `${name}.json.gz`));
    for (const day of values.day ? [values.day] : daysToSweep(name, history, size.days, values.seed)) {
      const faults = await sweepScene(await openScene(name, history, day), history, size, shapes).catch(
        (error: Error) => [String(error.stack)],
      );
      const again = `npm run sweep -- ${values.quick ? '--quick ' : ''}--only ${name} --day ${day}`;
      if ([...faults].length === 0) passed++;
      else failures.push([`FAILED: ${again}`, ...faults].join('\n  '));
    }
    if (values.day || !name.startsWith('crowd/')) continue;
    for (const { day, what } of await sweepRunDays(name, history, size.runDayStride, tally))
      failures.push(`FAILED: npm run sweep -- --only ${name} --day ${day}\n  ${what}`);
  }
  shapes.print();
  for (const [mode, { days, served }] of Object.entries(tally).filter(([, each]) => each.days > 0)) {
    const line = `${mode}: ${served} of the crowd's ${days} run days have two or three takeaways`;
    if (values.only || served >= days * LEAST_SERVED_SHARE) console.log(line);
    else failures.push(`FAILED: ${line}`);
  }
  console.log(['', ...failures, `${passed} passed, ${failures.length} failed`].join('\n'));
  if (failures.length > 0) process.exitCode = 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
