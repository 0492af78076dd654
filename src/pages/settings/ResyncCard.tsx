import { observer } from 'mobx-react';
import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Hint, Status } from '../../components/text/messages';
import { formatRuns } from '../../modules/format/measures';
import { formatFailure } from '../../modules/format/messages';
import { sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

export const ResyncCard = observer(function ResyncCard() {
  const { runs, sync, pipeline } = useStores();
  const [state, setState] = useState<'idle' | 'busy' | 'done'>('idle');
  function resync() {
    setState('busy');
    void pipeline.resyncAll().then(() => setState('done'));
  }
  function result(): string {
    if (sync.failure) return sentences(t('The sync failed.'), formatFailure(sync.failure));
    if (runs.listedCount > 0) return t('Up to date: {runs}.', { runs: formatRuns(runs.listedCount) });
    return runs.unmeasured.length > 0
      ? t('No run in Health has a distance.')
      : t('No runs readable. Allow access in the system Settings under Health.');
  }
  return (
    <Card title={t('Health data')}>
      <Hint>{t('Reads every run from Health again. Your shoes, routes and choices are kept.')}</Hint>
      <Button kind="tinted" label={t('Resync all')} busy={state === 'busy'} onPress={resync} />
      {state === 'done' && (
        <Status tone={sync.failure ? 'error' : 'text'} align="center">
          {result()}
        </Status>
      )}
    </Card>
  );
});
