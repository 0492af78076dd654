import { observer } from 'mobx-react';
import { ListRow } from '../../components/controls/ListRow';
import { Thumbnail } from '../../components/runs/Thumbnail';
import type { Run } from '../../interfaces/run';
import { formatHeldBests } from '../../modules/format/bests';
import { formatStart } from '../../modules/format/dates';
import { kindMark } from '../../modules/format/kinds';
import { bpmMeasure, distanceMeasure, formatClock, measureText, paceMeasure } from '../../modules/format/measures';
import { sessionHeadline } from '../../modules/format/sessions';
import { officialMark, standingMark } from '../../modules/format/standing';
import { dotted, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

interface Props {
  run: Run;
  isLocked?: boolean;
  /** On a route's own screen, this stands in place of the route's name and shape. */
  placeOnRoute?: string;
}

/** A run as a row, wherever runs are listed. */
export const RunItem = observer(function RunItem({ run, isLocked = false, placeOnRoute }: Props) {
  const { runs, settings, calendar, bests, comparisons, routes, shoes, labels, coverage } = useStores();
  const stack = useStack();
  const { units } = settings;
  const pace = runs.paceOf(run);
  const row = {
    heading: labels.of(run)?.name,
    caption: formatStart(run, calendar.style.uses24Hours),
    title: distanceMeasure(run.distanceM, units),
    values: [formatClock(run.durationSec), pace === null ? t('No pace') : measureText(paceMeasure(pace, units))],
  };
  if (isLocked) {
    return (
      <ListRow
        {...row}
        leading={<Thumbnail icon="lock" />}
        tone="secondary"
        note={t('Locked')}
        onPress={() => stack.navigate('Unlock')}
      />
    );
  }
  const open = () => stack.navigate('RunDetail', { runId: run.id });
  const standing = standingMark(run.standing) ?? undefined;
  if (run.standing === 'notCounted')
    return <ListRow {...row} leading={<Thumbnail />} tone="secondary" note={standing} onPress={open} />;
  const avgHr = placeOnRoute === undefined ? null : run.avgHr;
  const held = bests.heldBy(run);
  const { kinds, summary } = run;
  const session = kinds.includes('intervals') ? summary?.session : null;
  // A session's whole pace mostly tells how it recovered.
  const reps = session?.reps.length ? sessionHeadline(comparisons.describeSession(session), units) : null;
  const values = reps ? [row.values[0], reps.title] : row.values;
  return (
    <ListRow
      {...row}
      values={avgHr === null ? values : [...values, measureText(bpmMeasure(avgHr))]}
      leading={placeOnRoute === undefined && <Thumbnail signature={summary?.trimmedSignature ?? summary?.signature} />}
      badge={held.length > 0 && { icon: 'medal', tone: 'best', text: formatHeldBests(held, coverage.whole) }}
      note={dotted(
        ...kinds.map((kind) => kindMark(kind)),
        officialMark(run),
        run.isInflated && t('Distance jumps'),
        // On a route's screen, its place says that.
        placeOnRoute === undefined && standing,
        placeOnRoute ?? routes.nameOf(run),
        shoes.wearOf(run)?.label,
      )}
      onPress={open}
    />
  );
});
