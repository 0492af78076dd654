import { observer } from 'mobx-react';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { HeaderButton } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Settling } from '../../components/layout/Settling';
import { Hint } from '../../components/text/messages';
import { formatDay } from '../../modules/format/dates';
import { formatFailure, skippedMessage } from '../../modules/format/messages';
import { formatNoSplits } from '../../modules/format/runDetail';
import { sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { WhyMissing } from '../parts/NoRuns';
import { whyRunIsGone } from '../parts/whyRunIsGone';
import { ComparisonCard } from './ComparisonCard';
import { CorrectionCard } from './CorrectionCard';
import { FoldsCard } from './FoldsCard';
import { AlikeCard } from './RunCloud';
import { RunTop } from './RunTop';
import { SplitsCard } from './SplitsCard';

export const RunDetailPage = observer(function RunDetailPage({ route, navigation }: PageProps<'RunDetail'>) {
  const stores = useStores();
  const { runId } = route.params;
  const detail = useMemo(() => stores.openRun(runId), [stores, runId]);
  const { run, failure, skippedKinds, splits } = detail;

  // Again after each sync and each read by the pass, as samples and tracks can arrive late.
  const { finishedCount } = stores.sync;
  const [summary, rivalSummary] = [run, detail.ghost.rival].map((each) => each?.summary);
  useEffect(() => void detail.load(), [detail, finishedCount, run?.id, summary, rivalSummary]);

  const title = run ? formatDay(run.day) : '';
  useLayoutEffect(() => {
    const edit = () => navigation.navigate('EditRun', { runId });
    navigation.setOptions({ title, headerRight: () => <HeaderButton label={t('Edit')} onPress={edit} /> });
  }, [navigation, title, runId]);

  useClosesWhenGone(!run, run ? null : whyRunIsGone(stores, runId));
  if (!run) return null;
  return (
    <Screen bare="bottom">
      {/* Off its route, a run has another comparison, and all beneath that moves. */}
      <Settling on={stores.routes.of(run) === null}>
        <RunTop run={run} detail={detail} />
        <CorrectionCard run={run} />
        {failure && (
          <Notice
            message={sentences(t('This run’s details couldn’t be read.'), formatFailure(failure))}
            onPress={() => void detail.load()}
          />
        )}
        <ComparisonCard run={run} detail={detail} />
        <SplitsCard detail={detail} />
        {detail.cloud && <AlikeCard run={run} />}
        <FoldsCard run={run} detail={detail} />
        {skippedKinds.length > 0 && <Hint>{skippedMessage(skippedKinds)}</Hint>}
        {splits?.reason && <Hint>{formatNoSplits(splits.reason)}</Hint>}
        {detail.mayLackAccess && <WhyMissing />}
      </Settling>
    </Screen>
  );
});
