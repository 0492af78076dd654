import { observer } from 'mobx-react';
import { ListRow, type ListRowProps } from '../../components/controls/ListRow';
import type { Effort } from '../../interfaces/bests';
import { effortMarks } from '../../modules/format/bests';
import { formatDate } from '../../modules/format/dates';
import { clockMeasure, measureText, paceMeasure } from '../../modules/format/measures';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

/** An effort as a row that leads to its run. */
export const EffortItem = observer(function EffortItem({
  effort,
  ...row
}: { effort: Effort } & Pick<ListRowProps, 'caption' | 'tone' | 'hidesChevron'>) {
  const { runs, settings } = useStores();
  const openRun = useOpenRun();
  return (
    <ListRow
      {...row}
      title={clockMeasure(effort.durationSec)}
      note={effortMarks(effort)}
      values={[measureText(paceMeasure(runs.paceOf(effort), settings.units)), formatDate(effort.run.day)]}
      onPress={() => openRun(effort.run)}
    />
  );
});
