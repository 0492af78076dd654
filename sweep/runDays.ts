import type { History } from '../history/types';
import { checkTakeaways } from './checks/verdicts';
import { replayOf } from './replay';
import { eveningOf, openScene, runDaysOf } from './scene';

/** Of the run days with 10 visible runs, so many must have two or three takeaways. */
export const LEAST_SERVED_SHARE = 0.95;

export interface Served {
  days: number;
  served: number;
}

/** Goes through every `stride`th run day of a history, free and unlocked, and adds them to the `tally`. */
export async function sweepRunDays(
  name: string,
  history: History,
  stride: number,
  tally: Record<'free' | 'unlocked', Served>,
) {
  const days = runDaysOf(history);
  const { app, phone } = await openScene(name, history, days[days.length - 1]);
  await app.unlock.buy();
  await app.idle();
  await app.stop();
  const { moveTo, setUnlocked } = replayOf(phone, app);
  const faults: { day: string; what: string }[] = [];
  for (const day of days.filter((_, index) => index % stride === 0)) {
    moveTo(eveningOf(day));
    for (const mode of ['free', 'unlocked'] as const) {
      setUnlocked(mode === 'unlocked');
      if (app.runs.visible.length < 10) continue;
      checkTakeaways(app, (what) => faults.push({ day, what: `${mode}: ${what}` }));
      tally[mode].days++;
      if (app.takeaways.all.length >= 2) tally[mode].served++;
    }
  }
  return faults;
}
