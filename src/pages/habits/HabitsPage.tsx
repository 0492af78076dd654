import { t } from '../../modules/format/words';
import { RunsScreen } from '../parts/RunsScreen';
import { ShoesCard } from '../shoes/ShoesCard';
import { CalendarCard } from './CalendarCard';
import { HowOftenCard } from './HowOftenCard';
import { WhenCard } from './WhenCard';

export const HabitsPage = () => (
  <RunsScreen title={t('Habits')} footer={<ShoesCard />}>
    <CalendarCard />
    <WhenCard />
    <HowOftenCard />
  </RunsScreen>
);
