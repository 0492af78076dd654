import { observer } from 'mobx-react';
import { TextButton } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Row, WideFill } from '../../components/layout/flex';
import { Rows } from '../../components/layout/Rows';
import { Text } from '../../components/text/Text';
import type { Run } from '../../interfaces/run';
import { duelVerdict, formatClaim, formatPeerLine } from '../../modules/format/comparison';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { RunItem } from '../parts/RunItem';
import { UnmeasuredItem } from '../parts/UnmeasuredItem';
import { WornOutBadge } from '../parts/WornOutBadge';

/** What the run's own page says of it. */
const Verdict = observer(function Verdict({ run }: { run: Run }) {
  const { comparisons, coverage, settings } = useStores();
  function verdict(): string | null {
    const like = comparisons.likeRunsOf(run);
    if (like) return duelVerdict(run, comparisons.duelOf(run, like), null, settings.units).headline;
    const peers = comparisons.peersOf(run);
    if (peers) return formatPeerLine(peers, settings.units);
    // The row has its medal already.
    const claim = comparisons.claimOf(run);
    return claim && claim.kind !== 'bests' ? formatClaim(claim, coverage.whole) : null;
  }
  const text = verdict();
  return text !== null && <Text variant="callout">{text}</Text>;
});

export const LatestRunCard = observer(function LatestRunCard() {
  const { runs } = useStores();
  const [[run], [unmeasured]] = [runs.visible, runs.unmeasured];
  const stack = useStack();
  return (
    <Card>
      <Rows>
        {unmeasured?.startMs > (run?.startMs ?? 0) && <UnmeasuredItem recording={unmeasured} />}
        {run && <RunItem run={run} />}
        <Row $gap="md" $wrap>
          <WideFill>{run && <Verdict run={run} />}</WideFill>
          <TextButton variant="callout" label={t('All runs')} onPress={() => stack.navigate('RunList')} />
        </Row>
      </Rows>
      {run && <WornOutBadge run={run} />}
    </Card>
  );
});
