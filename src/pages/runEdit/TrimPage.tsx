import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { Progress } from '../../components/feedback/Progress';
import { Card } from '../../components/layout/Card';
import { Fill, Row } from '../../components/layout/flex';
import { Screen } from '../../components/layout/Screen';
import { TrimChart } from '../../components/runs/TrimChart';
import { TrimmedOutline } from '../../components/runs/TrimmedOutline';
import { Headline } from '../../components/text/Figure';
import { Hint, Status } from '../../components/text/messages';
import { distanceMeasure, formatClock, paceText } from '../../modules/format/measures';
import { formatProblem } from '../../modules/format/problems';
import { formatWithoutJumps } from '../../modules/format/runDetail';
import { dotted, t } from '../../modules/format/words';
import type { TrimEnd, TrimStore } from '../../stores/drafts/TrimStore';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, type PageProps } from '../navigation';
import { DiscardQuestion } from '../parts/DiscardQuestion';

const TrimFields = observer(function TrimFields({ trim }: { trim: TrimStore }) {
  const { settings, runs } = useStores();
  const { units } = settings;
  const { profile, outline, seconds, left, lostM } = trim;
  const field = (end: TrimEnd, label: string) => (
    <Field label={label} keyboardType="numbers-and-punctuation" {...trim.fieldOf(end)} />
  );
  return (
    <Screen bare="bottom">
      <Card>
        <Headline
          tone="distance"
          measure={distanceMeasure(left.distanceM, units)}
          note={dotted(formatClock(left.durationSec), left.distanceM > 0 && paceText(runs.paceOf(left), units))}
        />
        {lostM > 0 && <Hint>{formatWithoutJumps(lostM, units)}</Hint>}
        {outline && (
          <TrimmedOutline outline={outline} fromMs={trim.movingMsAt(seconds.from)} toMs={trim.movingMsAt(seconds.to)} />
        )}
        {profile && (
          <TrimChart
            profile={profile}
            totalSec={trim.totalSec}
            seconds={seconds}
            units={units}
            onMove={(end, atSec) => trim.move(end, atSec)}
          />
        )}
        <Row $gap="md" style={{ alignItems: 'flex-end' }}>
          <Fill>{field('from', t('Start at'))}</Fill>
          <Fill>{field('to', t('End at'))}</Fill>
        </Row>
      </Card>
      {trim.failure !== null && <Status tone="error">{formatProblem(trim.failure)}</Status>}
      <Button label={t('Save')} busy={trim.state === 'saving'} onPress={() => void trim.submit()} />
      <DiscardQuestion hasUnsavedChanges={trim.hasUnsavedChanges} />
    </Screen>
  );
});

export const TrimPage = observer(function TrimPage({ route }: PageProps<'Trim'>) {
  const stores = useStores();
  const [run] = useState(() => stores.runs.find(route.params.runId));
  const [trim, setTrim] = useState<TrimStore | 'failed' | null>(null);
  useEffect(() => {
    if (!run) return;
    stores.trimRun(run).then(setTrim, (error: unknown) => {
      stores.logFailure('opening a run to trim', error);
      setTrim('failed');
    });
  }, [stores, run]);
  useClosesWhenGone(!run || (trim !== 'failed' && trim?.state === 'done'), null);
  if (trim && trim !== 'failed') return <TrimFields trim={trim} />;
  return (
    <Screen bare="bottom">
      {trim ? (
        <Status tone="error">{t('This run’s details couldn’t be read.')}</Status>
      ) : (
        <Progress label={t('Reading this run…')} />
      )}
    </Screen>
  );
});
