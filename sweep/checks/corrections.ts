import { omit } from 'ramda';
import { describeRun, describeTabs } from '../../scripts/buildReport';
import { typedMetres } from '../../scripts/correctRun';
import type { Run } from '../../src/interfaces/run';
import { movingTimeMs } from '../../src/modules/oneRun/workout/movingTime';
import type { RootStore } from '../../src/stores/RootStore';
import { expectSame, nameOf, openRun, type Fail, type Scene } from '../scene';
import { checkRunAgreement } from './agreement';
import { checkNumbers } from './sanity';

// A trim of x seconds takes x seconds, and what its screen shows is what is saved.
// A correction changes no other run, and putting it back restores the whole report.

type Fields = Readonly<Record<string, unknown>>;

/** Each run's own figures and route, by its id. */
const rowsOf = ({ runs, routes }: RootStore): Fields =>
  Object.fromEntries(
    runs.visible.map((run) => {
      const route = routes.of(run);
      const { distanceM, durationSec, avgHr, climbM, kinds, summary } = run;
      const hasRank = route?.ranked.includes(run) || run.doubt === 'unusual';
      return [run.id, [distanceM, durationSec, avgHr, climbM, kinds, summary?.effortsSec, route?.name, hasRank]];
    }),
  );

export const tabsOf = (app: RootStore): Fields => ({ ...describeTabs(app), ...rowsOf(app) });

export function expectRestored(fail: Fail, what: string, before: Fields, after: Fields): void {
  const changed = Object.keys({ ...before, ...after }).filter(
    (key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]),
  );
  if (changed.length > 0) fail(`${what} leaves another ${changed.slice(0, 5).join(', ')}`);
}

const CUTS_SEC = [0, 1, 10, 60, 300, 900];
const TYPED_SHARES = [0.8, 0.97, 1.02, 1.25];

/** Each resolves to what it did, or to null where the run's page would refuse it. */
type Correct = (scene: Scene, run: Run, fail: Fail) => Promise<string | null>;

const trim: Correct = async ({ app, pick }, run, fail) => {
  if (!app.editRun(run).offers.trim) return null;
  const draft = await app.trimRun(run);
  const [startSec, endSec] = [pick(CUTS_SEC) ?? 0, pick(CUTS_SEC) ?? 0];
  const { from, to } = draft.seconds;
  draft.move('from', from + startSec);
  draft.move('to', to - endSec);
  const shown = draft.left;
  await draft.submit();
  if (draft.state !== 'done') return null;
  const [saved, what] = [app.runs.find(run.id), `trimming ${nameOf(run)} by ${startSec} s and ${endSec} s`];
  // The handles stand on whole seconds.
  expectSame(fail, `the time after ${what}`, [run.durationSec - startSec - endSec, saved?.durationSec], 0.5);
  expectSame(fail, `the time shown and saved, ${what}`, [shown.durationSec, saved?.durationSec]);
  expectSame(fail, `the distance shown and saved, ${what}`, [shown.distanceM, saved?.distanceM]);
  return what;
};

const retype: Correct = async ({ app, pick }, run, fail) => {
  const typedM = Math.round(run.distanceM * (pick(TYPED_SHARES) ?? 1));
  const draft = app.editRun(run);
  draft.change({ distance: typedMetres(typedM) });
  await draft.submit();
  if (draft.state !== 'done') return null;
  const [saved, what] = [app.runs.find(run.id), `typing ${typedM} m for ${nameOf(run)}`];
  expectSame(fail, `the distance after ${what}`, [typedM, saved?.distanceM]);
  expectSame(fail, `the time after ${what}`, [run.durationSec, saved?.durationSec]);
  return what;
};

const WAYS: readonly (readonly Correct[])[] = [[trim], [retype], [trim, retype], [retype, trim], [trim, retype, trim]];

/** Those that shape a route, or have a jump or time that is unexplained. */
function trickyRuns({ runs, routes }: RootStore): Run[] {
  const shapeIds = new Set(routes.list.map(({ shape }) => shape?.recording.id));
  const isUnexplained = (run: Run) => Math.abs(movingTimeMs(run) / 1000 - run.durationSec) > 10;
  return runs.visible.filter(
    (run) => shapeIds.has(run.id) || run.summary?.lostM || run.summary?.part || isUnexplained(run),
  );
}

async function correctAndPutBack(scene: Scene, { id }: Run, fail: Fail): Promise<void> {
  const { app, pick } = scene;
  const latest = () => app.runs.find(id) as Run;
  const wholeReport = async () => ({ opened: await describeRun(app, latest()), ...tabsOf(app) });
  const before = await wholeReport();
  const others = () => omit([id], rowsOf(app));
  const othersBefore = others();
  for (const correct of pick(WAYS) ?? []) {
    const what = await correct(scene, latest(), fail);
    if (what === null) continue;
    const detail = await openRun(app, latest());
    checkRunAgreement(detail, (fault) => fail(`after ${what}, ${fault}`));
    checkNumbers(await describeRun(app, latest()), (fault) => fail(`after ${what}, ${fault}`));
    expectRestored(fail, what, othersBefore, others());
  }
  await app.corrections.putBack(latest());
  await app.idle();
  expectRestored(fail, `putting ${nameOf({ id })} back`, before, await wholeReport());
}

/** Every other run is a tricky one, if there are any. */
export async function checkCorrections(scene: Scene, count: number, fail: Fail): Promise<void> {
  const { app, pick } = scene;
  for (let round = 0; round < count; round++) {
    const run = (round % 2 === 0 ? pick(trickyRuns(app)) : undefined) ?? pick(app.runs.visible);
    if (run) await correctAndPutBack(scene, run, fail);
  }
}
