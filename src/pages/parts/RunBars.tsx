import { observer } from 'mobx-react';
import type { ComponentProps } from 'react';
import { PeriodBars } from '../../components/charts/PeriodBars';
import { useStores } from '../../stores/useStores';
import { useOpenPeriod, useOpenRun } from '../navigation';

/** Bars that each lead to their runs. */
export const RunBars = observer(function RunBars(
  props: Pick<ComponentProps<typeof PeriodBars>, 'bars' | 'unit' | 'shows' | 'goalM'>,
) {
  const {
    settings: { units },
    overview,
  } = useStores();
  const openRun = useOpenRun();
  const hasBricks = props.unit === 'week' && props.shows === 'distance';
  const openPeriod = useOpenPeriod();
  return (
    props.bars.length > 0 && (
      <PeriodBars
        key={props.unit}
        {...props}
        units={units}
        bricks={hasBricks ? { runsOf: overview.runsOf, onOpen: openRun } : undefined}
        onOpen={(bar) => openPeriod(bar, props.unit)}
      />
    )
  );
});
