import { observer } from 'mobx-react';
import { ZoneBar, zoneName } from '../../components/charts/ZoneBar';
import { Card } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import { Caption, Hint } from '../../components/text/messages';
import type { Zone } from '../../interfaces/analysis';
import { formatShare } from '../../modules/format/measures';
import { formatEstimatedZones } from '../../modules/format/runDetail';
import { formatZoneSources } from '../../modules/format/trends';
import { useStores } from '../../stores/useStores';
import { MaxHr } from '../parts/MaxHr';
import { SoFar } from '../parts/PassStatus';

const METHOD =
  'Time in each zone. Z1 to Z5 start at 50, 60, 70, 80 and 90% of your maximum heart rate. Pauses count nothing.';

const Zones = observer(function Zones({ zones }: { zones: readonly Zone[] }) {
  const { paceHeart, coverage } = useStores();
  const { zoneTime, trends } = paceHeart;
  const { coveredRuns, estimatedRuns } = zoneTime;
  const sources = formatZoneSources(zoneTime, trends.range, coverage.since(trends.firstDay));
  if (coveredRuns === 0) return <Hint>{sources}</Hint>;
  const most = zones.reduce((found, zone) => (zone.share > found.share ? zone : found));
  return (
    <>
      <Headline
        tone="heartRate"
        measure={[{ value: formatShare(most.share), unit: most.zone === 0 ? 'below Z1' : `in ${zoneName(most)}` }]}
        note={sources}
      />
      <ZoneBar zones={zones} />
      {estimatedRuns > 0 && <Caption>{formatEstimatedZones(estimatedRuns, coveredRuns)}</Caption>}
    </>
  );
});

export const ZonesCard = observer(function ZonesCard() {
  const { zones } = useStores().paceHeart;
  return (
    <Card title="Heart rate zones" info={METHOD} aside={zones && <SoFar />}>
      {zones ? <Zones zones={zones} /> : <Hint>Zones are shares of your maximum heart rate.</Hint>}
      <MaxHr />
    </Card>
  );
});
