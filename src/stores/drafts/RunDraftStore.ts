import { action, makeObservable } from 'mobx';
import type { RunDraft } from '../../interfaces/corrections';
import type { EntriesChange } from '../../interfaces/entries';
import type { Parsed } from '../../interfaces/problems';
import type { Run } from '../../interfaces/run';
import { parseName, parseNote } from '../../modules/basics/input/names';
import { figureTexts, parseFigures, parseOfficial } from '../../modules/manyRuns/counting/runDraft';
import type { CorrectionsStore } from '../entries/CorrectionsStore';
import type { LabelsStore } from '../entries/LabelsStore';
import type { RunsStore } from '../history/RunsStore';
import type { SettingsStore } from '../phone/SettingsStore';
import { DraftStore } from './DraftStore';

interface Dependencies {
  readonly labels: LabelsStore;
  readonly corrections: CorrectionsStore;
  readonly runs: RunsStore;
  readonly settings: SettingsStore;
}

/** A trim, or a duplicate that takes its place, may change the run while its draft is open. */
const latestOf = (opened: Run, { runs }: Dependencies) => runs.find(opened.id) ?? opened;

const draftOf = (run: Run, { labels, settings }: Dependencies): RunDraft => ({
  ...labels.editOf(run),
  ...figureTexts(run, settings.units),
  discardsHeartRate: Boolean(run.correction.noHeartRate),
  isNotCounted: run.standing === 'notCounted',
});

/** The draft of a run's name, note, race mark and typed corrections. */
export class RunDraftStore extends DraftStore<RunDraft> {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly opened: Run,
  ) {
    super(() => draftOf(latestOf(opened, dependencies), dependencies));
    makeObservable(this, { submit: action });
  }

  get run(): Run {
    return latestOf(this.opened, this.dependencies);
  }

  /** Only those that fit the run. */
  get offers(): { readonly trim: boolean; readonly duration: boolean; readonly heartRate: boolean } {
    const { summary, correction, avgHr } = this.run;
    return {
      trim: Boolean(summary?.effortBasis),
      duration: summary?.effortBasis === null || Boolean(correction.durationSec),
      heartRate: Boolean(correction.noHeartRate || avgHr || summary?.timeByBpm.bpm.length),
    };
  }

  async submit(): Promise<void> {
    const { draft, run } = this;
    const { labels, corrections, settings } = this.dependencies;
    const name: Parsed<string> = draft.name.trim() === '' ? { value: '' } : parseName(draft.name);
    const note = parseNote(draft.note);
    const { figures, change, errors } = parseFigures(draft, run, settings.units);
    const official = parseOfficial(draft, run, figures, settings.units);
    this.errors = { name: name.error, note: note.error, ...errors, ...official.errors };
    if (name.error !== undefined || note.error !== undefined || Object.values(this.errors).some(Boolean)) return;

    const more = (): EntriesChange => {
      const label = labels.changeFor(run, { name: name.value, note: note.value, isRace: draft.isRace });
      const marks = corrections.rowsFor(run, { ...official.marks, notCounted: Number(draft.isNotCounted) });
      return { ...label, runEntries: [...(label.runEntries ?? []), ...marks] };
    };
    const noHeartRate = draft.discardsHeartRate ? 1 : null;
    await this.finish(() => corrections.save(run.recording, { ...change, noHeartRate }, more));
  }
}
