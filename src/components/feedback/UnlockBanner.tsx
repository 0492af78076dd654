import { styled } from 'styled-components/native';
import { formatNumber } from '../../modules/format/measures';
import { Touchable } from '../controls/Touchable';
import { Fill } from '../layout/flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export function UnlockBanner({ analysed, total, onPress }: { analysed: number; total: number; onPress: () => void }) {
  const status = `Analysing latest ${analysed} of ${formatNumber(total)} runs.`;
  return (
    <Banner label={`${status} Unlock all.`} onPress={onPress}>
      <Icon name="lock" size={20} />
      <Fill>
        <Text variant="callout">
          {status}{' '}
          <Text variant="callout" tone="accent" style={{ fontWeight: '600' }}>
            Unlock all.
          </Text>
        </Text>
      </Fill>
    </Banner>
  );
}

const Banner = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.md}px`};
  border-radius: ${({ theme }) => theme.radius.lg}px;
  background-color: ${({ theme }) => theme.colors.accentWash};
`;
