import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { UnlockBanner } from '../../components/UnlockBanner';
import { useStores } from '../../stores/useStores';
import { useStack } from '../routes';
import { NoRuns } from './NoRuns';
import { SyncFailureNotice } from './SyncStatus';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A tab: it refreshes when pulled, says which runs it covers, and shows its children only when there are some. */
export const RunsScreen = observer(function RunsScreen({ title, action, children }: Props) {
  const { runs, sync } = useStores();
  const stack = useStack();
  return (
    <Screen bare="top" title={title} action={action} onRefresh={() => sync.sync()}>
      {runs.counted.length === 0 ? (
        <NoRuns />
      ) : (
        <>
          <SyncFailureNotice />
          {runs.isLimited && (
            <UnlockBanner
              analysed={runs.visible.length}
              total={runs.counted.length}
              onPress={() => stack.navigate('Unlock')}
            />
          )}
          {children}
        </>
      )}
    </Screen>
  );
});
