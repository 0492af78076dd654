import { observer } from 'mobx-react';
import { Fragment } from 'react';
import { Card } from '../../components/layout/Card';
import { Separator } from '../../components/layout/flex';
import { Headline } from '../../components/text/Figure';
import { formatTakeaway, takeawayMeasure } from '../../modules/format/takeaways';
import { useStores } from '../../stores/useStores';

export const TakeawaysCard = observer(function TakeawaysCard() {
  const { overview, settings } = useStores();
  const { units } = settings;
  if (overview.takeaways.length === 0) return null;
  return (
    <Card title="Takeaways">
      {overview.takeaways.map((takeaway, index) => (
        <Fragment key={takeaway.kind}>
          {index > 0 && <Separator />}
          <Headline
            variant="title"
            tone={takeaway.kind === 'distance' ? 'distance' : 'pace'}
            measure={takeawayMeasure(takeaway, units)}
            note={formatTakeaway(takeaway, units)}
          />
        </Fragment>
      ))}
    </Card>
  );
});
