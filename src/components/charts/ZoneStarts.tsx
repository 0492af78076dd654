import { styled, useTheme } from 'styled-components/native';
import { t } from '../../modules/format/words';
import { Row } from '../layout/flex';
import { Caption } from '../text/messages';
import { Digits } from '../text/Text';

/** Where each zone starts, in bpm. */
export function ZoneStarts({ limitsBpm }: { limitsBpm: readonly number[] }) {
  const { colors } = useTheme();
  return (
    <Row $gap="xs">
      {limitsBpm.map((bpm, index) => (
        <Start
          key={index}
          accessible
          role="group"
          aria-label={t('Z{zone} from {bpm} bpm', { zone: index + 1, bpm })}
          $color={colors.zones[index + 1]}
        >
          <Caption maxFontSizeMultiplier={1.4}>{`Z${index + 1}`}</Caption>
          <Digits variant="headline" maxFontSizeMultiplier={1.4}>
            {bpm}
          </Digits>
        </Start>
      ))}
    </Row>
  );
}

const Start = styled.View<{ $color: string }>`
  flex: 1;
  padding-top: ${({ theme }) => theme.space.xs}px;
  border-top-width: ${({ theme }) => theme.space.xs}px;
  border-top-color: ${({ $color }) => $color};
`;
