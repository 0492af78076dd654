import { findLast, range } from 'ramda';
import { Fragment, memo, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Profile } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import {
  bpmMeasure,
  formatClock,
  formatDistance,
  lengthMeasure,
  measureText,
  paceMeasure,
} from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { Column } from '../layout/flex';
import { FigureGrid, type LabelledFigure } from '../text/Figure';
import { Axes } from './Axes';
import { MARGIN } from './axis';
import { Canvas, useWidth } from './Canvas';
import { Cursor, Marker } from './markers';
import { offScalePath, rectanglePath, ROUND_LINE, tenths } from './paths';
import { profileScale, type ProfilePlot, type ProfileScale } from './profileScale';

/** The line breaks where a value is missing. One that is off the scale is an arrowhead on the edge. */
function pathsOf({ values, y, isOff }: ProfilePlot, xOf: ProfileScale['xOf']) {
  const isDrawn = (value: number | null = null) => value !== null && !isOff(value);
  let [line, offScale] = ['', ''];
  values.forEach((value, index) => {
    if (value === null) return;
    const spot = { x: xOf(index), y: y(value) };
    const place = `${tenths(spot.x)} ${tenths(spot.y)}`;
    if (isOff(value)) offScale += offScalePath(spot, true);
    // A lone value is a dot.
    else line += isDrawn(values[index - 1]) ? `L${place}` : `M${place}h.01`;
  });
  return { line, offScale };
}

export const ProfilePlots = memo(function ProfilePlots({ scale }: { scale: ProfileScale }) {
  const { colors } = useTheme();
  const { width, height, across, plots, reps, xOf } = scale;
  const shades = reps.map(([left, right]) =>
    rectanglePath({ x: left, y: MARGIN.top }, right - left, height - MARGIN.top - MARGIN.bottom),
  );
  return (
    <Axes width={width} height={height} across={across} up={plots.flatMap(({ ticks }) => ticks)}>
      <Path d={shades.join('')} fill={colors.pace} fillOpacity={0.13} />
      {plots.map((plot) => {
        const { line, offScale } = pathsOf(plot, xOf);
        return (
          <Fragment key={plot.tone}>
            <Path d={line} stroke={colors[plot.tone]} strokeWidth={2} {...ROUND_LINE} />
            <Path d={offScale} stroke={colors.muted} strokeWidth={1} {...ROUND_LINE} />
          </Fragment>
        );
      })}
    </Axes>
  );
});

/** What is under the finger. The first figure says where that is. */
function figuresAt({ axis, steps, paces }: Profile, index: number, units: Units): LabelledFigure[] {
  const step = steps[index];
  const middle = (index + 0.5) / (index + 1);
  const where =
    axis === 'time' ? formatClock((step.endMs * middle) / 1000) : formatDistance((step.endM ?? 0) * middle, units);
  const figures: LabelledFigure[] = [];
  if (paces) figures.push({ label: t('Pace'), measure: paceMeasure(step.paceSecPerKm, units), tone: 'pace' });
  if (steps.some(({ bpm }) => bpm !== null))
    figures.push({ label: t('Heart rate'), measure: bpmMeasure(step.bpm), tone: 'heartRate' });
  if (step.altitudeM !== null)
    figures.push({ label: t('Height'), measure: lengthMeasure(step.altitudeM, units, 0), tone: 'altitude' });
  return figures.map((figure, place) =>
    place === 0 ? { ...figure, label: t('{figure} at {where}', { figure: figure.label, where }) } : figure,
  );
}

function summaryOf({ steps, paces }: Profile, units: Units): string {
  const bpms = steps.flatMap(({ bpm }) => bpm ?? []);
  if (!paces)
    return t('Heart rate along the run, from {low, number} to {high, number} bpm.', {
      low: Math.min(...bpms),
      high: Math.max(...bpms),
    });
  const slowestSecPerKm = Math.max(...steps.map((step) => step.paceSecPerKm ?? 0));
  const [fastest, slowest] = [paces.fastestSecPerKm, slowestSecPerKm].map((pace) =>
    measureText(paceMeasure(pace, units)),
  );
  return t('Pace along the run, from {fastest} to {slowest}.', { fastest, slowest });
}

interface Props {
  profile: Profile;
  /** The moment under the finger, on the moving clock. */
  atMs: number | null;
  onPoint: (movingMs: number) => void;
  units: Units;
}

/** Pace, heart rate and height, under one finger. */
export function ProfileChart({ profile, atMs, onPoint, units }: Props) {
  const box = useWidth();
  const scale = useMemo(() => profileScale(profile, units, box.width), [profile, units, box.width]);
  const { steps } = profile;
  const chosen = atMs === null ? null : steps.filter(({ endMs }) => endMs < atMs).length;
  const setChosen = (step: number) => onPoint(((steps[step - 1]?.endMs ?? 0) + steps[step].endMs) / 2);
  // At first the middle, or the last step before it that has every value.
  const isWhole = (at: number) => scale.plots.every(({ values }) => values[at] !== null);
  const index = Math.min(
    chosen ?? findLast(isWhole, range(0, (steps.length >> 1) + 1)) ?? steps.length >> 1,
    steps.length - 1,
  );
  const figures = figuresAt(profile, index, units);
  return (
    <Column $gap="sm">
      <FigureGrid figures={figures} />
      <Canvas
        summary={summaryOf(profile, units)}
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
        <ProfilePlots scale={scale} />
        {scale.plots.map(({ values, tone, y }) => {
          const value = values[index];
          return value !== null && <Marker key={tone} x={scale.xOf(index)} y={y(value)} tone={tone} />;
        })}
      </Canvas>
    </Column>
  );
}
