import { observer } from 'mobx-react';
import { ListRow } from '../../components/controls/ListRow';
import { Thumbnail } from '../../components/runs/Thumbnail';
import type { Recording } from '../../interfaces/recording';
import { formatStart } from '../../modules/format/dates';
import { kindMark } from '../../modules/format/kinds';
import { formatClock } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

/** A workout without a distance, as a row. */
export const UnmeasuredItem = observer(function UnmeasuredItem({ recording }: { recording: Recording }) {
  const { calendar } = useStores();
  const stack = useStack();
  return (
    <ListRow
      leading={<Thumbnail />}
      caption={formatStart(recording, calendar.style.uses24Hours)}
      title={t('Add its distance')}
      note={recording.isIndoor ? kindMark('treadmill') : undefined}
      values={[formatClock(recording.durationSec)]}
      onPress={() => stack.navigate('AddDistance', { runId: recording.id })}
    />
  );
});
