import { observer } from 'mobx-react';
import { ListRow, type ListRowProps } from '../../components/controls/ListRow';
import type { Effort } from '../../interfaces/bests';
import { effortMarks, effortMeasure } from '../../modules/format/bests';
import { formatDate } from '../../modules/format/dates';
import { measureText, paceMeasure } from '../../modules/format/measures';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

/** An effort as a row that leads to its run. */
export const EffortItem = observer(function EffortItem({
  effort,
  saidOnce = null,
  ...row
}: { effort: Effort; saidOnce?: string | null } & Pick<ListRowProps, 'caption' | 'tone' | 'hidesChevron'>) {
  const { runs, settings } = useStores();
  const openRun = useOpenRun();
  return (
    <ListRow
      {...row}
      title={effortMeasure(effort, saidOnce)}
      note={effortMarks(effort, saidOnce)}
      values={[measureText(paceMeasure(runs.paceOf(effort), settings.units)), formatDate(effort.run.day)]}
      onPress={() => openRun(effort.run)}
    />
  );
});
