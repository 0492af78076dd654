import { observer } from 'mobx-react';
import { TrackOutline } from '../../components/runs/TrackOutline';
import type { RunDetailStore } from '../../stores/screens/RunDetailStore';
import { useStores } from '../../stores/useStores';

/** The outline, with the dots that follow the finger. */
export const RunOutline = observer(function RunOutline({
  detail,
  height,
}: {
  detail: RunDetailStore;
  height?: number;
}) {
  const { units } = useStores().settings;
  const { outline, profile, ghost } = detail;
  return (
    outline && (
      <TrackOutline
        outline={outline}
        profile={profile}
        runnerMs={ghost.fingerMs}
        ghostMs={ghost.ghostMs}
        height={height}
        units={units}
      />
    )
  );
});
