import { observer } from 'mobx-react';
import { BuildUpChart } from '../../components/charts/BuildUpChart';
import { ListRow } from '../../components/controls/ListRow';
import { Rows } from '../../components/layout/Rows';
import type { BuildUp, BuildUpWeek } from '../../interfaces/race';
import type { Run } from '../../interfaces/run';
import { formatDistance } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useOpenPeriod, useOpenRun } from '../navigation';

export const BuildUpBricks = observer(function BuildUpBricks(props: {
  weeks: readonly BuildUpWeek[];
  behind?: readonly BuildUpWeek[];
}) {
  const { overview, calendar, settings } = useStores();
  const [openRun, openPeriod] = [useOpenRun(), useOpenPeriod()];
  return (
    <BuildUpChart
      {...props}
      today={calendar.today}
      units={settings.units}
      runsOf={overview.runsOf}
      onOpenRun={openRun}
      onOpenWeek={(week) => openPeriod(week, 'week')}
    />
  );
});

export const LongestRow = observer(function LongestRow({
  buildUp,
  earlier,
}: {
  buildUp: BuildUp;
  earlier?: Run | null;
}) {
  const { settings } = useStores();
  const openRun = useOpenRun();
  const { longest } = buildUp;
  if (!longest) return null;
  const lengthOf = (run: Run) => formatDistance(run.distanceM, settings.units, 1);
  return (
    <Rows>
      <ListRow
        title={t('Longest run')}
        note={earlier ? t('{distance} by this stage last time', { distance: lengthOf(earlier) }) : undefined}
        values={[lengthOf(longest)]}
        onPress={() => openRun(longest)}
      />
    </Rows>
  );
});
