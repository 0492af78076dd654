import type { Recording } from '../src/interfaces/recording';
import { formatClock } from '../src/modules/format/measures';
import { formatProblem } from '../src/modules/format/problems';
import type { RootStore } from '../src/stores/RootStore';

// The report's --trim, --distance and --official. Each goes through the draft that the run's page opens.

export const CORRECTION_FLAGS = {
  trim: 'UUID,START_SEC,END_SEC',
  distance: 'UUID,METRES',
  official: 'UUID,METRES,SECONDS',
};

export interface CorrectionFlag {
  readonly name: keyof typeof CORRECTION_FLAGS;
  readonly value: string;
}

/** The first block of a uuid is enough. */
const LEAST_ID_LENGTH = 8;

/** With more than three decimals, since "42.195" could be read as thousands. */
export const typedMetres = (metres: number): string => `${(metres / 1000).toFixed(6)} km`;

/** With its hours, since "3:37" could be read as hours and minutes. */
const typedSeconds = (seconds: number) =>
  Math.round(seconds) < 3600 ? `0:${formatClock(seconds).padStart(5, '0')}` : formatClock(seconds);

function winnerNamed({ recordings }: RootStore, typedId: string): Recording {
  const start = typedId.toUpperCase();
  const isMeant = ({ id }: Recording) =>
    id === typedId || (start.length >= LEAST_ID_LENGTH && id.toUpperCase().startsWith(start));
  const [recording, ...others] = recordings.recordings.filter(isMeant);
  if (!recording) throw new Error('no run has that uuid.');
  if (others.length > 0) throw new Error('several uuids start so. Give all of it.');
  const winner = recordings.winnerFor(recording.id);
  if (winner !== recording) throw new Error(`its duplicate ${winner?.id} counts in its place.`);
  return recording;
}

async function draftFor(app: RootStore, name: CorrectionFlag['name'], recording: Recording, [first, second]: number[]) {
  const run = app.runs.find(recording.id);
  if (!run) {
    if (name !== 'distance') throw new Error('that workout has no distance. Give it one with --distance first.');
    const draft = app.addDistance(recording);
    draft.change({ distance: typedMetres(first) });
    return draft;
  }
  if (!app.runs.isVisible(run)) throw new Error('that run is locked. Add --unlocked.');
  await app.openRun(run.id).load();
  const draft = app.editRun(run);
  if (name === 'distance') draft.change({ distance: typedMetres(first) });
  if (name === 'official')
    draft.change({ isRace: true, officialDistance: typedMetres(first), officialTime: typedSeconds(second) });
  if (name !== 'trim') return draft;

  if (!draft.offers.trim) throw new Error('that run has no distance along the way to trim by.');
  const trim = await app.trimRun(draft.run);
  const { from, to } = trim.seconds;
  trim.move('from', from + first);
  trim.move('to', to - second);
  return trim;
}

async function correct(app: RootStore, { name, value }: CorrectionFlag): Promise<void> {
  const [typedId, ...typed] = value.split(',').map((part) => part.trim());
  const shape = CORRECTION_FLAGS[name];
  if (typed.length !== shape.split(',').length - 1 || !typed.every((text) => /^\d+(\.\d+)?$/.test(text)))
    throw new Error(`use ${shape}, with numbers from zero up.`);
  const draft = await draftFor(app, name, winnerNamed(app, typedId), typed.map(Number));
  await draft.submit();
  const problem = Object.values(draft.errors).find(Boolean) ?? draft.failure;
  if (problem) throw new Error(formatProblem(problem));
}

/** Rejects with one line if the run's page would refuse it. */
export const correctRun = (app: RootStore, flag: CorrectionFlag): Promise<void> =>
  correct(app, flag).catch((error: Error) => {
    throw new Error(`--${flag.name} "${flag.value}": ${error.message}`);
  });
