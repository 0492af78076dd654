import { clamp } from 'ramda';
import { memo, useMemo, useState } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Profile } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import { formatDistance, measure, measureText, paceMeasure } from '../../modules/format/measures';
import { inUnits, METRES_PER_UNIT } from '../../modules/format/units';
import { Column } from '../layout/flex';
import { FigureGrid, type LabelledFigure } from '../text/Figure';
import { Axes, mostLabelsIn, type Tick } from './Axes';
import { axisTicks, MARGIN } from './axis';
import { Canvas, useWidth } from './Canvas';
import { Cursor, Marker } from './markers';
import { ROUND_LINE, tenths } from './paths';
import { valueScale } from './valueScale';

const PLOT_HEIGHT = 90;
const PLOT_GAP = 26;

function profileScale({ steps, fastestSecPerKm, slowestSecPerKm }: Profile, units: Units, width: number) {
  const totalM = steps[steps.length - 1].endM;
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const x = (distanceM: number) => MARGIN.left + (distanceM / totalM) * plotWidth;
  const bpms = steps.map(({ bpm }) => bpm).filter((bpm) => bpm !== null);
  const band = (index: number) => {
    const top = MARGIN.top + index * (PLOT_HEIGHT + PLOT_GAP);
    return { units, top, bottom: top + PLOT_HEIGHT, mostSections: 3 };
  };
  const plots = [
    {
      field: 'paceSecPerKm',
      tone: 'pace',
      ...valueScale(fastestSecPerKm, slowestSecPerKm, { metric: 'pace', ...band(0) }),
    } as const,
    ...(bpms.length > 0
      ? [
          {
            field: 'bpm',
            tone: 'heartRate',
            ...valueScale(Math.min(...bpms), Math.max(...bpms), { metric: 'heartRate', ...band(1) }),
          } as const,
        ]
      : []),
  ];
  const marks = axisTicks(0, inUnits(totalM, units), undefined, mostLabelsIn(width)).filter(
    (mark) => mark <= inUnits(totalM, units),
  );
  return {
    width,
    plots,
    height: band(plots.length - 1).bottom + MARGIN.bottom,
    across: marks.map((mark): Tick => ({
      at: x(mark * METRES_PER_UNIT[units]),
      label: `${Number(mark.toFixed(2))} ${units}`,
    })),
    xOf: (index: number) => x(steps[index].endM - steps[0].endM / 2),
    indexAt: (left: number) =>
      clamp(0, steps.length - 1, Math.floor(((left - MARGIN.left) / plotWidth) * steps.length)),
  };
}

const Plot = memo(function Plot({ profile, scale }: { profile: Profile; scale: ReturnType<typeof profileScale> }) {
  const { colors } = useTheme();
  const { width, height, across, plots, xOf } = scale;
  return (
    <Axes width={width} height={height} across={across} up={plots.flatMap(({ ticks }) => ticks)}>
      {plots.map(({ field, tone, y }) => {
        // The line breaks where a value is missing.
        const path = profile.steps.map((step, index) => {
          const value = step[field];
          const joins = index > 0 && profile.steps[index - 1][field] !== null;
          return value === null ? '' : `${joins ? 'L' : 'M'}${tenths(xOf(index))} ${tenths(y(value))}`;
        });
        return <Path key={field} d={path.join('')} stroke={colors[tone]} strokeWidth={2} {...ROUND_LINE} />;
      })}
    </Axes>
  );
});

/** Pace above and heart rate below, under one finger. */
export function ProfileChart({ profile, units }: { profile: Profile; units: Units }) {
  const box = useWidth();
  const scale = useMemo(() => profileScale(profile, units, box.width), [profile, units, box.width]);
  const { steps } = profile;
  const [chosen, setChosen] = useState(steps.length >> 1);
  const index = Math.min(chosen, steps.length - 1);
  const step = steps[index];
  const where = `at ${formatDistance(step.endM - steps[0].endM / 2, units)}`;
  const hasHeartRate = scale.plots.length > 1;
  const figures: LabelledFigure[] = [
    { label: `Pace ${where}`, measure: paceMeasure(step.paceSecPerKm, units), tone: 'pace' },
    ...(hasHeartRate ? [{ label: 'Heart rate', measure: measure(step.bpm, 'bpm'), tone: 'heartRate' } as const] : []),
  ];
  const [fastest, slowest] = [profile.fastestSecPerKm, profile.slowestSecPerKm].map((pace) =>
    measureText(paceMeasure(pace, units)),
  );
  return (
    <Column $gap="sm">
      <FigureGrid figures={figures} />
      <Canvas
        summary={`Pace${hasHeartRate ? ' and heart rate' : ''} along the run. Pace ranges from ${fastest} to ${slowest}.`}
        box={box}
        height={scale.height}
        onPoint={({ x }) => setChosen(scale.indexAt(x))}
        steps={{
          index,
          count: steps.length,
          text: figures.map(({ label, measure }) => `${label}: ${measureText(measure)}`).join('. '),
          onStep: setChosen,
        }}
      >
        <Cursor x={scale.xOf(index)} height={scale.height} />
        <Plot profile={profile} scale={scale} />
        {scale.plots.map(({ field, tone, y }) => {
          const value = step[field];
          return value !== null && <Marker key={field} x={scale.xOf(index)} y={y(value)} tone={tone} />;
        })}
      </Canvas>
    </Column>
  );
}
