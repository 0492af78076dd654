import { observer } from 'mobx-react';
import { useRef } from 'react';
import { View, type ScrollViewInstance } from 'react-native';
import { IconButton, TextButton } from '../../components/controls/Button';
import { Card, Corner } from '../../components/layout/Card';
import { Rows } from '../../components/layout/Rows';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { RunItem } from '../parts/RunItem';
import { RunsScreen } from '../parts/RunsScreen';
import { WornOutBadge } from '../parts/WornOutBadge';
import { DistanceCard } from './DistanceCard';
import { PeriodCard } from './PeriodCard';
import { TakeawaysCard } from './TakeawaysCard';
import { TotalsCard } from './TotalsCard';

const LatestRun = observer(function LatestRun() {
  const [run] = useStores().runs.visible;
  const stack = useStack();
  if (!run) return null;
  return (
    <Card
      title={t('Latest run')}
      aside={
        <Corner style={{ marginRight: 0 }}>
          <TextButton label={t('All runs')} onPress={() => stack.navigate('RunList')} />
        </Corner>
      }
    >
      <Rows>
        <RunItem run={run} />
      </Rows>
      <WornOutBadge run={run} />
    </Card>
  );
});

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
      <PeriodCard />
      <LatestRun />
      <TakeawaysCard onShowDistance={() => scroll.current?.scrollTo({ y: distanceTop.current })} />
      <View onLayout={({ nativeEvent }) => (distanceTop.current = nativeEvent.layout.y)}>
        <DistanceCard />
      </View>
      <TotalsCard />
    </RunsScreen>
  );
}
