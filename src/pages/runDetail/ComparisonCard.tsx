import { observer } from 'mobx-react';
import { useState } from 'react';
import { View } from 'react-native';
import { GHOST_HEIGHT, GhostChart } from '../../components/charts/GhostChart';
import { PaceColumns } from '../../components/charts/PaceColumns';
import { QuietLink, TextButton } from '../../components/controls/Button';
import { WheelPicker } from '../../components/controls/WheelPicker';
import { Card, CardFoot } from '../../components/layout/Card';
import type { Duel, Gap, LikeRuns } from '../../interfaces/comparison';
import type { Run } from '../../interfaces/run';
import { duelVerdict, formatOtherDay, formatResult, peerVerdict } from '../../modules/format/comparison';
import { repColumns } from '../../modules/format/sessions';
import { dotted, t } from '../../modules/format/words';
import type { GhostStore } from '../../stores/screens/GhostStore';
import type { RunDetailStore } from '../../stores/screens/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { useOpenRun } from '../navigation';
import { RunCloud } from './RunCloud';

const Ghost = observer(function Ghost({ ghost, gap, otherName }: { ghost: GhostStore; gap: Gap; otherName: string }) {
  const { units } = useStores().settings;
  return (
    <GhostChart
      gap={gap}
      otherName={otherName}
      atMs={ghost.fingerMs}
      onPoint={(atMs) => ghost.point(atMs)}
      units={units}
    />
  );
});

const RepsBeside = observer(function RepsBeside({ run, other }: { run: Run; other: Run }) {
  const { comparisons, settings } = useStores();
  const [own, theirs] = [run, other].map(
    ({ summary }) => summary?.session && comparisons.describeSession(summary.session),
  );
  if (!own || !theirs) return null;
  return (
    <PaceColumns
      summary={t('These reps, each beside that of {date} in grey.', { date: formatOtherDay(other, run) })}
      columns={repColumns(own, settings.units)}
      others={repColumns(theirs, settings.units).map(({ paceSecPerKm }) => paceSecPerKm)}
    />
  );
});

/** The last and the fastest come first. */
const Choices = observer(function Choices({
  run,
  ghost,
  like,
  other,
}: {
  run: Run;
  ghost: GhostStore;
  like: LikeRuns;
  other: Run;
}) {
  const { comparisons, settings } = useStores();
  const options = [...new Set([like.last, like.fastest, ...like.runs])].map((each) => ({
    value: each.id,
    label: dotted(
      each === like.last && t('Last'),
      each === like.fastest && t('Fastest'),
      formatOtherDay(each, run),
      formatResult(comparisons.duelOf(run, like, each), settings.units),
    ),
  }));
  return (
    <WheelPicker
      label={t('Compare with')}
      options={options}
      value={other.id}
      onChange={async (id) => ghost.choose(id)}
    />
  );
});

const DuelCard = observer(function DuelCard({ run, detail, duel }: { run: Run; detail: RunDetailStore; duel: Duel }) {
  const { ghost } = detail;
  const { units } = useStores().settings;
  const openRun = useOpenRun();
  const [isChoosing, setIsChoosing] = useState(false);
  const { like, gap, isLoading } = ghost;
  const { other } = duel;
  const otherName = formatOtherDay(other, run);
  const { headline, line } = duelVerdict(run, duel, gap && ghost.aheadSec, units);
  return (
    <Card title={headline} line={line}>
      {gap && <Ghost ghost={ghost} gap={gap} otherName={otherName} />}
      {isLoading && <View style={{ height: GHOST_HEIGHT }} />}
      {duel.sort === 'session' && <RepsBeside run={run} other={other} />}
      <RunCloud detail={detail} />
      <CardFoot>
        <QuietLink label={dotted(otherName, formatResult(duel, units))} onPress={() => openRun(other)} />
        {like && like.runs.length > 1 && (
          <TextButton
            variant="callout"
            label={t('Compare with…')}
            aria-expanded={isChoosing}
            onPress={() => setIsChoosing(!isChoosing)}
          />
        )}
      </CardFoot>
      {like && isChoosing && <Choices run={run} ghost={ghost} like={like} other={other} />}
    </Card>
  );
});

/** How was that? Against its counterpart, or else among all the others. */
export const ComparisonCard = observer(function ComparisonCard({ run, detail }: { run: Run; detail: RunDetailStore }) {
  const { comparisons, settings } = useStores();
  const { duel } = detail.ghost;
  if (duel) return <DuelCard run={run} detail={detail} duel={duel} />;
  if (!detail.cloud) return null;
  const peers = comparisons.peersOf(run);
  const verdict = peers && peerVerdict(peers, settings.units);
  return (
    <Card
      title={verdict?.headline ?? t('Among your runs')}
      line={verdict?.line}
      info={t(
        'Each dot is a run. Similar runs are those of the same kind, within 20% of this length, in the 90 days before.',
      )}
    >
      <RunCloud detail={detail} />
    </Card>
  );
});
