import { observer } from 'mobx-react';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { RingsPicture } from '../../components/rings/RingsPicture';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

export const ReviewOffer = observer(function ReviewOffer() {
  const { review } = useStores();
  const stack = useStack();
  const year = review.offeredYear;
  if (year === null) return null;
  return (
    <Card>
      <Rows>
        <ListRow
          leading={<RingsPicture rings={review.ringOf(year)} size={56} />}
          title={t('Look back on {year}', { year })}
          onPress={() => stack.navigate('Review', { year })}
        />
      </Rows>
    </Card>
  );
});
