import { observer } from 'mobx-react';
import { Fragment } from 'react';
import { Card } from '../../components/layout/Card';
import { Separator } from '../../components/layout/flex';
import { Text } from '../../components/text/Text';
import type { Tone } from '../../components/theme';
import type { Takeaway } from '../../interfaces/analysis';
import { takeawaySentence } from '../../modules/format/takeaways';
import { useStores } from '../../stores/useStores';

const TONES: Record<Takeaway['kind'], Tone> = {
  fitness: 'fitness',
  longRun: 'distance',
  monthPace: 'pace',
  distance: 'distance',
};

export const TakeawaysCard = observer(function TakeawaysCard() {
  const { overview, settings } = useStores();
  if (overview.takeaways.length === 0) return null;
  return (
    <Card title="Takeaways">
      {overview.takeaways.map((takeaway, index) => {
        const [before, figure, after] = takeawaySentence(takeaway, settings.units);
        return (
          <Fragment key={takeaway.kind}>
            {index > 0 && <Separator />}
            <Text>
              {before}
              <Text variant="headline" tone={TONES[takeaway.kind]}>
                {figure}
              </Text>
              {after}
            </Text>
          </Fragment>
        );
      })}
    </Card>
  );
});
