import { observer } from 'mobx-react';
import { ListRow } from '../../components/controls/ListRow';
import { Thumbnail } from '../../components/runs/Thumbnail';
import type { Route } from '../../interfaces/routes';
import { formatDate } from '../../modules/format/dates';
import { formatDistance, formatRuns } from '../../modules/format/measures';
import { formatRouteBest } from '../../modules/format/routes';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

/** With its shape, length and last run, so that "Route 17" can be told from the others. */
export const RouteItem = observer(function RouteItem({ route, onPress }: { route: Route; onPress: () => void }) {
  const { units } = useStores().settings;
  const [best] = route.ranked;
  const latest = route.runs.at(0);
  return (
    <ListRow
      leading={<Thumbnail signature={route.shape?.signature} icon="route" />}
      caption={latest && t('Last run {date}', { date: formatDate(latest.day) })}
      title={route.name}
      note={route.lengthM === null ? undefined : formatDistance(route.lengthM, units, 1)}
      values={[formatRuns(route.runs.length), ...(best ? [formatRouteBest(best, route, units)] : [])]}
      onPress={onPress}
    />
  );
});
