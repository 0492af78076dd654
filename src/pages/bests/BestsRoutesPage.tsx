import { t } from '../../modules/format/words';
import { PassStatus } from '../parts/PassStatus';
import { RunsScreen } from '../parts/RunsScreen';
import { RoutesCard } from '../routes/RoutesCard';
import { BestsCard } from './BestsCard';
import { EstimatesCard } from './EstimatesCard';
import { LatestBestCard } from './LatestBestCard';
import { NotifyOffer } from './NotifyOffer';

export const BestsRoutesPage = () => (
  <RunsScreen title={t('Bests & Routes')}>
    <PassStatus />
    <LatestBestCard />
    <BestsCard />
    <EstimatesCard />
    <NotifyOffer />
    <RoutesCard />
  </RunsScreen>
);
