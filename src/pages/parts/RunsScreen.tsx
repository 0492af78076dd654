import { observer } from 'mobx-react';
import type { ReactNode, Ref } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { UnlockBanner } from '../../components/feedback/UnlockBanner';
import { Screen } from '../../components/layout/Screen';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { EntriesNotice } from './EntriesNotice';
import { NoRuns } from './NoRuns';
import { SyncFailureNotice } from './SyncStatus';

interface Props {
  title: string;
  action?: ReactNode;
  /** Shown only when there are runs. */
  children: ReactNode;
  /** Shown above the empty state. */
  withoutRuns?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollViewInstance>;
}

export const LimitBanner = observer(function LimitBanner() {
  const { runs, coverage } = useStores();
  const stack = useStack();
  const { latestRuns } = coverage.ofWorkouts;
  return (
    latestRuns !== null && (
      <UnlockBanner analysed={latestRuns} total={runs.listedCount} onPress={() => stack.navigate('Unlock')} />
    )
  );
});

/** A tab: it refreshes when pulled, and says which runs it covers. */
export const RunsScreen = observer(function RunsScreen({
  title,
  action,
  children,
  withoutRuns,
  footer,
  scrollRef,
}: Props) {
  const { runs, pipeline } = useStores();
  return (
    <Screen bare="top" title={title} action={action} scrollRef={scrollRef} onRefresh={() => pipeline.retry()}>
      <EntriesNotice />
      {runs.listedCount === 0 ? (
        <>
          {withoutRuns}
          <NoRuns />
        </>
      ) : (
        <>
          <SyncFailureNotice />
          <LimitBanner />
          {children}
        </>
      )}
      {footer}
    </Screen>
  );
});
