import { observer } from 'mobx-react';
import { ProfileChart } from '../../components/charts/ProfileChart';
import { Card } from '../../components/layout/Card';
import { TrackOutline } from '../../components/runs/TrackOutline';
import { Hint } from '../../components/text/messages';
import { t } from '../../modules/format/words';
import type { RunDetailStore } from '../../stores/RunDetailStore';
import { useStores } from '../../stores/useStores';

/** The run along its ground, and along its distance. */
export const CourseCards = observer(function CourseCards({ detail }: { detail: RunDetailStore }) {
  const { units } = useStores().settings;
  const { outline, profile, splits } = detail;
  return (
    <>
      {outline && (
        <Card title={t('Track')}>
          <TrackOutline outline={outline} profile={profile} splits={splits?.splits} units={units} />
        </Card>
      )}
      {profile && (
        <Card title={t('Along the way')}>
          <ProfileChart profile={profile} units={units} />
          {detail.lacksHeights && (
            <Hint>{t('The GPS track misses part of this run, so its height there isn’t known.')}</Hint>
          )}
        </Card>
      )}
    </>
  );
});
