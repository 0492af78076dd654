import { observer } from 'mobx-react';
import { MaxHrForm } from '../../components/controls/MaxHrForm';
import { useStores } from '../../stores/useStores';

export const MaxHr = observer(function MaxHr() {
  const { settings, notices } = useStores();
  return (
    <MaxHrForm
      key={settings.maxHr}
      maxHr={settings.maxHr}
      onSave={(text) => settings.setMaxHr(text)}
      onClear={() => void notices.ifFailed(settings.clearMaxHr())}
    />
  );
});
