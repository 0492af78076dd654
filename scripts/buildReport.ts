import type { History } from '../history/types';
import type { Run } from '../src/interfaces/run';
import type { Units } from '../src/interfaces/settings';
import { adjustedPaceSecPerKm } from '../src/modules/analysis/pace';
import { formatPace } from '../src/modules/format/measures';
import { NO_SPLITS_MESSAGES } from '../src/modules/format/messages';
import type { RootStore } from '../src/stores/RootStore';
import { NodePhone } from '../stand-ins/NodePhone';

export interface ReportOptions {
  readonly unlocked: boolean;
  readonly maxHr?: string;
  readonly units: Units;
  readonly nowMs: number;
}

async function describeRun(app: RootStore, run: Run) {
  const detail = app.openRun(run.id);
  await detail.load();
  if (detail.failure) throw new Error(`Run ${run.id} could not be read (${detail.failure}).`);
  const { splits, form } = detail;
  const displayed = (secPerKm: number | null) => (secPerKm === null ? null : formatPace(secPerKm, app.settings.units));
  return {
    id: run.id,
    day: run.day,
    source: run.sourceName,
    distanceM: run.distanceM,
    durationSec: run.durationSec,
    pace: displayed(app.runs.paceOf(run)),
    adjustedPace: displayed(adjustedPaceSecPerKm(run)),
    avgHr: detail.avgHr,
    cadence: form?.cadenceSpm ?? null,
    strideLengthM: form?.strideLengthM ?? null,
    groundContactMs: form?.groundContactMs ?? null,
    powerW: form?.powerW ?? null,
    hasRoute: detail.outline !== null,
    splits: (splits?.splits ?? []).map(({ distanceM, durationSec, medianHr }) => ({
      distanceM,
      durationSec,
      medianHr,
    })),
    noSplitsReason: splits?.reason ? NO_SPLITS_MESSAGES[splits.reason] : null,
  };
}

/** Uses the app as a runner would, and returns what its screens would show. */
export async function buildReport(history: History, { unlocked, maxHr, units, nowMs }: ReportOptions) {
  const app = new NodePhone(history, nowMs).createApp();
  try {
    await app.start();
    await app.settings.setUnits(units);
    const maxHrError = maxHr === undefined ? null : await app.settings.setMaxHr(maxHr);
    if (maxHrError) throw new Error(`--max-hr "${maxHr}": ${maxHrError}`);
    if (unlocked) await app.unlock.buy();
    await app.sync.connect();
    await app.idle();
    const failure = app.sync.failure ?? app.heartRate.failure;
    if (failure) throw new Error(`The sync failed (${failure}).`);

    const runs = [];
    for (const run of app.runs.visible) runs.push(await describeRun(app, run));
    return {
      runCount: app.runs.counted.length,
      totals: app.overview.totals,
      months: app.overview.months,
      takeaways: app.overview.takeaways,
      zonesSec: app.heartRate.zones?.map(({ timeSec }) => timeSec) ?? null,
      runs,
    };
  } finally {
    await app.stop();
  }
}
