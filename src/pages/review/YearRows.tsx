import { observer } from 'mobx-react';
import { ListRow } from '../../components/controls/ListRow';
import { Card } from '../../components/layout/Card';
import { GrowingRows } from '../../components/layout/GrowingRows';
import { Rows } from '../../components/layout/Rows';
import type { YearReview } from '../../interfaces/review';
import { distanceTitle, effortMarks } from '../../modules/format/bests';
import { formatMonthName, formatShortDate } from '../../modules/format/dates';
import { formatClock, formatDistance, formatRuns } from '../../modules/format/measures';
import { formatDifference } from '../../modules/format/trends';
import { dotted, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useOpenPeriod, useOpenRun, useStack } from '../navigation';
import { RunItem } from '../parts/RunItem';

const Highlights = observer(function Highlights({ shown }: { shown: YearReview }) {
  const { review, settings } = useStores();
  const { units } = settings;
  const [openRun, openPeriod, stack] = [useOpenRun(), useOpenPeriod(), useStack()];
  const { year, biggestMonth: month, biggestWeek: week, longest } = shown;
  const [favourite, fitness] = [review.favouriteRouteOf(year), review.fitnessOf(year)];
  const verdict = fitness?.trend.verdict;
  const lengthOf = ({ distanceM }: { distanceM: number }) => [formatDistance(distanceM, units, 1)];
  return (
    <Card>
      <Rows>
        {longest && (
          <ListRow
            caption={t('Longest run')}
            title={formatShortDate(longest.day)}
            values={lengthOf(longest)}
            onPress={() => openRun(longest)}
          />
        )}
        {month && (
          <ListRow
            caption={t('Biggest month')}
            title={formatMonthName(month.from, 'long')}
            values={lengthOf(month)}
            onPress={() => openPeriod(month, 'month')}
          />
        )}
        {week && (
          <ListRow
            caption={t('Biggest week')}
            title={t('{from} – {to}', { from: formatShortDate(week.from), to: formatShortDate(week.to) })}
            values={lengthOf(week)}
            onPress={() => openPeriod(week, 'week')}
          />
        )}
        {favourite && (
          <ListRow
            caption={t('Most-run route')}
            title={favourite.route.name}
            values={[formatRuns(favourite.runs)]}
            onPress={() => stack.navigate('RouteDetail', { number: favourite.route.number })}
          />
        )}
        {verdict && (
          <ListRow
            caption={t('Fitness, as pace at {bpm} bpm', { bpm: fitness.bpm })}
            title={t('{from} – {to}', {
              from: formatMonthName(verdict.earlier.middleDay),
              to: formatMonthName(verdict.latest.middleDay),
            })}
            values={[verdict.kind === 'steady' ? t('Steady') : formatDifference('fitness', verdict, units)]}
            onPress={() => openPeriod(shown, 'year')}
          />
        )}
      </Rows>
    </Card>
  );
});

/** What the runner lacks is left out. */
export const YearRows = observer(function YearRows({ shown }: { shown: YearReview }) {
  const { review } = useStores();
  const openRun = useOpenRun();
  const [bests, races] = [review.bestsOf(shown.year), review.racesOf(shown.year)];
  return (
    <>
      <Highlights shown={shown} />
      {bests.length > 0 && (
        <Card title={t('New bests')}>
          <Rows>
            {bests.map((effort) => (
              <ListRow
                key={effort.distance}
                title={distanceTitle(effort.distance)}
                tone="best"
                note={dotted(formatShortDate(effort.run.day), effortMarks(effort))}
                values={[formatClock(effort.durationSec)]}
                onPress={() => openRun(effort.run)}
              />
            ))}
          </Rows>
        </Card>
      )}
      {races.length > 0 && (
        <Card title={t('Races')}>
          <GrowingRows items={races} first={5} more={20}>
            {(run) => <RunItem key={run.id} run={run} />}
          </GrowingRows>
        </Card>
      )}
    </>
  );
});
