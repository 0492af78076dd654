import { RunsScreen } from '../parts/RunsScreen';
import { CalendarCard } from './CalendarCard';
import { HowOftenCard } from './HowOftenCard';
import { ShoesCard } from './ShoesCard';
import { WhenCard } from './WhenCard';

export const HabitsPage = () => (
  <RunsScreen title="Habits" footer={<ShoesCard />}>
    <CalendarCard />
    <WhenCard />
    <HowOftenCard />
  </RunsScreen>
);
