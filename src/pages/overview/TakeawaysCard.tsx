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
import { sentences, t } from '../../modules/format/words';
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
  const { headline, line } = takeawayAnswer(takeaway, units);
  const sentence = (
    <Column>
      <Text variant="headline" tone={TONES[takeaway.kind]}>{`${headline} `}</Text>
      <Text variant="callout">{line}</Text>
    </Column>
  );
  if (takeaway.kind !== 'longRun') return sentence;
  return (
    <Touchable label={sentences(headline, line)} onPress={() => openRun(takeaway.run)}>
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
    <Card title={t('Takeaways')}>
      {takeaways.map((takeaway, index) => (
        <Fragment key={takeaway.kind}>
          {index > 0 && <Separator />}
          <TakeawayLine takeaway={takeaway} />
        </Fragment>
      ))}
    </Card>
  );
});
