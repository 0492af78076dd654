import { clamp, findLastIndex } from 'ramda';
import { useCallback, useMemo, useState } from 'react';
import type { Bar, PeriodUnit } from '../../interfaces/analysis';
import type { Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatPeriod, formatShortMonth } from '../../modules/format/dates';
import { formatDistance, formatRoundDistance, formatRuns } from '../../modules/format/measures';
import { inUnits } from '../../modules/format/units';
import { dotted, t } from '../../modules/format/words';
import { Pager } from '../controls/Button';
import { Column, Row } from '../layout/flex';
import { Caption } from '../text/messages';
import { axisTicks, WHOLE_STEPS } from './axis';
import { BarBand, BarLabels, BARS_AXIS_WIDTH, BARS_HEIGHT, BarsPlot } from './BarsPlot';
import { layBricks } from './brickLayout';
import { BricksPlot } from './BricksPlot';
import { Canvas, useWidth } from './Canvas';
import { Readout } from './Readout';

const BARS_PER_PAGE = 12;

interface Props {
  /** Oldest first, and not empty. */
  bars: readonly Bar[];
  unit: PeriodUnit;
  shows: 'distance' | 'runs';
  units: Units;
  /** Drawn as a line across the bars. */
  goalM?: number | null;
  onOpen: (bar: Bar) => void;
  /** Draws each bar as a stack of its runs. */
  bricks?: { runsOf: (bar: Bar) => readonly Run[]; onOpen: (run: Run) => void };
}

interface BarsView {
  readonly pageBack: number;
  readonly chosenBack: number;
}

/** The latest bar with a run is chosen. After a long break the page ends there too, and is not one of nothing. */
function firstView(bars: readonly Bar[]): BarsView {
  const chosenBack = bars.length - 1 - findLastIndex(({ runs }) => runs > 0, bars);
  return { pageBack: chosenBack < BARS_PER_PAGE ? 0 : chosenBack, chosenBack };
}

/** Twelve at a time, the newest first in view, so that ten years draw as fast as one. Give it its unit as its key. */
export function PeriodBars({ bars, unit, shows, units, goalM = null, onOpen, bricks }: Props) {
  const box = useWidth();
  // Both count back from the newest bar, and so stay put when older runs are unlocked.
  const [chosenView, setView] = useState<BarsView | null>(null);
  const view = chosenView ?? firstView(bars);
  const size = Math.min(BARS_PER_PAGE, bars.length);
  // The oldest page overlaps the one after it, and so is full too.
  const pageBack = Math.min(view.pageBack, bars.length - size);
  const chosenBack = clamp(pageBack, pageBack + size - 1, view.chosenBack);
  const page = useMemo(() => bars.slice(bars.length - pageBack - size, bars.length - pageBack), [bars, pageBack, size]);
  const chosen = bars[bars.length - 1 - chosenBack];

  const valueOf = useCallback(
    (bar: Bar) => (shows === 'runs' ? bar.runs : inUnits(bar.distanceM, units)),
    [shows, units],
  );
  const ticks = useMemo(() => axisTicks(0, Math.max(...page.map(valueOf)), WHOLE_STEPS, 5), [page, valueOf]);
  const runsOf = bricks?.runsOf;
  const layout = useMemo(
    () => runsOf && layBricks(page.map(runsOf), goalM ?? 0, units, box.width),
    [runsOf, page, goalM, units, box.width],
  );

  function choose(index: number) {
    const back = bars.length - 1 - index;
    setView({ pageBack: clamp(back - size + 1, back, pageBack), chosenBack: back });
  }
  function turn(step: number) {
    const back = clamp(0, bars.length - size, pageBack - step * size);
    setView({ pageBack: back, chosenBack: back });
  }
  const placeAt = (x: number) =>
    clamp(0, size - 1, Math.floor(((x - BARS_AXIS_WIDTH) / (box.width - BARS_AXIS_WIDTH)) * size));

  /** The figure that the bars show, then the other one. */
  function figuresOf(bar: Bar): string[] {
    const figures = [formatDistance(bar.distanceM, units, 1), formatRuns(bar.runs)];
    return shows === 'runs' ? figures.reverse() : figures;
  }
  const spoken = (bar: Bar) =>
    `${bar.partial ? t('{period} (partial)', { period: formatPeriod(bar, unit) }) : formatPeriod(bar, unit)}: ${figuresOf(bar)[0]}`;
  const [value, other] = figuresOf(chosen);
  const name =
    shows === 'runs'
      ? t('Runs by week')
      : t('Distance by {unit, select, week {week} month {month} other {year}}', { unit });
  return (
    <Column $gap="xs">
      <Canvas
        summary={`${name}. ${page.map(spoken).join('. ')}.`}
        box={box}
        height={BARS_HEIGHT}
        onPoint={(spot, isTap) => {
          const run = isTap && layout?.runAt(spot);
          return run ? bricks?.onOpen(run) : choose(bars.length - pageBack - size + placeAt(spot.x));
        }}
        steps={{ index: bars.length - 1 - chosenBack, count: bars.length, text: spoken(chosen), onStep: choose }}
      >
        <BarBand index={size - 1 - (chosenBack - pageBack)} count={size} width={box.width} />
        {layout ? (
          <BricksPlot layout={layout} goalM={goalM} units={units} />
        ) : (
          <BarsPlot page={page} valueOf={valueOf} ticks={ticks} width={box.width} />
        )}
        <BarLabels page={page} unit={unit} width={box.width} />
      </Canvas>
      {goalM !== null && (
        <Caption>{t('The line is your goal of {goal}.', { goal: formatRoundDistance(goalM, units) })}</Caption>
      )}
      <Readout
        title={formatPeriod(chosen, unit)}
        note={dotted(other, chosen.partial && t('Partial'))}
        value={value}
        onPress={chosen.runs > 0 ? () => onOpen(chosen) : undefined}
      />
      {bars.length > size && (
        <Row $spread>
          <Caption>{[page[0].from, page[size - 1].to].map(formatShortMonth).join(' – ')}</Caption>
          <Pager labels={[t('Earlier'), t('Later')]} canGo={[pageBack + size < bars.length, pageBack > 0]} go={turn} />
        </Row>
      )}
      {page.some(({ partial }) => partial) && <Caption>{t('* Partial: its older runs are locked.')}</Caption>}
    </Column>
  );
}
