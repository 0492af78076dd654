import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import type { Zone } from '../../interfaces/analysis';
import { formatShare, measureText, timeMeasure } from '../../modules/format/measures';
import { Column, Row } from '../layout';
import { Sides } from '../Sides';
import { Digits, Text } from '../Text';

const nameOf = ({ zone }: Zone) => (zone === 0 ? 'Below Z1' : `Z${zone}`);

function rangeOf({ fromBpm, toBpm }: Zone): string {
  if (fromBpm === null) return `up to ${toBpm} bpm`;
  return toBpm === null ? `from ${fromBpm} bpm` : `${fromBpm}–${toBpm} bpm`;
}

const timeOf = ({ timeSec }: Zone) => measureText(timeMeasure(timeSec));

export function ZoneBar({ zones }: { zones: readonly Zone[] }) {
  const { colors } = useTheme();
  const summary = zones.map((zone) => `${nameOf(zone)} ${formatShare(zone.share)}`).join(', ');
  return (
    <Column $gap="md">
      <Bar accessible role="img" aria-label={`Time in heart rate zones: ${summary}.`}>
        {zones.map(
          ({ zone, share }) =>
            share > 0 && <View key={zone} style={{ flex: share * 100, backgroundColor: colors.zones[zone] }} />,
        )}
      </Bar>
      {zones.map((zone) => (
        <Row
          key={zone.zone}
          accessible
          role="group"
          aria-label={[nameOf(zone), rangeOf(zone), timeOf(zone), formatShare(zone.share)].join(', ')}
        >
          <Swatch style={{ backgroundColor: colors.zones[zone.zone] }} />
          <Sides
            left={
              <>
                <Text variant="callout">{nameOf(zone)}</Text>
                <Digits variant="caption" tone="secondary">
                  {rangeOf(zone)}
                </Digits>
              </>
            }
            right={
              <>
                <Digits variant="headline">{formatShare(zone.share)}</Digits>
                <Digits variant="caption" tone="secondary">
                  {timeOf(zone)}
                </Digits>
              </>
            }
          />
        </Row>
      ))}
    </Column>
  );
}

const Bar = styled.View`
  flex-direction: row;
  gap: 2px;
  height: ${({ theme }) => theme.space.xxl}px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.md}px;
`;

const Swatch = styled.View`
  align-self: stretch;
  width: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.sm}px;
`;
