import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import type { CurveBasis } from '../../interfaces/curve';
import type { Split } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import { formatClock, formatNumber, formatPace, MISSING } from '../../modules/format/measures';
import { ESTIMATE_SIGN } from '../../modules/format/runDetail';
import { inUnits, secPerUnit, UNIT_NAMES } from '../../modules/format/units';
import { Column, Fill, Row } from '../layout/flex';
import { Digits, Text } from '../text/Text';

const MAX_TEXT_SCALE = 1.4;
const WIDTHS = { name: 44, pace: 54, heartRate: 38 };

/** A shorter rest is the way to the stop button, and gets no row. */
const MIN_ROW_M = 20;

/** The slowest split's bar has this share of the fastest's, unless it was slower still. */
const SLOWEST_BAR = 0.55;

function nameOf(split: Split, index: number, units: Units): string {
  return split.isFull ? String(index + 1) : formatNumber(inUnits(split.distanceM, units), 2);
}

/** Longer is faster. Small differences are stretched, so that they can be seen. */
function barShare(paceSecPerKm: number, fastest: number, slowest: number): number {
  const stretch = Math.min(3, Math.max(1, (1 - SLOWEST_BAR) / (1 - fastest / slowest)));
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
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const paces = splits.map((split) => split.paceSecPerKm).filter((pace) => pace !== null);
  const [fastest, slowest] = [Math.min(...paces), Math.max(...paces)];
  const hasHeartRate = splits.some((split) => split.medianHr !== null);

  const cell = (column: keyof typeof WIDTHS, text: string, isHead = false) => (
    <Digits
      variant={isHead ? 'caption' : 'callout'}
      tone={isHead || column === 'name' ? 'secondary' : 'text'}
      align={column === 'heartRate' ? 'right' : undefined}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={{ minWidth: WIDTHS[column] * scale, flexShrink: 0 }}
    >
      {text}
    </Digits>
  );

  return (
    <Column $gap="sm">
      <Row $gap="xs" aria-hidden>
        {cell('name', units, true)}
        {cell('pace', 'Pace', true)}
        <Fill />
        {hasHeartRate && cell('heartRate', 'Median bpm', true)}
      </Row>
      {splits.map((split, index) => {
        const name = nameOf(split, index, units);
        const pace = split.paceSecPerKm === null ? null : formatPace(split.paceSecPerKm, units);
        const time = `in ${formatClock(split.durationSec)}`;
        // Where all are estimates, a note beneath says so once.
        const isSigned = split.isEstimate && basis === 'samples';
        const bpm = split.medianHr === null ? null : formatNumber(split.medianHr);
        const { one, many } = UNIT_NAMES[units];
        const spoken = [
          split.isFull ? `${one} ${name}` : `last ${name} ${many}`,
          pace ? `${pace} per ${one}` : time,
          isSigned && 'estimated',
          bpm && `${bpm} bpm`,
          split === marked && 'fastest',
        ];
        return (
          <Row key={index} $gap="xs" accessible role="group" aria-label={spoken.filter(Boolean).join(', ')}>
            {cell('name', name)}
            {cell('pace', `${isSigned ? ESTIMATE_SIGN : ''}${pace ?? time}`)}
            <Fill>
              {split.paceSecPerKm !== null && (
                <PaceBar
                  $isFastest={split === marked}
                  style={{ width: `${barShare(split.paceSecPerKm, fastest, slowest) * 100}%` }}
                >
                  {split === marked && (
                    <Text variant="axis" tone="card" maxFontSizeMultiplier={1} style={{ fontWeight: '600' }}>
                      Fastest
                    </Text>
                  )}
                </PaceBar>
              )}
            </Fill>
            {hasHeartRate && cell('heartRate', bpm ?? MISSING)}
          </Row>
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
  background-color: ${({ theme, $isFastest }) => ($isFastest ? theme.colors.pace : theme.colors.paceShades[0])};
`;
