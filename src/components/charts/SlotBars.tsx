import { clamp } from 'ramda';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { PeriodUnit, Slot } from '../../interfaces/analysis';
import type { Day } from '../../interfaces/run';
import { formatMonthName, formatNarrowWeekday } from '../../modules/format/dates';
import { CentredLabel } from './Axes';
import { Canvas, useWidth, type Steps } from './Canvas';
import { barPath } from './paths';

const HEIGHT = 48;
const STUB = 3;

function labelOf({ from }: Slot, index: number, unit: PeriodUnit): string | null {
  if (unit === 'week') return formatNarrowWeekday(from);
  if (unit === 'year') return formatMonthName(from, 'narrow');
  return index % 7 === 0 ? String(index + 1) : null;
}

interface Props {
  summary: string;
  slots: readonly Slot[];
  unit: PeriodUnit;
  today: Day;
  steps: Steps;
}

/** A period's days or months, with those of the one before behind them in grey. */
export function SlotBars({ summary, slots, unit, today, steps }: Props) {
  const { colors } = useTheme();
  const box = useWidth();
  const slot = box.width / slots.length;
  const highestM = Math.max(1, ...slots.flatMap(({ distanceM, behindM }) => [distanceM, behindM]));
  function bar(distanceM: number, index: number, share: number) {
    const height = Math.max(STUB, (distanceM / highestM) * HEIGHT);
    return barPath({ x: slot * (index + 0.5 - share / 2), y: HEIGHT - height }, slot * share, height, 3);
  }
  return (
    <Canvas
      summary={summary}
      box={box}
      height={HEIGHT + 18}
      onPoint={({ x }) => steps.onStep(clamp(0, slots.length - 1, Math.floor(x / slot)))}
      steps={steps}
    >
      <Svg width={box.width} height={HEIGHT}>
        <Path d={slots.map(({ behindM }, index) => bar(behindM, index, 0.84)).join('')} fill={colors.separator} />
        <Path
          d={slots.map(({ distanceM }, index) => (distanceM > 0 ? bar(distanceM, index, 0.6) : '')).join('')}
          fill={colors.distance}
        />
      </Svg>
      {slots.map((each, index) => {
        const label = labelOf(each, index, unit);
        const isNow = each.from <= today && today <= each.to;
        return (
          label && (
            <CentredLabel
              key={each.from}
              x={slot * (index + 0.5)}
              top={HEIGHT + 3}
              tone={isNow ? 'text' : 'secondary'}
              maxFontSizeMultiplier={1}
            >
              {label}
            </CentredLabel>
          )
        );
      })}
    </Canvas>
  );
}
