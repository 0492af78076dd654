import type { RunListSummary } from '../../interfaces/analysis';
import type { Coverage } from '../../interfaces/coverage';
import { soFar } from './coverage';
import { formatRuns, measureText, timeMeasure } from './measures';
import { dotted, t } from './words';

export function formatListTotals({ totals, coverage }: RunListSummary): string {
  const [latest, runs] = [coverage.latestRuns, formatRuns(totals.runs)];
  const count = soFar(latest === null ? runs : t('{runs} of your latest {latest}', { runs, latest }), coverage);
  return dotted(count, measureText(timeMeasure(totals.durationSec)));
}

export function formatNoMatch({ latestRuns: latest, isSoFar }: Coverage): string {
  if (isSoFar) return t('No run so far matches.');
  return latest === null ? t('No run matches.') : t('No run of your latest {latest} matches.', { latest });
}
