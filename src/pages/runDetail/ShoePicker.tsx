import { observer } from 'mobx-react';
import { WheelPicker } from '../../components/controls/WheelPicker';
import type { Run } from '../../interfaces/run';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

const NONE = '';

export const ShoePicker = observer(function ShoePicker({ run }: { run: Run }) {
  const { shoes, notices } = useStores();
  const worn = shoes.wearOf(run);
  const options = shoes.wear.map(({ shoe, label }) => ({
    value: String(shoe.id),
    label: shoe.retiredDay ? t('{pair} (retired)', { pair: label }) : label,
  }));
  return (
    <WheelPicker
      label={t('Shoe')}
      options={[{ value: NONE, label: t('None') }, ...options]}
      value={String(worn?.shoe.id ?? NONE)}
      onChange={(id) => notices.ifFailed(shoes.assign(run, id === NONE ? null : Number(id)))}
    />
  );
});
