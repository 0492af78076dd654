import { observer } from 'mobx-react';
import { ListRow } from '../../components/controls/ListRow';
import { Toggle } from '../../components/controls/Toggle';
import { Rows } from '../../components/layout/Rows';
import type { Run } from '../../interfaces/run';
import { distanceTitle, effortMarks, formatRank } from '../../modules/format/bests';
import { clockMeasure } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

export const EffortRows = observer(function EffortRows({ run }: { run: Run }) {
  const { bests, corrections, coverage, notices } = useStores();
  const stack = useStack();
  const efforts = bests.rankedEffortsOf(run);

  return (
    <Rows>
      {efforts.map((effort) => (
        <ListRow
          key={effort.distance}
          caption={distanceTitle(effort.distance)}
          title={clockMeasure(effort.durationSec)}
          tone={bests.heldBy(run).includes(effort.distance) ? 'best' : undefined}
          note={effortMarks(effort)}
          values={effort.isTop ? [formatRank(effort.rank, effort.of, coverage.whole)] : []}
          onPress={() => stack.navigate('Distance', { distance: effort.distance })}
        />
      ))}
      <Toggle
        label={t('Leave out of bests')}
        isOn={corrections.hasMark(run, 'leftOut')}
        onChange={(isOn) => void notices.ifFailed(corrections.mark(run, 'leftOut', isOn))}
      />
    </Rows>
  );
});
