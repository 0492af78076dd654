import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { Fragment } from 'react';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { Column, Row, Separator } from '../../components/layout/flex';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import type { Tone } from '../../components/theme';
import type { Takeaway } from '../../interfaces/analysis';
import { takeawayAnswer } from '../../modules/format/takeaways';
import { sentences } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useOpenPeriod, useOpenRun, type TabScreens } from '../navigation';

const TONES: Record<Takeaway['kind'], Tone> = {
  fitness: 'fitness',
  monthPace: 'pace',
  pace: 'pace',
  weeks: 'distance',
  typical: 'pace',
  habit: 'distance',
  comeback: 'distance',
  longest: 'distance',
  fastest: 'pace',
  biggestWeek: 'distance',
  best: 'best',
  longRun: 'distance',
  streak: 'distance',
};

interface Props {
  /** Brings the Distance card into view. */
  onShowDistance: () => void;
}

const TakeawayLine = observer(function TakeawayLine({ takeaway, onShowDistance }: Props & { takeaway: Takeaway }) {
  const { settings, calendar, paceHeart, overview } = useStores();
  const [openRun, openPeriod] = [useOpenRun(), useOpenPeriod()];
  const tabs = useNavigation<BottomTabNavigationProp<TabScreens>>();
  const { headline, line } = takeawayAnswer(takeaway, settings.units, calendar.today);
  function open() {
    if ('run' in takeaway) return openRun(takeaway.run);
    if (takeaway.kind === 'best') return openRun(takeaway.best.run);
    if (takeaway.kind === 'streak') return tabs.navigate('Habits');
    if (takeaway.kind === 'biggestWeek') return openPeriod(takeaway.week, 'week');
    if (!('range' in takeaway)) {
      overview.setBarUnit('week');
      return onShowDistance();
    }
    paceHeart.setView('raw');
    paceHeart.trends.showRange(takeaway.range);
    tabs.navigate('PaceHeart');
  }
  return (
    <Touchable label={sentences(headline, line)} onPress={open}>
      <Row $spread>
        <Column>
          <Text variant="headline" tone={TONES[takeaway.kind]}>{`${headline} `}</Text>
          <Text variant="callout">{line}</Text>
        </Column>
        <Icon name="forward" tone="secondary" size={16} />
      </Row>
    </Touchable>
  );
});

export const TakeawaysCard = observer(function TakeawaysCard(props: Props) {
  const takeaways = useStores().takeaways.all;
  if (takeaways.length === 0) return null;
  return (
    <Card>
      {takeaways.map((takeaway, index) => (
        <Fragment key={takeaway.kind}>
          {index > 0 && <Separator />}
          <TakeawayLine takeaway={takeaway} {...props} />
        </Fragment>
      ))}
    </Card>
  );
});
