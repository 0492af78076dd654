import { observer } from 'mobx-react';
import { QuietLink } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Fold } from '../../components/layout/Fold';
import { Rows } from '../../components/layout/Rows';
import type { Run } from '../../interfaces/run';
import { t } from '../../modules/format/words';
import type { RunDetailStore } from '../../stores/screens/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { WornOutBadge } from '../parts/WornOutBadge';
import { AlongTheWay, MoreFigures, RunZones } from './BodyFolds';
import { EffortRows } from './EffortRows';
import { RecordingRows } from './RecordingRows';
import { RouteFold } from './RouteFold';
import { RunTables } from './RunTables';
import { ShoePicker } from './ShoePicker';

/** The rest of the run, a row for each subject that it has. */
export const FoldsCard = observer(function FoldsCard({ run, detail }: { run: Run; detail: RunDetailStore }) {
  const { shoes, routes, race } = useStores();
  const stack = useStack();
  const { profile, zones, session, laps, splitGroups, copies } = detail;
  const hasOwnTables = session !== null || (!splitGroups && laps.length > 0);
  const hasRoutes = routes.origins.length > 0;
  return (
    <Card>
      <Rows>
        {race.buildUpTo(run) && (
          <QuietLink tone="text" label={t('Build-up')} onPress={() => stack.navigate('BuildUp', { runId: run.id })} />
        )}
        {hasOwnTables && (
          <Fold label={session ? t('Reps and splits') : t('Laps')}>{() => <RunTables detail={detail} />}</Fold>
        )}
        {profile && <Fold label={t('Along the way')}>{() => <AlongTheWay detail={detail} profile={profile} />}</Fold>}
        {zones && (
          <Fold label={t('Heart rate zones')}>
            {() => <RunZones zones={zones} isEstimate={Boolean(detail.heartRateCourse?.isEstimate)} />}
          </Fold>
        )}
        <Fold label={t('Form and figures')}>{() => <MoreFigures run={run} detail={detail} />}</Fold>
        <Fold label={t('Fastest efforts')}>{() => <EffortRows run={run} />}</Fold>
        {hasRoutes && <RouteFold run={run} />}
        {shoes.wear.length > 0 && (
          <Fold label={t('Shoe')} value={shoes.wearOf(run)?.label ?? t('None')}>
            {() => <ShoePicker run={run} />}
          </Fold>
        )}
        <Fold
          label={t('Recording')}
          value={
            copies.length > 0 ? t('{app} and others', { app: run.recording.sourceName }) : run.recording.sourceName
          }
        >
          {() => <RecordingRows run={run} copies={copies} />}
        </Fold>
      </Rows>
      <WornOutBadge run={run} />
    </Card>
  );
});
