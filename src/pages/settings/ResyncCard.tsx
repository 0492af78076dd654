import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Hint, Status } from '../../components/text/messages';
import { formatCount } from '../../modules/format/measures';
import { FAILURE_MESSAGES } from '../../modules/format/messages';
import { useStores } from '../../stores/useStores';

export const ResyncCard = observer(function ResyncCard() {
  const { runs, sync, pipeline } = useStores();
  const [state, setState] = useState<'idle' | 'busy' | 'done'>('idle');
  function resync() {
    setState('busy');
    void pipeline.resyncAll().then(() => setState('done'));
  }
  function result(): string {
    if (sync.failure) return `The sync failed. ${FAILURE_MESSAGES[sync.failure]}`;
    if (runs.counted.length > 0) return `Up to date: ${formatCount(runs.counted.length, 'run')}.`;
    return runs.lackDistance
      ? 'No run in Health has a distance.'
      : 'No runs readable. Allow access in the system Settings under Health.';
  }
  return (
    <Card title="Health data">
      <Hint>Reads every run from Health again. Your shoes, routes and choices are kept.</Hint>
      <Button kind="tinted" label="Resync all" busy={state === 'busy'} onPress={resync} />
      {state === 'done' && (
        <Status tone={sync.failure ? 'error' : 'text'} align="center">
          {result()}
        </Status>
      )}
    </Card>
  );
});
