import { clamp } from 'ramda';
import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { YearLine } from '../../interfaces/analysis';
import type { Units } from '../../interfaces/settings';
import { dayOfDateIndex, formatDateIndex, formatMonthName } from '../../modules/format/dates';
import { distanceMeasure, formatDistance, measure, measureText } from '../../modules/format/measures';
import { formatNumber } from '../../modules/format/numbers';
import { distanceByDate } from '../../modules/format/periods';
import { inUnits } from '../../modules/format/units';
import { t } from '../../modules/format/words';
import { Column } from '../layout/flex';
import { FigureGrid } from '../text/Figure';
import { Axes, type Tick } from './Axes';
import { axisTicks, MARGIN, WHOLE_STEPS } from './axis';
import { Canvas, useWidth } from './Canvas';
import { Cursor, Marker } from './markers';
import { linePath, ROUND_LINE } from './paths';

const HEIGHT = 190;
const LAST_DATE = 365;
const QUARTERS = [0, 91, 182, 274];

interface Props {
  years: readonly YearLine[];
  current: YearLine;
  compared: YearLine | null;
  units: Units;
  /** One of the 366. */
  date: number;
  onChoose: (date: number) => void;
}

function yearScale(years: readonly YearLine[], units: Units, width: number) {
  const ticks = axisTicks(0, Math.max(...years.map(({ distanceM }) => inUnits(distanceM, units))), WHOLE_STEPS);
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const heightOf = (length: number) =>
    MARGIN.top + (1 - length / ticks[ticks.length - 1]) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  return {
    width,
    up: ticks.map((tick): Tick => ({ at: heightOf(tick), label: formatNumber(tick) })),
    x: (date: number) => MARGIN.left + (date / LAST_DATE) * plotWidth,
    y: (distanceM: number) => heightOf(inUnits(distanceM, units)),
    dateAt: (x: number) => clamp(0, LAST_DATE, Math.round(((x - MARGIN.left) / plotWidth) * LAST_DATE)),
  };
}

const Plot = memo(function Plot({
  years,
  current,
  compared,
  scale,
}: Pick<Props, 'years' | 'current' | 'compared'> & { scale: ReturnType<typeof yearScale> }) {
  const { colors } = useTheme();
  // Every third date is a point or two apart.
  const pathOf = ({ cumulativeM, firstDate }: YearLine) =>
    linePath(
      cumulativeM.flatMap((distanceM, date) =>
        date >= firstDate && ((date - firstDate) % 3 === 0 || date === cumulativeM.length - 1)
          ? [{ x: scale.x(date), y: scale.y(distanceM) }]
          : [],
      ),
    );
  function line(lines: readonly YearLine[], stroke: string, strokeWidth: number) {
    const dashes = lines.some(({ partial }) => partial) ? '1 5' : undefined;
    // On iOS a path keeps its dashes when they are taken away, so a solid line is a new path.
    return (
      <Path
        key={`${stroke} ${dashes}`}
        d={lines.map(pathOf).join('')}
        {...{ stroke, strokeWidth }}
        strokeDasharray={dashes}
        {...ROUND_LINE}
      />
    );
  }
  const across = QUARTERS.map((date) => ({ at: scale.x(date), label: formatMonthName(dayOfDateIndex(date)) }));
  return (
    <Axes width={scale.width} height={HEIGHT} across={across} up={scale.up}>
      {line(
        years.filter((year) => year !== current && year !== compared),
        colors.muted,
        1,
      )}
      {compared && line([compared], colors.text, 2)}
      {line([current], colors.distance, 3)}
    </Axes>
  );
});

/** Distance through the year, a line for each. */
export function YearChart({ years, current, compared, units, date, onChoose }: Props) {
  const box = useWidth();
  const scale = useMemo(() => yearScale(years, units, box.width), [years, units, box.width]);
  const shown = [current, ...(compared ? [compared] : [])].map((line) => ({
    line,
    tone: line === current ? ('distance' as const) : ('text' as const),
    distanceM: distanceByDate(line, date),
  }));
  const nameOf = ({ year, partial }: YearLine) => (partial ? t('{period} (partial)', { period: year }) : String(year));
  const figures = shown.map(({ line, tone, distanceM }) => ({
    label: t('{year} by {date}', { year: nameOf(line), date: formatDateIndex(date) }),
    measure: distanceM === null ? measure(null) : distanceMeasure(distanceM, units, 0),
    tone,
  }));
  return (
    <Column $gap="sm">
      <Canvas
        summary={`${t('Distance through the year.')} ${years.map((line) => `${nameOf(line)}: ${formatDistance(line.distanceM, units, 0)}`).join('. ')}.`}
        box={box}
        height={HEIGHT}
        onPoint={({ x }) => onChoose(scale.dateAt(x))}
        steps={{
          // A week at a time, or it would take 365 swipes.
          index: Math.round(date / 7),
          count: 53,
          text: figures.map(({ label, measure }) => `${label}: ${measureText(measure)}`).join('. '),
          onStep: (week) => onChoose(week * 7),
        }}
      >
        <Cursor x={scale.x(date)} height={HEIGHT} />
        <Plot years={years} current={current} compared={compared} scale={scale} />
        {shown
          .map(
            ({ tone, distanceM }) =>
              distanceM !== null && <Marker key={tone} x={scale.x(date)} y={scale.y(distanceM)} tone={tone} />,
          )
          .reverse()}
      </Canvas>
      <FigureGrid figures={figures} />
    </Column>
  );
}
