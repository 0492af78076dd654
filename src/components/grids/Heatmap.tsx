import { memo, useMemo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import type { CalendarDay, CalendarYear } from '../../interfaces/habits';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatDay, formatMonthName, weekdayName } from '../../modules/format/dates';
import { formatDistance, formatRuns } from '../../modules/format/measures';
import { inUnits } from '../../modules/format/units';
import { t } from '../../modules/format/words';
import { AxisLabel } from '../charts/Axes';
import { Canvas, useWidth } from '../charts/Canvas';
import { Legend } from '../charts/Legend';
import { Readout } from '../charts/Readout';
import { Column } from '../layout/flex';
import { CellFrame, Cells, cellSign, HATCHED, HOLLOW } from './Cells';
import { DAY_HEIGHT, HEATMAP_HEIGHT, heatmapLayout } from './heatmapLayout';

const stateNames = () => ({ rest: t('Rest'), locked: t('Locked'), toCome: t('To come') });

interface Props {
  calendar: CalendarYear;
  /** 0 is Sunday. */
  firstWeekday: number;
  longDayM: number;
  units: Units;
  onOpen: (day: CalendarDay) => void;
}

/** Each shade spans this many whole kilometres or miles. The darkest has no end, so an ultra washes out nothing. */
const shadeSpan = (longDayM: number, units: Units) => Math.max(1, Math.round(inUnits(longDayM, units) / 4));

const Grid = memo(function Grid({
  calendar,
  firstWeekday,
  longDayM,
  units,
  layout,
}: Omit<Props, 'onOpen'> & { layout: ReturnType<typeof heatmapLayout> }) {
  const { colors } = useTheme();
  const span = shadeSpan(longDayM, units);
  const looks = { rest: colors.fill, locked: HATCHED, toCome: HOLLOW };
  const lookOf = ({ state, distanceM }: CalendarDay) =>
    state === 'run' ? colors.distanceShades[Math.min(3, Math.floor(inUnits(distanceM, units) / span))] : looks[state];
  const cells = calendar.days.map((day, index) => ({ ...layout.place(index), look: lookOf(day) }));
  const topOf = (y: number) => layout.blockTops.filter((top) => top <= y).at(-1) ?? 0;
  return (
    <>
      <Cells
        cells={cells}
        cellWidth={layout.dayWidth}
        cellHeight={DAY_HEIGHT}
        width={layout.width}
        height={HEATMAP_HEIGHT}
      />
      {calendar.days.map(
        ({ day }, index) =>
          // Above the month's second week, which always lies in the same block as most of the month.
          day.endsWith('-08') && (
            <AxisLabel
              key={day}
              style={{ left: Math.min(cells[index].x, layout.width - 24), top: topOf(cells[index].y) - 16 }}
            >
              {formatMonthName(day)}
            </AxisLabel>
          ),
      )}
      {layout.blockTops.flatMap((top) =>
        [0, 2, 4, 6].map((row) => (
          <AxisLabel key={top + row} style={{ left: 0, top: top + row * DAY_HEIGHT - 1 }}>
            {weekdayName(firstWeekday + row, 'narrow')}
          </AxisLabel>
        )),
      )}
    </>
  );
});

/** A year of days, shaded by distance. */
export function Heatmap({ calendar, firstWeekday, longDayM, units, onOpen }: Props) {
  const { colors } = useTheme();
  const box = useWidth();
  const layout = useMemo(() => heatmapLayout(calendar, box.width), [calendar, box.width]);
  const { days } = calendar;
  const states = days.map(({ state }) => state);
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const setChosen = (next: number) => setChosenDay(days[next].day);
  const found = days.findIndex(({ day }) => day === chosenDay);
  const index = found < 0 ? Math.max(0, states.lastIndexOf('run')) : found;
  const day = days[index];
  const value = day.state === 'run' ? formatDistance(day.distanceM, units) : stateNames()[day.state];
  const span = shadeSpan(longDayM, units);
  const shadeNames = [`<${span}`, `${span}–${2 * span}`, `${2 * span}–${3 * span}`, `${3 * span}+ ${units}`];
  const runDays = states.filter((state) => state === 'run').length;
  return (
    <Column $gap="sm">
      <Canvas
        summary={t('Calendar of {year}, with runs on {days, plural, one {# day} other {# days}}.', {
          year: calendar.year,
          days: runDays,
        })}
        box={box}
        height={HEATMAP_HEIGHT}
        onPoint={(spot) => setChosen(layout.indexAt(spot))}
        steps={{ index, count: days.length, text: `${formatDay(day.day)}, ${value}`, onStep: setChosen }}
      >
        <Grid calendar={calendar} longDayM={longDayM} firstWeekday={firstWeekday} units={units} layout={layout} />
        <CellFrame {...layout.place(index)} cellWidth={layout.dayWidth} cellHeight={DAY_HEIGHT} />
      </Canvas>
      <Legend
        items={[
          ...shadeNames.map((label, shade) => runDays > 0 && { label, sign: [colors.distanceShades[shade]] }),
          { label: stateNames().rest, sign: [colors.fill] },
          states.includes('locked') && { label: stateNames().locked, sign: cellSign(HATCHED) },
          states.includes('toCome') && { label: stateNames().toCome, sign: cellSign(HOLLOW) },
        ]}
      />
      <Readout
        title={formatDay(day.day)}
        note={day.state === 'run' ? formatRuns(day.runs.length) : ''}
        value={value}
        onPress={day.state === 'run' || day.state === 'locked' ? () => onOpen(day) : undefined}
      />
    </Column>
  );
}
