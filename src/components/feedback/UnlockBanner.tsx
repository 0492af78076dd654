import { styled } from 'styled-components/native';
import { rich } from '../../modules/format/words';
import { Touchable } from '../controls/Touchable';
import { Fill } from '../layout/flex';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export function UnlockBanner({ analysed, total, onPress }: { analysed: number; total: number; onPress: () => void }) {
  const spans = rich('Analysing latest {latest} of {total, number} runs. <b>Unlock all.</b>', {
    latest: analysed,
    total,
  });
  return (
    <Banner label={spans.map(({ text }) => text).join('')} onPress={onPress}>
      <Icon name="lock" size={20} />
      <Fill>
        <Text variant="callout">
          {spans.map(({ text, isStrong }) =>
            isStrong ? (
              <Text key={text} variant="callout" tone="accent" style={{ fontWeight: '600' }}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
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
