import { observer } from 'mobx-react';
import { Fragment } from 'react';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { Row, Separator } from '../../components/layout/flex';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import type { Tone } from '../../components/theme';
import type { Takeaway } from '../../interfaces/analysis';
import { takeawaySentence } from '../../modules/format/takeaways';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';

const TONES: Record<Takeaway['kind'], Tone> = {
  fitness: 'fitness',
  longRun: 'distance',
  monthPace: 'pace',
  distance: 'distance',
};

const TakeawayLine = observer(function TakeawayLine({ takeaway }: { takeaway: Takeaway }) {
  const { units } = useStores().settings;
  const openRun = useOpenRun();
  const parts = takeawaySentence(takeaway, units);
  const [before, figure, after] = parts;
  const sentence = (
    <Text>
      {before}
      <Text variant="headline" tone={TONES[takeaway.kind]}>
        {figure}
      </Text>
      {after}
    </Text>
  );
  if (takeaway.kind !== 'longRun') return sentence;
  return (
    <Touchable label={parts.join('')} onPress={() => openRun(takeaway.run)}>
      <Row $spread>
        {sentence}
        <Icon name="forward" tone="secondary" size={16} />
      </Row>
    </Touchable>
  );
});

export const TakeawaysCard = observer(function TakeawaysCard() {
  const { takeaways } = useStores().overview;
  if (takeaways.length === 0) return null;
  return (
    <Card title="Takeaways">
      {takeaways.map((takeaway, index) => (
        <Fragment key={takeaway.kind}>
          {index > 0 && <Separator />}
          <TakeawayLine takeaway={takeaway} />
        </Fragment>
      ))}
    </Card>
  );
});
