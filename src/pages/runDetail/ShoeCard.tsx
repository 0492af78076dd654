import { observer } from 'mobx-react';
import { WheelPicker } from '../../components/controls/WheelPicker';
import { Card } from '../../components/layout/Card';
import { Fold } from '../../components/layout/Fold';
import type { Run } from '../../interfaces/run';
import { useStores } from '../../stores/useStores';
import { WornOutBadge } from '../parts/WornOutBadge';

const NONE = { value: '', label: 'None' };

export const ShoeCard = observer(function ShoeCard({ run }: { run: Run }) {
  const { shoes, notices } = useStores();
  if (shoes.wear.length === 0) return null;
  const worn = shoes.wearOf(run);
  const options = shoes.wear.map(({ shoe, label }) => ({
    value: String(shoe.id),
    label: label + (shoe.retiredDay ? ' (retired)' : ''),
  }));
  // Folded, so that scrolling past the wheel cannot turn it.
  return (
    <Card title="Shoe">
      <WornOutBadge run={run} />
      <Fold label={worn?.label ?? 'Choose a shoe'}>
        {() => (
          <WheelPicker
            label="Shoe"
            options={[NONE, ...options]}
            value={String(worn?.shoe.id ?? NONE.value)}
            onChange={(id) => notices.ifFailed(shoes.assign(run, id === NONE.value ? null : Number(id)))}
          />
        )}
      </Fold>
    </Card>
  );
});
