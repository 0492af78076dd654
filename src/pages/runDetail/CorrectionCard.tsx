import { styled } from 'styled-components/native';
import { observer } from 'mobx-react-lite';
import { Button, TextButton } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/flex';
import { Fold } from '../../components/layout/Fold';
import { Rows } from '../../components/layout/Rows';
import { Hint } from '../../components/text/messages';
import { Text } from '../../components/text/Text';
import type { Saving } from '../../interfaces/problems';
import type { Doubt, Run } from '../../interfaces/run';
import { formatClock } from '../../modules/format/measures';
import { formatAsRecorded, formatCut, formatDoubt, standingMark } from '../../modules/format/standing';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';
import { useStack } from '../navigation';

const LineText = styled(Text)`
  padding-top: ${({ theme }) => theme.space.sm}px;
  padding-bottom: ${({ theme }) => theme.space.sm}px;
`;

const Line = ({ text, label, onPress }: { text: string; label: string; onPress?: () => void }) => (
  <Row $spread $wrap>
    <LineText variant="callout">{text}</LineText>
    {onPress && <TextButton variant="callout" label={label} onPress={onPress} />}
  </Row>
);

const Question = observer(function Question({ run, doubt }: { run: Run; doubt: Doubt }) {
  const { corrections, notices } = useStores();
  const stack = useStack();
  const answer = (kind: 'wasARun' | 'notCounted') => () => void notices.ifFailed(corrections.mark(run, kind, true));
  return (
    <Card title={t('Was this a run?')}>
      <Hint>{formatDoubt(doubt)}</Hint>
      {doubt === 'impossible' ? (
        <Button
          kind="tinted"
          label={t('Yes, put it right')}
          onPress={() => stack.navigate('EditRun', { runId: run.id })}
        />
      ) : (
        <Button kind="tinted" label={t('Yes, I ran it')} onPress={answer('wasARun')} />
      )}
      <Button kind="tinted" label={t('No, don’t count it')} onPress={answer('notCounted')} />
    </Card>
  );
});

/** The run's standing, and what was cut or corrected, each with the way back. A plain run has none of it. */
export const CorrectionCard = observer(function CorrectionCard({ run }: { run: Run }) {
  const { corrections, notices, settings } = useStores();
  const save = (change: () => Saving) => () => void notices.ifFailed(change());
  const { standing, doubt, recording, correction } = run;
  const cut = run.summary?.part?.cut;
  const mayChangeCut = corrections.mayChangeCut(run);
  const lines = [
    (standing === 'notCounted' || standing === 'leftOut') && (
      <Line
        key="standing"
        text={standingMark(standing) ?? ''}
        label={standing === 'leftOut' ? t('Include it again') : t('Count it again')}
        onPress={save(() => corrections.mark(run, standing, false))}
      />
    ),
    doubt === 'unusual' && corrections.hasMark(run, 'wasARun') && (
      <Line
        key="vouched"
        text={t('You said that you ran it')}
        label={t('Take that back')}
        onPress={save(() => corrections.mark(run, 'wasARun', false))}
      />
    ),
    run.summary?.session && corrections.hasMark(run, 'notIntervals') && (
      <Line
        key="session"
        text={t('Shown as a plain run')}
        label={t('Show as intervals again')}
        onPress={save(() => corrections.mark(run, 'notIntervals', false))}
      />
    ),
    corrections.isCorrected(run) && (
      <Fold key="corrected" label={t('Corrected')}>
        {() => (
          <Line
            text={formatAsRecorded(recording, settings.units)}
            label={t('Put back')}
            onPress={save(() => corrections.putBack(run))}
          />
        )}
      </Fold>
    ),
    cut && (
      <Line
        key="cut"
        text={formatCut(cut)}
        label={t('Keep all {time}', { time: formatClock(recording.durationSec) })}
        onPress={mayChangeCut ? save(() => corrections.setKeepsEnd(run, true)) : undefined}
      />
    ),
    mayChangeCut && correction.keepsEnd && (
      <Line
        key="uncut"
        text={t('Includes the time after you stopped')}
        label={t('Cut it')}
        onPress={save(() => corrections.setKeepsEnd(run, false))}
      />
    ),
  ].filter(Boolean);
  return (
    <>
      {standing === 'doubtful' && doubt && <Question run={run} doubt={doubt} />}
      {lines.length > 0 && (
        <Card>
          <Rows>{lines}</Rows>
        </Card>
      )}
    </>
  );
});
