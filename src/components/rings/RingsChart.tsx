import { range } from 'ramda';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Rings, RingTick } from '../../interfaces/review';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatDay, formatMonthName } from '../../modules/format/dates';
import { formatDistance, type Measure } from '../../modules/format/measures';
import { ringsKey, ringsSummary } from '../../modules/format/review';
import { CentredLabel } from '../charts/Axes';
import { Canvas, useWidth } from '../charts/Canvas';
import { Marker } from '../charts/markers';
import { Readout } from '../charts/Readout';
import { Column } from '../layout/flex';
import { Caption } from '../text/messages';
import { Digits } from '../text/Text';
import { layRings, type RingLayout } from './ringLayout';
import { RingsPlot } from './RingsPlot';

const NAME_GAP = 26;
const NAME_HEIGHT = 13;

/** One ring names its months, and several name their years. */
function Names({ years, layout }: { years: readonly number[]; layout: RingLayout }) {
  const { size, ringWidth, innerOf, spotAt } = layout;
  if (years.length === 1)
    return range(0, 12).map((month) => {
      const { x, y } = spotAt(0, (month + 0.5) / 12, -13);
      return (
        <CentredLabel key={month} x={x} top={y - 7} maxFontSizeMultiplier={1}>
          {formatMonthName(`2024-${String(month + 1).padStart(2, '0')}`, 'narrow')}
        </CentredLabel>
      );
    });
  const every = Math.ceil(NAME_HEIGHT / ringWidth);
  return years.map(
    (year, ring) =>
      (years.length - 1 - ring) % every === 0 && (
        <CentredLabel
          key={year}
          x={size / 2}
          top={size / 2 - innerOf(ring) - Math.min(ringWidth / 2, 9) - 7}
          maxFontSizeMultiplier={1}
        >
          {`’${String(year).slice(2)}`}
        </CentredLabel>
      ),
  );
}

interface Props {
  rings: Rings;
  /** In the middle. */
  figure: Measure | null;
  units: Units;
  mostSize?: number;
  /** Without it, a finger chooses nothing. */
  onOpen?: (run: Run) => void;
}

/** A ring for each year and a tick for each run. */
export function RingsChart({ rings, figure, units, mostSize = 400, onOpen }: Props) {
  const box = useWidth();
  const size = Math.min(mostSize, box.width || mostSize);
  const layout = useMemo(() => layRings(rings, size, rings.years.length > 1 ? NAME_GAP : 0), [rings, size]);
  const [picked, setChosen] = useState<RingTick | null>(null);
  // The rings may have become another year's.
  const chosen = picked?.run ? rings.ticks.find(({ run }) => run?.id === picked.run?.id) : undefined;
  const left = (box.width - size) / 2;
  const run = chosen?.run;
  return (
    <Column $gap="sm">
      <Canvas
        summary={ringsSummary(rings)}
        box={box}
        height={size}
        onPoint={onOpen && (({ x, y }) => setChosen(layout.nearest({ x: x - left, y })))}
      >
        <View style={{ marginLeft: left, width: size, height: size }}>
          <RingsPlot layout={layout} rings={rings.years.length} />
          <Names years={rings.years} layout={layout} />
          {figure && (
            <View style={{ position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' }}>
              <Digits
                variant="hero"
                maxFontSizeMultiplier={1}
                style={{ fontSize: Math.min(52, layout.hole * 0.46), letterSpacing: -0.5 }}
              >
                {figure[0].value}
              </Digits>
              <Caption maxFontSizeMultiplier={1}>{figure[0].unit}</Caption>
            </View>
          )}
          {run && <Marker {...layout.tipOf(chosen)} tone="text" />}
        </View>
      </Canvas>
      {run ? (
        <Readout
          title={formatDay(run.day)}
          note=""
          value={formatDistance(run.distanceM, units)}
          onPress={() => onOpen?.(run)}
        />
      ) : (
        <Caption align="center">{ringsKey(rings)}</Caption>
      )}
    </Column>
  );
}
