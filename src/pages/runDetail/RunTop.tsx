import { observer } from 'mobx-react';
import { View } from 'react-native';
import { MaybeTouchable } from '../../components/controls/Touchable';
import { Column } from '../../components/layout/flex';
import { OUTLINE_HEIGHT } from '../../components/runs/outlineDrawing';
import { Badge } from '../../components/text/Badge';
import { FigureRow, MainFigure } from '../../components/text/Figure';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { RunClaim } from '../../interfaces/comparison';
import type { Run } from '../../interfaces/run';
import { formatClaim } from '../../modules/format/comparison';
import { formatTimeOfDay } from '../../modules/format/dates';
import { formatTemperature, kindMark } from '../../modules/format/kinds';
import {
  bpmMeasure,
  clockMeasure,
  distanceMeasure,
  formatClock,
  formatDistance,
  lengthMeasure,
  paceMeasure,
} from '../../modules/format/measures';
import { formatJumps, formatNoPace } from '../../modules/format/runDetail';
import { dotted, t } from '../../modules/format/words';
import type { RunDetailStore } from '../../stores/screens/RunDetailStore';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';
import { RunOutline } from './RunOutline';
import { SessionBars } from './SessionBars';
import { SessionSource } from './SessionSource';

const Claim = observer(function Claim({ run }: { run: Run }) {
  const { comparisons, coverage } = useStores();
  const stack = useStack();
  const claim = comparisons.claimOf(run);
  if (!claim) return null;
  function wayTo(made: RunClaim) {
    if (made.kind === 'route') return () => stack.navigate('RouteDetail', { number: made.route.number });
    const distance = made.kind === 'bests' ? made.distances.at(-1) : made.kind === 'effort' && made.effort.distance;
    return distance ? () => stack.navigate('Distance', { distance }) : undefined;
  }
  const text = formatClaim(claim, coverage.whole);
  return (
    <MaybeTouchable label={text} onPress={wayTo(claim)}>
      <Badge icon="medal" tone="best" variant="callout">
        {text}
      </Badge>
    </MaybeTouchable>
  );
});

const Picture = observer(function Picture({ run, detail }: { run: Run; detail: RunDetailStore }) {
  if (detail.session?.reps.length) return <SessionBars session={detail.session} />;
  if (detail.outline) return <RunOutline detail={detail} />;
  // Keeps its room, so that the figures do not jump when the track is loaded.
  return !detail.analysis && run.summary?.signature ? <View style={{ height: OUTLINE_HEIGHT }} /> : null;
});

/** The run at a glance: its picture, the best that can be said of it, and its figures. */
export const RunTop = observer(function RunTop({ run, detail }: { run: Run; detail: RunDetailStore }) {
  const { runs, settings, labels, system, calendar } = useStores();
  const { units } = settings;
  const { name, note } = labels.editOf(run);
  const { avgHr, climbM, noPaceReason, lostM } = detail;
  const {
    official,
    recording: { temperatureC },
  } = run;
  const result = official ?? run;
  const facts = dotted(
    formatTimeOfDay(run.startMinute, calendar.style.uses24Hours),
    ...run.kinds.map(kindMark),
    official && t('Official'),
    temperatureC !== null && formatTemperature(temperatureC, system.usesFahrenheit),
  );
  return (
    <Column $gap="sm">
      {name !== '' && (
        <Text variant="title" role="heading">
          {name}
        </Text>
      )}
      <Picture run={run} detail={detail} />
      {detail.session && <SessionSource run={run} session={detail.session} />}
      <Column>
        <Claim run={run} />
        <MainFigure label={t('Distance')} measure={distanceMeasure(result.distanceM, units)} aside={facts} />
      </Column>
      <FigureRow
        figures={[
          { label: official ? t('Official time') : t('Time'), measure: clockMeasure(result.durationSec) },
          { label: t('Pace'), measure: paceMeasure(runs.paceOf(result), units) },
          avgHr !== null && { label: t('Heart rate'), measure: bpmMeasure(avgHr) },
          climbM !== null && { label: t('Climb'), measure: lengthMeasure(climbM, units, 0) },
        ]}
      />
      {official && (
        <Hint>
          {t('Your totals keep the run’s own {distance} in {time}.', {
            distance: formatDistance(run.distanceM, units),
            time: formatClock(run.durationSec),
          })}
        </Hint>
      )}
      {noPaceReason && <Hint>{formatNoPace(noPaceReason)}</Hint>}
      {!noPaceReason && detail.hasTellingJumps && <Hint>{formatJumps(run, lostM, units)}</Hint>}
      {note !== '' && <Text selectable>{note}</Text>}
    </Column>
  );
});
