import { observer } from 'mobx-react';
import { useEffect, useMemo } from 'react';
import { TextButton } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Column, Row } from '../../components/layout/flex';
import { Screen } from '../../components/layout/Screen';
import { Badge } from '../../components/text/Badge';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { Run } from '../../interfaces/run';
import { formatHeldBests } from '../../modules/format/bests';
import { formatDay, formatTimeOfDay } from '../../modules/format/dates';
import { formatTemperature, kindMark } from '../../modules/format/kinds';
import { formatFailure, skippedMessage } from '../../modules/format/messages';
import { dotted, sentences, t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useClosesWhenGone, useStack, type PageProps } from '../navigation';
import { whyRunIsGone } from '../parts/whyRunIsGone';
import { BodyCards } from './BodyCards';
import { CorrectionCard } from './CorrectionCard';
import { CourseCards } from './CourseCards';
import { DuplicatesCard } from './DuplicatesCard';
import { EffortsCard } from './EffortsCard';
import { FiguresCard } from './FiguresCard';
import { RouteCard } from './RouteCard';
import { SessionCard } from './SessionCard';
import { ShoeCard } from './ShoeCard';
import { SplitsCard } from './SplitsCard';

const RunHeading = observer(function RunHeading({ run }: { run: Run }) {
  const { bests, calendar, coverage, labels, summaries, system } = useStores();
  const stack = useStack();
  const { name, note } = labels.editOf(run);
  const held = bests.heldBy(run);
  const facts = [
    name && formatDay(run.day),
    formatTimeOfDay(run.startMinute, calendar.style.uses24Hours),
    ...summaries.kindsOf(run).map((kind) => kindMark(kind)),
    run.temperatureC !== null && formatTemperature(run.temperatureC, system.usesFahrenheit),
    run.userEntered ? t('Typed into {app}', { app: run.sourceName }) : t('Recorded by {app}', { app: run.sourceName }),
  ];
  return (
    <Column $gap="xs">
      <Row $spread>
        <Text variant="title" role="heading">
          {name || formatDay(run.day)}
        </Text>
        <TextButton label={t('Edit')} onPress={() => stack.navigate('RunForm', { runId: run.id })} />
      </Row>
      <Hint>{dotted(...facts)}</Hint>
      {held.length > 0 && (
        <Badge icon="medal" tone="best">
          {formatHeldBests(held, coverage.whole)}
        </Badge>
      )}
      {note !== '' && <Text selectable>{note}</Text>}
    </Column>
  );
});

export const RunDetailPage = observer(function RunDetailPage({ route }: PageProps<'RunDetail'>) {
  const stores = useStores();
  const { runId } = route.params;
  const detail = useMemo(() => stores.openRun(runId), [stores, runId]);
  const { run, failure, skippedKinds } = detail;

  // Again after each sync and each read by the pass, as samples and tracks can arrive late.
  const { finishedCount } = stores.sync;
  const record = run && stores.summaries.records.get(run.id);
  useEffect(() => void detail.load(), [detail, finishedCount, run?.id, record?.summary]);

  useClosesWhenGone(!run, run ? null : whyRunIsGone(stores.runs, runId));
  if (!run) return null;
  return (
    <Screen bare="bottom">
      <RunHeading run={run} />
      <FiguresCard run={run} detail={detail} />
      <CorrectionCard run={run} />
      {failure && (
        <Notice
          message={sentences(t('This run’s details couldn’t be read.'), formatFailure(failure))}
          onPress={() => void detail.load()}
        />
      )}
      {skippedKinds.length > 0 && <Hint>{skippedMessage(skippedKinds)}</Hint>}
      <SessionCard detail={detail} />
      <CourseCards detail={detail} />
      {!detail.session && <SplitsCard detail={detail} />}
      <BodyCards detail={detail} />
      <EffortsCard run={run} />
      <RouteCard run={run} />
      <ShoeCard run={run} />
      <DuplicatesCard copies={detail.copies} />
    </Screen>
  );
});
