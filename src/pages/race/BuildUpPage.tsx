import { observer } from 'mobx-react';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { buildUpAnswer } from '../../modules/format/race';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { LimitBanner } from '../parts/RunsScreen';
import { BuildUpBricks, LongestRow } from './BuildUpParts';

/** The weeks before an earlier race. */
export const BuildUpPage = observer(function BuildUpPage({ route }: PageProps<'BuildUp'>) {
  const { runs, race, settings } = useStores();
  const run = runs.findVisible(route.params.runId);
  const buildUp = run && race.buildUpTo(run);
  useClosesWhenGone(!buildUp, null);
  if (!buildUp) return null;
  const { headline, line } = buildUpAnswer(buildUp, settings.units);
  return (
    <Screen bare="bottom">
      {buildUp.weeks[0].partial && <LimitBanner />}
      <Card title={headline} line={line}>
        <BuildUpBricks weeks={buildUp.weeks} />
        <LongestRow buildUp={buildUp} />
      </Card>
    </Screen>
  );
});
