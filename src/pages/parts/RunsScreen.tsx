import { observer } from 'mobx-react';
import type { ReactNode } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { UnlockBanner } from '../../components/feedback/UnlockBanner';
import { Screen } from '../../components/layout/Screen';
import { FAILURE_MESSAGES } from '../../modules/format/messages';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { NoRuns } from './NoRuns';
import { SyncFailureNotice } from './SyncStatus';

interface Props {
  title: string;
  action?: ReactNode;
  /** Shown only when there are runs. */
  children: ReactNode;
  footer?: ReactNode;
}

const EntriesNotice = observer(function EntriesNotice() {
  const { entries, notices } = useStores();
  if (entries.isUnreadable) {
    return (
      <Notice
        message={`Your shoes, routes and choices couldn’t be loaded. ${FAILURE_MESSAGES.storage}`}
        onPress={() => void entries.load()}
      />
    );
  }
  if (!entries.wasSetAside) return null;
  return (
    <Notice
      message="The file with your shoes, route names and choices was damaged. It has been set aside, and a new one started. Your runs are not affected."
      label="OK"
      onPress={() => void notices.ifFailed(entries.acknowledgeSetAside())}
    />
  );
});

export const LimitBanner = observer(function LimitBanner() {
  const { runs } = useStores();
  const stack = useStack();
  return (
    runs.isLimited && (
      <UnlockBanner
        analysed={runs.visible.length}
        total={runs.counted.length}
        onPress={() => stack.navigate('Unlock')}
      />
    )
  );
});

/** A tab: it refreshes when pulled, and says which runs it covers. */
export const RunsScreen = observer(function RunsScreen({ title, action, children, footer }: Props) {
  const { runs, sync } = useStores();
  return (
    <Screen bare="top" title={title} action={action} onRefresh={() => sync.sync()}>
      <EntriesNotice />
      {runs.counted.length === 0 ? (
        <NoRuns />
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
