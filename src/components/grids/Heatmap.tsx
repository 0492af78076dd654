import { scan } from 'ramda';
import { memo, useMemo, useState } from 'react';
import { useTheme } from 'styled-components/native';
import type { CalendarDay, CalendarYear } from '../../interfaces/habits';
import type { Day } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatDay, formatMonthName, weekdayName } from '../../modules/format/dates';
import { formatDistance, formatRuns } from '../../modules/format/measures';
import { inUnits } from '../../modules/format/units';
import { dotted, t } from '../../modules/format/words';
import { AxisLabel } from '../charts/Axes';
import { Canvas, useWidth } from '../charts/Canvas';
import { Legend } from '../charts/Legend';
import { Readout } from '../charts/Readout';
import { Column } from '../layout/flex';
import { CellFrame, Cells, cellSign, HATCHED, HOLLOW } from './Cells';
import { DAY_HEIGHT, heatmapLayout } from './heatmapLayout';

const stateNames = () => ({
  rest: t('Rest'),
  locked: t('Locked'),
  toCome: t('To come'),
  beforeFirst: t('Before your first run'),
});

interface Props {
  calendar: CalendarYear;
  /** 0 is Sunday. */
  firstWeekday: number;
  usualDayM: number;
  units: Units;
  onOpen: (day: CalendarDay) => void;
}

/** Where a usual day, a long one and a very long one begin, as shares of the runner's typical day. */
const SHADE_STARTS = [0.75, 1.25, 1.75];

/** In whole kilometres or miles. */
const shadeStarts = (usualDayM: number, units: Units) =>
  scan((before, share) => Math.max(before + 1, Math.round(inUnits(usualDayM, units) * share)), 0, SHADE_STARTS).slice(
    1,
  );

const shadeOf = (distanceM: number, starts: readonly number[], units: Units) =>
  starts.filter((start) => inUnits(distanceM, units) >= start).length;

const Grid = memo(function Grid({
  calendar,
  firstWeekday,
  usualDayM,
  units,
  layout,
}: Omit<Props, 'onOpen'> & { layout: ReturnType<typeof heatmapLayout> }) {
  const { colors } = useTheme();
  const starts = shadeStarts(usualDayM, units);
  const looks = { rest: colors.fill, locked: HATCHED, toCome: HOLLOW, beforeFirst: HOLLOW };
  const lookOf = ({ state, distanceM }: CalendarDay) =>
    state === 'run' ? colors.distanceShades[shadeOf(distanceM, starts, units)] : looks[state];
  const cells = calendar.days.map((day, index) => ({
    ...layout.place(index),
    look: lookOf(day),
    isHalf: day.isPartlyLocked,
  }));

  const topOf = (y: number) => layout.blockTops.filter((top) => top <= y).at(-1) ?? 0;
  return (
    <>
      <Cells
        cells={cells}
        cellWidth={layout.dayWidth}
        cellHeight={DAY_HEIGHT}
        width={layout.width}
        height={layout.height}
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
export function Heatmap({ calendar, firstWeekday, usualDayM, units, onOpen }: Props) {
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
  const starts = shadeStarts(usualDayM, units);
  const used = new Set(
    days.filter(({ state }) => state === 'run').map(({ distanceM }) => shadeOf(distanceM, starts, units)),
  );
  const shadeNames = [`<${starts[0]}`, `${starts[0]}–${starts[1]}`, `${starts[1]}–${starts[2]}`, `${starts[2]}+`];
  const runDays = states.filter((state) => state === 'run').length;
  return (
    <Column $gap="sm">
      <Canvas
        summary={t('Calendar of {year}, with runs on {days, plural, one {# day} other {# days}}.', {
          year: calendar.year,
          days: runDays,
        })}
        box={box}
        height={layout.height}
        onPoint={(spot) => setChosen(layout.indexAt(spot))}
        steps={{ index, count: days.length, text: `${formatDay(day.day)}, ${value}`, onStep: setChosen }}
      >
        <Grid calendar={calendar} usualDayM={usualDayM} firstWeekday={firstWeekday} units={units} layout={layout} />
        <CellFrame {...layout.place(index)} cellWidth={layout.dayWidth} cellHeight={DAY_HEIGHT} />
      </Canvas>
      <Legend
        items={[
          ...shadeNames.map(
            (label, shade) => used.has(shade) && { label: `${label} ${units}`, sign: [colors.distanceShades[shade]] },
          ),
          days.some((each) => each.state === 'locked' || each.isPartlyLocked) && {
            label: stateNames().locked,
            sign: cellSign(HATCHED),
          },
        ]}
      />
      <Readout
        title={formatDay(day.day)}
        note={day.state === 'run' ? dotted(formatRuns(day.runs.length), day.isPartlyLocked && t('Partly locked')) : ''}
        value={value}
        onPress={day.state === 'run' || day.state === 'locked' ? () => onOpen(day) : undefined}
      />
    </Column>
  );
}
