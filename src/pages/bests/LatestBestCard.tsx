import { observer } from 'mobx-react';
import { CloudChart } from '../../components/charts/CloudChart';
import { Card } from '../../components/layout/Card';
import { distanceName } from '../../modules/format/bests';
import { soFar } from '../../modules/format/coverage';
import { formatDate } from '../../modules/format/dates';
import { formatClock } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

/** The newest of the bests, among all the runs. */
export const LatestBestCard = observer(function LatestBestCard() {
  const { bests, comparisons, coverage, settings } = useStores();
  const openRun = useOpenRun();
  const { latest } = bests;
  const cloud = comparisons.cloudOfBests;
  if (!latest || !cloud) return null;
  const headline = t('Latest best: {distance} in {time}', {
    distance: distanceName(latest.distance),
    time: formatClock(latest.durationSec),
  });
  return (
    <Card title={soFar(headline, coverage.whole)}>
      <CloudChart cloud={cloud} ownName={formatDate(latest.run.day)} units={settings.units} onOpen={openRun} />
    </Card>
  );
});
