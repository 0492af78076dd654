import { observer } from 'mobx-react';
import { ZoneBar } from '../../components/charts/ZoneBar';
import { Card } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import { Caption, Hint } from '../../components/text/messages';
import type { Zone } from '../../interfaces/analysis';
import { formatEstimatedZones } from '../../modules/format/runDetail';
import { formatZoneSources } from '../../modules/format/trends';
import { sentences, t } from '../../modules/format/words';
import { formatZoneMethod, zonesHeadline } from '../../modules/format/zones';
import { useStores } from '../../stores/useStores';
import { MaxHr } from '../parts/MaxHr';
import { SoFar } from '../parts/PassStatus';

const Zones = observer(function Zones({ zones }: { zones: readonly Zone[] }) {
  const stores = useStores();
  const { paceHeart, coverage } = stores;
  const { zoneTime, trends } = paceHeart;
  const { coveredRuns, estimatedRuns } = zoneTime;
  const sources = formatZoneSources(zoneTime, coverage.since(trends.firstDay));
  if (coveredRuns === 0) return <Hint>{sources}</Hint>;
  return (
    <>
      <Headline tone="heartRate" measure={zonesHeadline(stores.zones.fullestOf(zones))} note={sources} />
      <ZoneBar zones={zones} />
      {estimatedRuns > 0 && <Caption>{formatEstimatedZones(estimatedRuns, coveredRuns)}</Caption>}
    </>
  );
});

export const ZonesCard = observer(function ZonesCard() {
  const stores = useStores();
  const { zones } = stores.paceHeart;
  const method = sentences(
    formatZoneMethod(stores.zones.limits, stores.zones.percents),
    t('Settings has other ways to set them.'),
  );
  return (
    <Card title={t('Heart rate zones')} info={method} aside={zones && <SoFar />}>
      {zones ? <Zones zones={zones} /> : <Hint>{t('Zones are shares of your maximum heart rate.')}</Hint>}
      <MaxHr />
    </Card>
  );
});
