import { observer } from 'mobx-react';
import type { ComponentProps } from 'react';
import { PeriodBars } from '../../components/charts/PeriodBars';
import type { Bar } from '../../interfaces/analysis';
import { formatPeriod } from '../../modules/format/dates';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

/** Bars that each lead to their runs. */
export const RunBars = observer(function RunBars(
  props: Pick<ComponentProps<typeof PeriodBars>, 'bars' | 'unit' | 'shows'>,
) {
  const { units } = useStores().settings;
  const stack = useStack();
  const open = ({ from, to }: Bar) =>
    stack.navigate('RunList', { title: formatPeriod({ from, to }, props.unit), scope: { days: { from, to } } });
  return props.bars.length > 0 && <PeriodBars key={props.unit} {...props} units={units} onOpen={open} />;
});
