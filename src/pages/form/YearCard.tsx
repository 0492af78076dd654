import { observer } from 'mobx-react';
import { YearChart } from '../../components/charts/YearChart';
import { Chips } from '../../components/controls/Chips';
import { Card } from '../../components/layout/Card';
import { Fold } from '../../components/layout/Fold';
import { Rows } from '../../components/layout/Rows';
import { Headline } from '../../components/text/Figure';
import { Caption } from '../../components/text/messages';
import { yearHeadline } from '../../modules/format/periods';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

const method = () =>
  t('Your distance through each year, lined up by date. Today counts in the comparison once it has a run.');

export const YearCard = observer(function YearCard() {
  const { form, settings } = useStores();
  const { years, lead } = form;
  const { units } = settings;
  const { current, other } = lead;
  const options = years.map(({ year }) => ({ value: year, label: String(year) })).reverse();
  return (
    <Card title={t('Year over year')} info={method()}>
      <Headline tone="distance" {...yearHeadline(lead, units)} />
      <YearChart
        years={years}
        current={current}
        compared={other}
        units={units}
        date={lead.date}
        onChoose={(date) => form.chooseDate(date)}
      />
      {other && years.length > 2 && (
        <Rows>
          <Fold label={t('Years')} value={t('{year} against {other}', { year: current.year, other: other.year })}>
            {() => (
              <>
                <Chips
                  label={t('Year')}
                  options={options}
                  value={current.year}
                  onChange={(year) => form.showYear(year)}
                />
                <Caption>{t('Compare with')}</Caption>
                <Chips
                  label={t('Compare with')}
                  options={options.filter(({ value }) => value !== current.year)}
                  value={other.year}
                  onChange={(year) => form.compareWith(year)}
                />
              </>
            )}
          </Fold>
        </Rows>
      )}
    </Card>
  );
});
