import { action, makeObservable } from 'mobx';
import type { RunDraft } from '../../interfaces/corrections';
import type { Parsed } from '../../interfaces/problems';
import type { Run } from '../../interfaces/run';
import { parseName, parseNote } from '../../modules/basics/input/names';
import { figureTexts, parseFigures } from '../../modules/manyRuns/counting/runDraft';
import type { CorrectionChange, CorrectionsStore } from '../entries/CorrectionsStore';
import type { LabelsStore } from '../entries/LabelsStore';
import type { RunsStore } from '../history/RunsStore';
import type { SummaryStore } from '../history/SummaryStore';
import type { SettingsStore } from '../phone/SettingsStore';
import { DraftStore } from './DraftStore';

interface Dependencies {
  readonly labels: LabelsStore;
  readonly corrections: CorrectionsStore;
  readonly runs: RunsStore;
  readonly summaries: SummaryStore;
  readonly settings: SettingsStore;
}

/** One open form for a run's name, note, race mark and typed corrections. */
export class RunDraftStore extends DraftStore<RunDraft> {
  constructor(
    private readonly dependencies: Dependencies,
    readonly run: Run,
  ) {
    const { labels, runs, settings } = dependencies;
    const discardsHeartRate = Boolean(run.correction?.noHeartRate);
    super({
      ...labels.editOf(run),
      ...figureTexts(run, settings.units),
      discardsHeartRate,
      isNotCounted: !runs.isCounted(run),
    });
    makeObservable(this, { submit: action });
  }

  /** Only those that fit the run. */
  get offers(): { readonly trim: boolean; readonly duration: boolean; readonly heartRate: boolean } {
    const { run } = this;
    const { summaries } = this.dependencies;
    const summary = summaries.of(run);
    return {
      trim: Boolean(summary?.effortBasis),
      duration: summary?.effortBasis === null || Boolean(run.correction?.durationSec),
      heartRate: Boolean(run.correction?.noHeartRate || summaries.avgHrOf(run) || summary?.timeByBpm.bpm.length),
    };
  }

  async submit(): Promise<void> {
    const { draft, run } = this;
    const { labels, corrections, runs, settings } = this.dependencies;
    const name: Parsed<string> = draft.name.trim() === '' ? { value: '' } : parseName(draft.name);
    const note = parseNote(draft.note);
    const figures = parseFigures(draft, run, settings.units);
    this.errors = { name: name.error, note: note.error, ...figures.errors };
    if (name.error !== undefined || note.error !== undefined || Object.values(figures.errors).some(Boolean)) return;
    const change = { ...figures.change, noHeartRate: draft.discardsHeartRate ? 1 : null } as CorrectionChange;
    await this.finish(() =>
      corrections.save(run, change, (counted) => {
        const { runEntries = [], ...label } = labels.changeFor(counted, {
          name: name.value,
          note: note.value,
          isRace: draft.isRace,
        });
        const isSame = draft.isNotCounted === !runs.isCounted(counted);
        return {
          ...label,
          runEntries: [
            ...runEntries,
            ...(isSame ? [] : runs.entriesFor('notCounted', counted, Number(draft.isNotCounted))),
          ],
        };
      }),
    );
  }
}
