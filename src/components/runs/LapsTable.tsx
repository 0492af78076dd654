import type { Lap } from '../../interfaces/laps';
import type { Units } from '../../interfaces/settings';
import { formatClock, formatDistance, formatNumber, formatPace, MISSING } from '../../modules/format/measures';
import { UNIT_NAMES } from '../../modules/format/units';
import { Column } from '../layout/flex';
import { TableCell, TableRow } from './TableCell';

const WIDTHS = { number: 26, distance: 62, time: 48, pace: 42, heartRate: 32 };

/** Short laps are run on tracks, which are in metres everywhere. */
const MAX_IN_METRES = 995;

/** Less is a standstill. */
const MIN_PACE_M = 20;

function cellsOf({ distanceM, durationSec, medianHr }: Lap, units: Units) {
  const hasPace = distanceM !== null && distanceM >= MIN_PACE_M;
  return {
    distance:
      distanceM === null
        ? null
        : distanceM < MAX_IN_METRES
          ? `${formatNumber(distanceM)} m`
          : formatDistance(distanceM, units),
    time: formatClock(durationSec),
    pace: hasPace ? formatPace((durationSec * 1000) / distanceM, units) : null,
    heartRate: medianHr === null ? null : formatNumber(medianHr),
  };
}

/** Laps or reps. */
export function LapsTable({ laps, noun, units }: { laps: readonly Lap[]; noun: 'Lap' | 'Rep'; units: Units }) {
  const rows = laps.map((lap) => cellsOf(lap, units));
  const heads = { distance: 'Distance', time: 'Time', pace: 'Pace', heartRate: 'bpm' };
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
            row.pace && `${row.pace} per ${UNIT_NAMES[units].one}`,
            row.heartRate && `${row.heartRate} bpm`,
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
