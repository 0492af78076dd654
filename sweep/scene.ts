import { str } from 'crc-32';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { mapObjIndexed } from 'ramda';
import { seededRandom } from '../history/random';
import type { History } from '../history/types';
import type { Identified } from '../src/interfaces/pipeline';
import type { Day, Run } from '../src/interfaces/run';
import { DAY_MS, dayNumberOf, dayOfNumber } from '../src/modules/basics/calendar/days';
import type { RootStore } from '../src/stores/RootStore';
import type { RunDetailStore } from '../src/stores/screens/RunDetailStore';
import { NodePhone } from '../stand-ins/NodePhone';

export const RECORDINGS = process.env.RECORDINGS ?? '../shared/recordings';

/** Says that something does not hold. */
export type Fail = (what: string) => void;

/** One runner on one evening. All that is drawn by chance follows from those two, so a failure can be shown again. */
export interface Scene {
  readonly name: string;
  readonly day: Day;
  readonly app: RootStore;
  readonly phone: NodePhone;
  /** Draws one, or undefined from none. */
  readonly pick: <Item>(items: readonly Item[]) => Item | undefined;
}

export function pickerFor(seed: string): Scene['pick'] {
  const random = seededRandom(str(seed));
  return (items) => items[Math.floor(random(0, items.length))];
}

/** The recordings, then the crowd. */
export const recordingNames = (): string[] =>
  ['', 'crowd/'].flatMap((folder) =>
    readdirSync(join(RECORDINGS, folder))
      .filter((file) => file.endsWith('.json.gz'))
      .map((file) => folder + file.replace('.json.gz', '')),
  );

export const eveningOf = (day: Day): number => (dayNumberOf(day) + 1) * DAY_MS - 60_000;

/** The days on which a workout ended, oldest first. */
export const runDaysOf = ({ entries }: History): Day[] =>
  [...new Set(entries.map(({ workout }) => dayOfNumber(Math.floor(workout.end / DAY_MS))))].sort();

/** A free app with a maximum heart rate, a pair of shoes and a half marathon to come, on what Health held that evening. */
export async function openScene(name: string, history: History, day: Day): Promise<Scene> {
  const nowMs = eveningOf(day);
  const daily = mapObjIndexed((samples) => samples?.filter(([, endMs]) => endMs <= nowMs), history.daily ?? {});
  const entries = history.entries.filter(({ workout }) => workout.end <= nowMs);
  const phone = new NodePhone({ ...history, entries, daily }, nowMs);
  phone.timeZone = 'UTC';
  const app = phone.createApp();
  await app.start();
  await app.pipeline.connect();
  await app.settings.setMaxHr('190');
  const [shoe, race] = [app.editShoe(), app.editRace()];
  shoe.change({ name: 'Pair', startDay: '1990-01-01' });
  race.change({ distance: '21.1 km' });
  await Promise.all([shoe.submit(), race.submit()]);
  await app.idle();
  return { name, day, app, phone, pick: pickerFor(name + day) };
}

export async function openRun(app: RootStore, { id }: Run): Promise<RunDetailStore> {
  const detail = app.openRun(id);
  await detail.load();
  await app.idle();
  return detail;
}

export const nameOf = ({ id }: Identified): string => id.slice(0, 8);

/** Sums of the same figures differ in their last digits. */
export function expectSame(
  fail: Fail,
  what: string,
  figures: readonly (number | null | undefined)[],
  within = 0.01,
): void {
  const [first] = figures;
  const isSame = (figure: number | null | undefined) =>
    figure === first || Math.abs((figure ?? NaN) - (first ?? NaN)) <= within;
  if (!figures.every(isSame)) fail(`${what}: ${figures.join(' against ')}`);
}
