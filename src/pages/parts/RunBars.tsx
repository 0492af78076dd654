import { observer } from 'mobx-react';
import type { ComponentProps } from 'react';
import { PeriodBars } from '../../components/charts/PeriodBars';
import { useStores } from '../../stores/useStores';
import { useOpenPeriod } from '../navigation';

/** Bars that each lead to their runs. */
export const RunBars = observer(function RunBars(
  props: Pick<ComponentProps<typeof PeriodBars>, 'bars' | 'unit' | 'shows' | 'goalM'>,
) {
  const { units } = useStores().settings;
  const openPeriod = useOpenPeriod();
  return (
    props.bars.length > 0 && (
      <PeriodBars key={props.unit} {...props} units={units} onOpen={(bar) => openPeriod(bar, props.unit)} />
    )
  );
});
