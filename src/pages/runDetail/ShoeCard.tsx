import { observer } from 'mobx-react';
import { WheelPicker } from '../../components/controls/WheelPicker';
import { Card } from '../../components/layout/Card';
import { Fold } from '../../components/layout/Fold';
import type { Run } from '../../interfaces/run';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { WornOutBadge } from '../parts/WornOutBadge';

const NONE = '';

export const ShoeCard = observer(function ShoeCard({ run }: { run: Run }) {
  const { shoes, notices } = useStores();
  if (shoes.wear.length === 0) return null;
  const worn = shoes.wearOf(run);
  const options = shoes.wear.map(({ shoe, label }) => ({
    value: String(shoe.id),
    label: shoe.retiredDay ? t('{pair} (retired)', { pair: label }) : label,
  }));
  // Folded, so that scrolling past the wheel cannot turn it.
  return (
    <Card title={t('Shoe')}>
      <WornOutBadge run={run} />
      <Fold label={worn?.label ?? t('Choose a shoe')}>
        {() => (
          <WheelPicker
            label={t('Shoe')}
            options={[{ value: NONE, label: t('None') }, ...options]}
            value={String(worn?.shoe.id ?? NONE)}
            onChange={(id) => notices.ifFailed(shoes.assign(run, id === NONE ? null : Number(id)))}
          />
        )}
      </Fold>
    </Card>
  );
});
