import type { Lap } from '../../interfaces/laps';
import type { Units } from '../../interfaces/settings';
import {
  formatClock,
  formatDistance,
  formatPace,
  measure,
  measureText,
  MISSING,
  spokenPace,
} from '../../modules/format/measures';
import { formatNumber } from '../../modules/format/numbers';
import { ESTIMATE_SIGN } from '../../modules/format/runDetail';
import { t } from '../../modules/format/words';
import { Column } from '../layout/flex';
import { TableCell, TableRow } from './TableCell';

const WIDTHS = { number: 26, distance: 70, time: 48, pace: 42, heartRate: 32 };

/** Short laps are run on tracks, which are in metres everywhere. */
const MAX_IN_METRES = 995;

/** Less is a standstill. */
const MIN_PACE_M = 20;

function lengthOf(distanceM: number, isEstimate: boolean, units: Units): string {
  const shownM = isEstimate ? Math.round(distanceM / 10) * 10 : distanceM;
  const text = shownM < MAX_IN_METRES ? measureText(measure(shownM, 'm')) : formatDistance(shownM, units);
  return isEstimate ? ESTIMATE_SIGN + text : text;
}

function cellsOf({ distanceM, durationSec, medianHr, isEstimate }: Lap, units: Units) {
  const hasPace = distanceM !== null && distanceM >= MIN_PACE_M;
  return {
    distance: distanceM === null ? null : lengthOf(distanceM, isEstimate, units),
    time: formatClock(durationSec),
    pace: hasPace ? formatPace((durationSec * 1000) / distanceM, units) : null,
    heartRate: medianHr === null ? null : formatNumber(medianHr),
  };
}

/** Laps or reps. */
export function LapsTable({ laps, kind, units }: { laps: readonly Lap[]; kind: 'lap' | 'rep'; units: Units }) {
  const noun = kind === 'lap' ? t('Lap') : t('Rep');
  const rows = laps.map((lap) => cellsOf(lap, units));
  const heads = { distance: t('Distance'), time: t('Time'), pace: t('Pace'), heartRate: t('bpm') };
  const columns = (['distance', 'time', 'pace', 'heartRate'] as const).filter((column) =>
    rows.some((row) => row[column] !== null),
  );
  return (
    <Column $gap="sm">
      <TableRow>
        <TableCell width={WIDTHS.number} isHead>
          {noun}
        </TableCell>
        {columns.map((column) => (
          <TableCell key={column} width={WIDTHS[column]} align="right" isHead>
            {heads[column]}
          </TableCell>
        ))}
      </TableRow>
      {rows.map((row, index) => (
        <TableRow
          key={index}
          spoken={[
            `${noun} ${index + 1}`,
            row.distance,
            row.time,
            row.pace && spokenPace(row.pace, units),
            row.heartRate && t('{bpm} bpm', { bpm: row.heartRate }),
          ]}
        >
          <TableCell width={WIDTHS.number} isQuiet>
            {String(index + 1)}
          </TableCell>
          {columns.map((column) => (
            <TableCell key={column} width={WIDTHS[column]} align="right">
              {row[column] ?? MISSING}
            </TableCell>
          ))}
        </TableRow>
      ))}
    </Column>
  );
}
