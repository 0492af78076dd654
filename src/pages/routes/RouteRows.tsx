import { GrowingRows } from '../../components/layout/GrowingRows';
import type { Route } from '../../interfaces/routes';
import { RouteItem } from './RouteItem';

const MORE_AT_A_TIME = 30;

/** The first few routes, and more on request. */
export function RouteRows({
  routes,
  first,
  onChoose,
}: {
  routes: readonly Route[];
  first: number;
  onChoose: (route: Route) => void;
}) {
  return (
    <GrowingRows items={routes} first={first} more={MORE_AT_A_TIME}>
      {(route) => <RouteItem key={route.number} route={route} onPress={() => onChoose(route)} />}
    </GrowingRows>
  );
}
