import { observer } from 'mobx-react';
import { YearChart } from '../../components/charts/YearChart';
import { Chips } from '../../components/controls/Chips';
import { Card } from '../../components/layout/Card';
import { Headline } from '../../components/text/Figure';
import { distanceMeasure } from '../../modules/format/measures';
import { useStores } from '../../stores/useStores';

const METHOD = 'Your distance through each year, lined up by date. Today counts in the comparison once it has a run.';

const Lead = observer(function Lead() {
  const { form, settings } = useStores();
  const { leadM, comparedYear, years } = form;
  const { units } = settings;
  if (leadM === null || !comparedYear) {
    const { distanceM, partial } = years[years.length - 1];
    const note = partial || comparedYear ? 'This year. A year with locked runs is not compared.' : 'This year';
    return <Headline tone="distance" measure={distanceMeasure(distanceM, units, 0)} note={note} />;
  }
  const [{ value, unit }] = distanceMeasure(Math.abs(leadM), units, 0);
  const lead = value === '0' ? { value: 'Level' } : { value, unit: `${unit} ${leadM > 0 ? 'ahead' : 'behind'}` };
  return <Headline tone="distance" measure={[lead]} note={`Against ${comparedYear.year} by this date`} />;
});

export const YearCard = observer(function YearCard() {
  const { form, settings } = useStores();
  const { years, comparedYear } = form;
  const earlier = years.slice(0, -1).map(({ year }) => ({ value: year, label: String(year) }));
  return (
    <Card title="Year over year" info={METHOD}>
      <Lead />
      <YearChart years={years} compared={comparedYear} units={settings.units} />
      {comparedYear && earlier.length > 1 && (
        <Chips
          label="Compare with"
          options={earlier.reverse()}
          value={comparedYear.year}
          onChange={(year) => form.compareWith(year)}
        />
      )}
    </Card>
  );
});
