import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import type { Zone } from '../../interfaces/analysis';
import { formatShare, measureText, timeMeasure } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { zoneName } from '../../modules/format/zones';
import { Column, Row } from '../layout/flex';
import { Sides } from '../layout/Sides';
import { Caption } from '../text/messages';
import { Digits } from '../text/Text';
import { Swatch } from './Legend';

function rangeOf({ fromBpm, toBpm }: Zone): string {
  if (fromBpm === null) return t('up to {bpm} bpm', { bpm: toBpm ?? 0 });
  return toBpm === null ? t('from {bpm} bpm', { bpm: fromBpm }) : t('{from}–{to} bpm', { from: fromBpm, to: toBpm });
}

const timeOf = ({ timeSec }: Zone) => measureText(timeMeasure(timeSec));

export function ZoneBar({ zones }: { zones: readonly Zone[] }) {
  const { colors } = useTheme();
  const summary = zones.map((zone) => `${zoneName(zone)} ${formatShare(zone.share)}`).join(', ');
  return (
    <Column $gap="sm">
      <Stack accessible role="img" aria-label={t('Time in heart rate zones: {summary}.', { summary })}>
        {zones.map(
          ({ zone, share }) =>
            share > 0 && <View key={zone} style={{ flex: share * 100, backgroundColor: colors.zones[zone] }} />,
        )}
      </Stack>
      {zones.map((zone) => (
        <Row
          key={zone.zone}
          accessible
          role="group"
          aria-label={[zoneName(zone), rangeOf(zone), timeOf(zone), formatShare(zone.share)].join(', ')}
        >
          <Swatch style={{ backgroundColor: colors.zones[zone.zone] }} />
          <Sides
            left={
              <Digits variant="callout">
                {`${zoneName(zone)}  `}
                <Caption>{rangeOf(zone).replaceAll(' ', '\u00A0')}</Caption>
              </Digits>
            }
            right={
              <Row>
                <Caption>{timeOf(zone)}</Caption>
                <Digits variant="callout" align="right" style={{ minWidth: 40, fontWeight: '600' }}>
                  {formatShare(zone.share)}
                </Digits>
              </Row>
            }
          />
        </Row>
      ))}
    </Column>
  );
}

const Stack = styled.View`
  flex-direction: row;
  gap: 2px;
  height: ${({ theme }) => theme.space.xl}px;
  margin-bottom: ${({ theme }) => theme.space.xs}px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.md}px;
`;
