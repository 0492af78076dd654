import { observer } from 'mobx-react';
import { TextButton } from '../../components/controls/Button';
import { MaxHrForm } from '../../components/controls/MaxHrForm';
import { Row } from '../../components/layout/flex';
import { Hint } from '../../components/text/messages';
import { t } from '../../modules/format/words';
import { formatSuggestion } from '../../modules/format/zones';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

/** What the zones are set by, and the way to change it. */
export const MaxHr = observer(function MaxHr() {
  const { settings, zones, notices } = useStores();
  const stack = useStack();
  if (zones.limits?.method === 'own') {
    return (
      <Row $spread $wrap>
        <Hint>{t('Your own limits')}</Hint>
        <TextButton label={t('Change')} onPress={() => stack.navigate('Settings')} />
      </Row>
    );
  }
  const bpm = zones.suggestedMaxHr;
  return (
    <MaxHrForm
      key={settings.maxHr}
      maxHr={settings.maxHr}
      suggestion={bpm === null ? null : { bpm, reason: formatSuggestion(bpm) }}
      onSave={(text) => settings.setMaxHr(text)}
      onChoose={(maxHr) => void notices.ifFailed(settings.save({ maxHr }))}
    />
  );
});
