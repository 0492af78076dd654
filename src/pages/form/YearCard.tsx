import { observer } from 'mobx-react';
import { YearChart } from '../../components/charts/YearChart';
import { Chips } from '../../components/controls/Chips';
import { Card } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import { yearHeadline } from '../../modules/format/periods';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

const method = () =>
  t('Your distance through each year, lined up by date. Today counts in the comparison once it has a run.');

export const YearCard = observer(function YearCard() {
  const { form, settings } = useStores();
  const { years, lead } = form;
  const { units } = settings;
  const earlier = years.slice(0, -1).map(({ year }) => ({ value: year, label: String(year) }));
  return (
    <Card title={t('Year over year')} info={method()}>
      <Headline tone="distance" {...yearHeadline(lead, units)} />
      <YearChart
        years={years}
        compared={lead.other}
        units={units}
        date={lead.date}
        onChoose={(date) => form.chooseDate(date)}
      />
      {lead.other && earlier.length > 1 && (
        <Chips
          label={t('Compare with')}
          options={earlier.reverse()}
          value={lead.other.year}
          onChange={(year) => form.compareWith(year)}
        />
      )}
    </Card>
  );
});
