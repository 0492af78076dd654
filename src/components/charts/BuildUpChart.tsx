import { useMemo, useState } from 'react';
import type { Bar } from '../../interfaces/analysis';
import type { BuildUpWeek } from '../../interfaces/race';
import type { Day, Run } from '../../interfaces/run';
import type { Units } from '../../interfaces/settings';
import { formatPeriod, formatShortDate } from '../../modules/format/dates';
import { formatDistance } from '../../modules/format/measures';
import { dotted, t } from '../../modules/format/words';
import { Column } from '../layout/flex';
import { AxisLabel, CentredLabel } from './Axes';
import { BRICKS, layBricks } from './brickLayout';
import { BricksPlot } from './BricksPlot';
import { Canvas, useWidth } from './Canvas';
import { Readout } from './Readout';

/** Nearer to either end, "Now" would run into that end's label. */
const END_WEEKS = 3;

interface Props {
  weeks: readonly BuildUpWeek[];
  behind?: readonly BuildUpWeek[];
  today: Day;
  units: Units;
  runsOf: (week: Bar) => readonly Run[];
  onOpenRun: (run: Run) => void;
  onOpenWeek: (week: Bar) => void;
}

/** The weeks to a race as bricks, in front of an earlier build-up. */
export function BuildUpChart({ weeks, behind, today, units, runsOf, onOpenRun, onOpenWeek }: Props) {
  const box = useWidth();
  const [chosen, setChosen] = useState<number | null>(null);
  const behindM = useMemo(() => behind?.map((week) => (week.isKnown ? week.distanceM : 0)), [behind]);
  const layout = useMemo(
    () => layBricks(weeks.map(runsOf), Math.max(0, ...(behindM ?? [])), units, box.width),
    [weeks, runsOf, behindM, units, box.width],
  );
  const now = weeks.findIndex(({ from, to }) => from <= today && today <= to);
  const index = chosen ?? Math.max(0, now);
  const week = weeks[index];
  const value = week.from > today ? '' : formatDistance(week.distanceM, units, 1);
  const note = dotted(
    week.partial && t('Locked'),
    behind?.[index].isKnown &&
      t('{distance} last time', { distance: formatDistance(behind[index].distanceM, units, 1) }),
  );
  const top = layout.base + 5;
  return (
    <Column $gap="xs">
      <Canvas
        summary={t('The {count} weeks to the race, with a block for each run.', { count: weeks.length })}
        box={box}
        height={top + 16}
        onPoint={(spot, isTap) => {
          const run = isTap && layout.runAt(spot);
          return run ? onOpenRun(run) : setChosen(layout.weekAt(spot.x));
        }}
        steps={{ index, count: weeks.length, text: dotted(formatPeriod(week, 'week'), value, note), onStep: setChosen }}
      >
        <BricksPlot layout={layout} behindM={behindM} units={units} />
        {(now < 0 || now >= END_WEEKS + 1) && (
          <AxisLabel style={{ left: BRICKS.left, top }}>{formatShortDate(weeks[0].from)}</AxisLabel>
        )}
        {now >= 0 && now < weeks.length - 1 && (
          <CentredLabel x={layout.leftOf(now) + layout.brickWidth / 2} top={top} tone="text">
            {t('Now')}
          </CentredLabel>
        )}
        {(now < weeks.length - END_WEEKS || now === weeks.length - 1) && (
          <AxisLabel style={{ right: 0, top }}>{t('Race')}</AxisLabel>
        )}
      </Canvas>
      {chosen !== null && (
        <Readout
          title={formatPeriod(week, 'week')}
          note={note}
          value={value}
          onPress={week.runs > 0 ? () => onOpenWeek(week) : undefined}
        />
      )}
    </Column>
  );
}
