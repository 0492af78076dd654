import { styled } from 'styled-components/native';
import type { Run } from '../interfaces/run';
import type { Units } from '../interfaces/settings';
import { formatDay } from '../modules/format/dates';
import { distanceMeasure, formatClock, measureText, paceMeasure } from '../modules/format/measures';
import { Figure } from './Figure';
import { Icon } from './Icon';
import { Sides } from './Sides';
import { Digits, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  run: Run;
  paceSecPerKm: number | null;
  units: Units;
  locked: boolean;
  onPress: () => void;
}

export function RunRow({ run, paceSecPerKm, units, locked, onPress }: Props) {
  const day = formatDay(run.day);
  const distance = distanceMeasure(run.distanceM, units);
  const duration = formatClock(run.durationSec);
  const pace = paceSecPerKm === null ? 'No pace' : measureText(paceMeasure(paceSecPerKm, units));
  const tone = locked ? 'secondary' : 'text';
  const label = [day, measureText(distance), duration, pace, ...(locked ? ['locked'] : [])].join(', ');
  // The spaces below keep the texts apart for voice control, which matches what it sees with the label.
  return (
    <Body label={label} onPress={onPress}>
      <Sides
        left={
          <>
            <Text variant="caption" tone="secondary">
              {`${day} `}
            </Text>
            <Figure measure={distance} tone={tone} />
          </>
        }
        right={
          <>
            <Digits variant="callout" tone={tone}>
              {` ${duration}`}
            </Digits>
            <Digits variant="callout" tone="secondary">
              {` ${pace}`}
            </Digits>
          </>
        }
      />
      <Icon name={locked ? 'lock' : 'forward'} tone="secondary" size={16} />
    </Body>
  );
}

const Body = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.md}px;
  padding: ${({ theme }) => `${theme.space.md}px ${theme.space.lg}px`};
  border-radius: ${({ theme }) => theme.radius.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
