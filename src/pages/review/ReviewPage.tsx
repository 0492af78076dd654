import { observer } from 'mobx-react';
import { useState } from 'react';
import { Chips } from '../../components/controls/Chips';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/flex';
import { Rows } from '../../components/layout/Rows';
import { Screen } from '../../components/layout/Screen';
import { RingsChart } from '../../components/rings/RingsChart';
import { FigureRow } from '../../components/text/Figure';
import { Text } from '../../components/text/Text';
import type { Totals } from '../../interfaces/analysis';
import type { Rings } from '../../interfaces/review';
import { formatLongMonth } from '../../modules/format/dates';
import {
  distanceMeasure,
  formatDistance,
  formatRuns,
  measure,
  roundTimeMeasure,
  runsLabel,
} from '../../modules/format/measures';
import { formatYearChange } from '../../modules/format/review';
import { dotted, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, useOpenRun, type PageProps } from '../navigation';
import { LimitBanner } from '../parts/RunsScreen';
import { YearRows } from './YearRows';

/** The first screenful, which is the one that a runner sends. */
const Poster = observer(function Poster({
  title,
  line,
  rings,
  totals,
}: {
  title: string;
  line: string | null;
  rings: Rings;
  totals: Totals;
}) {
  const { units } = useStores().settings;
  const openRun = useOpenRun();
  const hasRuns = totals.runs > 0;
  return (
    <>
      <Column>
        <Text variant="largeTitle" role="heading">
          {title}
        </Text>
        {line !== null && <Text tone="secondary">{line}</Text>}
      </Column>
      <RingsChart
        rings={rings}
        figure={hasRuns ? distanceMeasure(totals.distanceM, units, 0) : null}
        units={units}
        onOpen={openRun}
      />
      {hasRuns && (
        <Card>
          <FigureRow
            figures={[
              { label: runsLabel(totals.runs), measure: measure(totals.runs) },
              { label: t('Time'), measure: roundTimeMeasure(totals.durationSec) },
              { label: t('Average distance'), measure: distanceMeasure(totals.distanceM / totals.runs, units, 1) },
            ]}
          />
        </Card>
      )}
    </>
  );
});

const OneYear = observer(function OneYear({ year }: { year: number }) {
  const { review, settings } = useStores();
  const shown = review.of(year);
  return (
    <>
      {shown.partial && <LimitBanner />}
      <Poster
        title={t('Your {year}', { year })}
        line={formatYearChange(shown, settings.units)}
        rings={review.ringOf(year)}
        totals={shown.totals}
      />
      {shown.totals.runs > 0 && <YearRows shown={shown} />}
    </>
  );
});

const AllYears = observer(function AllYears({ onChoose }: { onChoose: (year: number) => void }) {
  const { review, overview, runs, settings } = useStores();
  const years = overview.barsOf('year').filter((bar) => bar.runs > 0);
  return (
    <>
      <LimitBanner />
      <Poster
        title={t('All years')}
        line={t('Since {month}', { month: formatLongMonth(runs.horizon.startDay) })}
        rings={review.allRings}
        totals={overview.totals}
      />
      <Card>
        <Rows>
          {years.reverse().map(({ from, distanceM, runs: count, partial }) => (
            <ListRow
              key={from}
              title={from.slice(0, 4)}
              values={[
                dotted(formatRuns(count), formatDistance(distanceM, settings.units, 0), partial && t('Partial')),
              ]}
              onPress={() => onChoose(Number(from.slice(0, 4)))}
            />
          ))}
        </Rows>
      </Card>
    </>
  );
});

export const ReviewPage = observer(function ReviewPage({ route }: PageProps<'Review'>) {
  const { years } = useStores().review;
  const [chosen, setChosen] = useState<number | null>(route.params.year);
  useClosesWhenGone(years.length === 0, null);
  if (years.length === 0) return null;
  // A year without a run has no review, and the one before it stands in.
  const year = chosen === null ? null : (years.find((each) => each <= chosen) ?? years[0]);
  const options = [
    { value: null, label: t('All years') },
    ...years.map((each) => ({ value: each, label: String(each) })),
  ];
  return (
    <Screen key={year} bare="bottom">
      <Chips<number | null> label={t('Year')} options={options} value={year} onChange={setChosen} />
      {year === null ? <AllYears onChoose={setChosen} /> : <OneYear year={year} />}
    </Screen>
  );
});
