import { useRef } from 'react';
import { View, type ScrollViewInstance } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { t } from '../../modules/format/words';
import { useStack } from '../navigation';
import { RunsScreen } from '../parts/RunsScreen';
import { RaceCard } from '../race/RaceCard';
import { DistanceCard } from './DistanceCard';
import { LatestRunCard } from './LatestRunCard';
import { PeriodCard } from './PeriodCard';
import { ReviewOffer } from './ReviewOffer';
import { TakeawaysCard } from './TakeawaysCard';
import { TotalsCard } from './TotalsCard';

export function OverviewPage() {
  const scroll = useRef<ScrollViewInstance>(null);
  const distanceTop = useRef(0);
  const stack = useStack();
  return (
    <RunsScreen
      title={t('Overview')}
      scrollRef={scroll}
      action={<IconButton icon="gear" label={t('Settings')} onPress={() => stack.navigate('Settings')} />}
    >
      <LatestRunCard />
      <PeriodCard />
      <RaceCard />
      <ReviewOffer />
      <TakeawaysCard onShowDistance={() => scroll.current?.scrollTo({ y: distanceTop.current })} />
      <View onLayout={({ nativeEvent }) => (distanceTop.current = nativeEvent.layout.y)}>
        <DistanceCard />
      </View>
      <TotalsCard />
    </RunsScreen>
  );
}
