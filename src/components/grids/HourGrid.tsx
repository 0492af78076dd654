import { clamp, range } from 'ramda';
import { memo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import type { BusiestHour } from '../../interfaces/habits';
import type { CalendarStyle } from '../../interfaces/ports';
import { formatHour, formatHourSpan, weekdayName } from '../../modules/format/dates';
import { everyWeekday } from '../../modules/format/habits';
import { formatRuns } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { AxisLabel } from '../charts/Axes';
import { Canvas, useWidth, type Spot } from '../charts/Canvas';
import { Legend } from '../charts/Legend';
import { Readout } from '../charts/Readout';
import { Column } from '../layout/flex';
import { CellFrame, Cells } from './Cells';

const LEFT = 32;
const ROW_HEIGHT = 20;
const TOP = 2;
const HEIGHT = TOP + 7 * ROW_HEIGHT + 20;

interface Props {
  /** Runs by weekday, from Monday, and by hour. */
  grid: readonly (readonly number[])[];
  busiest: BusiestHour;
  style: CalendarStyle;
}

const placeOf = (cell: number, width: number): Spot => ({
  x: LEFT + ((cell % 24) * (width - LEFT)) / 24,
  y: TOP + Math.floor(cell / 24) * ROW_HEIGHT,
});

/** Cells are counted along the rows, which start on the phone's first weekday. */
const countAt = ({ grid, style }: Props, cell: number) =>
  grid[(Math.floor(cell / 24) + style.firstWeekday + 6) % 7][cell % 24];

const Grid = memo(function Grid(props: Props & { width: number }) {
  const { colors } = useTheme();
  const { busiest, style, width } = props;
  const cells = range(0, 7 * 24).map((cell) => {
    const count = countAt(props, cell);
    return {
      ...placeOf(cell, width),
      look: count > 0 ? colors.distanceShades[Math.ceil((4 * count) / busiest.runs) - 1] : colors.fill,
    };
  });
  return (
    <>
      <Cells cells={cells} cellWidth={(width - LEFT) / 24} cellHeight={ROW_HEIGHT} width={width} height={HEIGHT} />
      {range(0, 7).map((row) => (
        <AxisLabel key={row} style={{ left: 0, top: TOP + row * ROW_HEIGHT + 2 }}>
          {weekdayName(style.firstWeekday + row, 'short')}
        </AxisLabel>
      ))}
      {[0, 6, 12, 18].map((hour) => (
        <AxisLabel key={hour} style={{ left: placeOf(hour, width).x, top: TOP + 7 * ROW_HEIGHT + 3 }}>
          {formatHour(hour, style.uses24Hours)}
        </AxisLabel>
      ))}
    </>
  );
});

export function HourGrid(props: Props) {
  const { busiest, style } = props;
  const { colors } = useTheme();
  const box = useWidth();
  const [chosen, setChosen] = useState<number | null>(null);
  const busiestCell = ((busiest.weekday + 8 - style.firstWeekday) % 7) * 24 + busiest.hour;
  const cell = chosen ?? busiestCell;
  const nameOf = (at: number) =>
    `${everyWeekday(style.firstWeekday + Math.floor(at / 24))}, ${formatHourSpan(at % 24, style.uses24Hours)}`;
  const runsAt = (at: number) => formatRuns(countAt(props, at));
  // VoiceOver steps through the hours that have a run.
  const stops = range(0, 7 * 24).filter((at) => at === cell || countAt(props, at) > 0);
  const cellWidth = (box.width - LEFT) / 24;
  const cellAt = ({ x, y }: Spot) =>
    clamp(0, 6, Math.floor((y - TOP) / ROW_HEIGHT)) * 24 + clamp(0, 23, Math.floor((x - LEFT) / cellWidth));
  return (
    <Column $gap="sm">
      <Canvas
        summary={t('Runs by weekday and hour. The busiest is {when}, with {runs}.', {
          when: nameOf(busiestCell),
          runs: runsAt(busiestCell),
        })}
        box={box}
        height={HEIGHT}
        onPoint={(spot) => setChosen(cellAt(spot))}
        steps={{
          index: stops.indexOf(cell),
          count: stops.length,
          text: `${nameOf(cell)}, ${runsAt(cell)}`,
          onStep: (stop) => setChosen(stops[stop]),
        }}
      >
        <Grid {...props} width={box.width} />
        <CellFrame {...placeOf(cell, box.width)} cellWidth={cellWidth} cellHeight={ROW_HEIGHT} />
      </Canvas>
      <Legend items={[{ label: t('Fewer to more runs'), sign: colors.distanceShades }]} />
      <Readout title={nameOf(cell)} note="" value={runsAt(cell)} />
    </Column>
  );
}
