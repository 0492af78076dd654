import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import type { CurveBasis } from '../../interfaces/curve';
import type { Split } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import {
  formatClock,
  formatPace,
  lengthMeasure,
  measureText,
  MISSING,
  spokenPace,
} from '../../modules/format/measures';
import { formatNumber } from '../../modules/format/numbers';
import { ESTIMATE_SIGN } from '../../modules/format/runDetail';
import { inUnits, secPerUnit } from '../../modules/format/units';
import { t } from '../../modules/format/words';
import { Column, Fill } from '../layout/flex';
import { Text } from '../text/Text';
import { TableCell, TableRow } from './TableCell';

const WIDTHS = { name: 34, pace: 48, climb: 44, levelPace: 42, heartRate: 30 };

/** Beside the hills' columns, a narrower phone has no room for a word inside a bar. */
const LEAST_WIDTH_FOR_MARK = 375;

/** A shorter rest is the way to the stop button, and gets no row. */
const MIN_ROW_M = 20;

/** The slowest split's bar has this share of the fastest's, unless it was slower still. */
const SLOWEST_BAR = 0.55;

/** A split that is 1 % slower has a bar that is at most this many percent shorter. */
const MOST_STRETCH = 8;

function nameOf(split: Split, index: number, units: Units): string {
  return split.isFull ? String(index + 1) : formatNumber(inUnits(split.distanceM, units), 2);
}

/** Longer is faster. Small differences are stretched, so that they can be seen. */
function barShare(paceSecPerKm: number, fastest: number, slowest: number): number {
  const stretch = Math.min(MOST_STRETCH, Math.max(1, (1 - SLOWEST_BAR) / (1 - fastest / slowest)));
  return Math.max(0.03, 1 - stretch * (1 - fastest / paceSecPerKm));
}

/** Null unless one of two or more full splits is the fastest as shown. An estimate is never marked above measured ones. */
function fastestOf(splits: readonly Split[], units: Units): Split | null {
  const shownSec = ({ paceSecPerKm }: Split) => Math.round(secPerUnit(paceSecPerKm ?? Infinity, units));
  const [first, ...others] = splits
    .filter(({ isFull }) => isFull)
    .sort((a, b) => shownSec(a) - shownSec(b) || Number(a.isEstimate) - Number(b.isEstimate));
  if (first?.isEstimate && others.some(({ isEstimate }) => !isEstimate)) return null;
  return others.some((other) => shownSec(other) > shownSec(first)) ? first : null;
}

export function SplitsTable({
  splits: all,
  basis,
  units,
}: {
  splits: readonly Split[];
  basis: CurveBasis;
  units: Units;
}) {
  const splits = all.filter(({ distanceM }) => distanceM >= MIN_ROW_M);
  const marked = fastestOf(splits, units);
  const { width, fontScale } = useWindowDimensions();
  const hasHills = splits.some((split) => split.climbM !== null);
  const hasRoomForMark = !hasHills || width / fontScale >= LEAST_WIDTH_FOR_MARK;
  const paces = splits.map((split) => split.paceSecPerKm).filter((pace) => pace !== null);
  const [fastest, slowest] = [Math.min(...paces), Math.max(...paces)];
  const hasHeartRate = splits.some((split) => split.medianHr !== null);

  const cell = (column: keyof typeof WIDTHS, text: string, isHead = false) => (
    <TableCell
      width={WIDTHS[column]}
      isHead={isHead}
      isQuiet={column === 'name'}
      align={column === 'name' || column === 'pace' ? undefined : 'right'}
    >
      {text}
    </TableCell>
  );
  return (
    <Column $gap="sm">
      <TableRow>
        {cell('name', units, true)}
        {cell('pace', t('Pace'), true)}
        <Fill />
        {hasHills && cell('climb', t('Climb'), true)}
        {hasHills && cell('levelPace', t('On the flat'), true)}
        {hasHeartRate && cell('heartRate', hasHills ? t('bpm') : t('Median bpm'), true)}
      </TableRow>
      {splits.map((split, index) => {
        const name = nameOf(split, index, units);
        const pace = split.paceSecPerKm === null ? null : formatPace(split.paceSecPerKm, units);
        const time = t('in {time}', { time: formatClock(split.durationSec) });
        // Where all are estimates, a note beneath says so once.
        const isSigned = split.isEstimate && basis === 'samples';
        const bpm = split.medianHr === null ? null : formatNumber(split.medianHr);
        const climb = split.climbM === null ? null : measureText(lengthMeasure(split.climbM, units, 0));
        const levelPace = split.levelPaceSecPerKm === null ? null : formatPace(split.levelPaceSecPerKm, units);
        const spoken = [
          split.isFull
            ? t('{units, select, km {kilometre} other {mile}} {number}', { units, number: name })
            : t('last {length} {units, select, km {kilometres} other {miles}}', { units, length: name }),
          pace ? spokenPace(pace, units) : time,
          isSigned && t('estimated'),
          climb && t('{climb} of climb', { climb }),
          levelPace && t('{pace} grade-adjusted', { pace: levelPace }),
          bpm && t('{bpm} bpm', { bpm }),
          split === marked && t('fastest'),
        ];
        return (
          <TableRow key={index} spoken={spoken}>
            {cell('name', name)}
            {cell('pace', `${isSigned ? ESTIMATE_SIGN : ''}${pace ?? time}`)}
            <Fill>
              {split.paceSecPerKm !== null && (
                <PaceBar
                  $isFastest={split === marked}
                  style={{ width: `${barShare(split.paceSecPerKm, fastest, slowest) * 100}%` }}
                >
                  {split === marked && hasRoomForMark && (
                    <Text variant="axis" tone="card" maxFontSizeMultiplier={1} style={{ fontWeight: '600' }}>
                      {t('Fastest split')}
                    </Text>
                  )}
                </PaceBar>
              )}
            </Fill>
            {hasHills && cell('climb', climb ?? MISSING)}
            {hasHills && cell('levelPace', levelPace ?? MISSING)}
            {hasHeartRate && cell('heartRate', bpm ?? MISSING)}
          </TableRow>
        );
      })}
    </Column>
  );
}

const PaceBar = styled.View<{ $isFastest: boolean }>`
  justify-content: center;
  height: ${({ theme }) => theme.space.lg}px;
  padding-left: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.sm}px;
  background-color: ${({ theme }) => theme.colors.pace};
  opacity: ${({ $isFastest }) => ($isFastest ? 1 : 0.38)};
`;
