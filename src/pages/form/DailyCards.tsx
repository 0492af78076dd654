import { observer } from 'mobx-react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Hint } from '../../components/text/messages';
import { formatFailure } from '../../modules/format/messages';
import { sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { TrendCard } from '../parts/Trends';

export const DailyCards = observer(function DailyCards() {
  const { daily, form, sync, pipeline } = useStores();
  const shared = { trends: form.trends, isDaily: true };
  return (
    <>
      {daily.failure && !sync.failure && (
        <Notice
          message={sentences(t('VO₂max and resting heart rate couldn’t be read.'), formatFailure(daily.failure))}
          onPress={() => void pipeline.retry()}
        />
      )}
      {daily.needsPrompt ? (
        <Card title={t('VO₂max and resting heart rate')}>
          <Hint>{t('Both show how your fitness changes. Health asks you before the app may read them.')}</Hint>
          <Button label={t('Continue')} onPress={() => void pipeline.connectDaily()} />
        </Card>
      ) : (
        <>
          <TrendCard {...shared} metric="vo2max" />
          <TrendCard {...shared} metric="restingHr" />
        </>
      )}
    </>
  );
});
