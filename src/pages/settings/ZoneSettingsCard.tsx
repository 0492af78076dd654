import { observer } from 'mobx-react';
import { useState } from 'react';
import { ZoneStarts } from '../../components/charts/ZoneStarts';
import { TextButton } from '../../components/controls/Button';
import { Segmented } from '../../components/controls/Segmented';
import { ZoneLimitsForm } from '../../components/controls/ZoneLimitsForm';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { Hint } from '../../components/text/messages';
import type { ZoneMethod } from '../../interfaces/settings';
import { t } from '../../modules/format/words';
import { formatNoReserve, formatZoneMethod } from '../../modules/format/zones';
import { useStores } from '../../stores/useStores';
import { MaxHr } from '../parts/MaxHr';

const methods = (): Record<ZoneMethod, string> => ({ max: t('Maximum'), reserve: t('Reserve'), own: t('Own limits') });

export const ZoneSettingsCard = observer(function ZoneSettingsCard() {
  const { settings, zones, notices } = useStores();
  const [isTyping, setIsTyping] = useState(false);
  const { limits, percents } = zones;

  function choose(zoneMethod: ZoneMethod) {
    const needsLimits = zoneMethod === 'own' && settings.ownLimitsBpm === null;
    setIsTyping(needsLimits);
    if (!needsLimits) void notices.ifFailed(settings.save({ zoneMethod }));
  }

  async function saveLimits(texts: readonly string[]) {
    const error = await settings.setOwnLimits(texts);
    setIsTyping(error !== null);
    return error;
  }

  const lacksReserve = settings.zoneMethod === 'reserve' && limits?.method === 'max';
  return (
    <Card title={t('Heart rate zones')}>
      <Segmented
        label={t('Zones are set by')}
        options={methods()}
        value={isTyping ? 'own' : settings.zoneMethod}
        onChange={choose}
      />
      {isTyping ? (
        <ZoneLimitsForm
          limitsBpm={limits?.limitsBpm ?? []}
          count={percents.length}
          onSave={saveLimits}
          onCancel={() => setIsTyping(false)}
        />
      ) : (
        <>
          {limits && (
            <>
              <Hint>{lacksReserve ? formatNoReserve(zones.restingBpm) : formatZoneMethod(limits, percents)}</Hint>
              <ZoneStarts limitsBpm={limits.limitsBpm} />
            </>
          )}
          {limits?.method === 'own' ? (
            <Row $spread $wrap>
              <TextButton label={t('Change limits')} onPress={() => setIsTyping(true)} />
              <TextButton label={t('Clear limits')} onPress={() => void notices.ifFailed(settings.clearOwnLimits())} />
            </Row>
          ) : (
            <MaxHr />
          )}
        </>
      )}
    </Card>
  );
});
