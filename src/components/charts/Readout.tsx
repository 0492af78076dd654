import { styled } from 'styled-components/native';
import { MaybeTouchable } from '../controls/Touchable';
import { Fill, Row } from '../layout/flex';
import { Icon } from '../text/Icon';
import { Caption } from '../text/messages';
import { Digits } from '../text/Text';

interface Props {
  title: string;
  note: string;
  value: string;
  /** Leads to what is chosen. */
  onPress?: () => void;
}

/** The chosen value of a chart. It keeps its height, so that nothing moves under a dragging finger. */
export function Readout({ title, note, value, onPress }: Props) {
  const label = [title, note, value].filter(Boolean).join(', ');
  return (
    <MaybeTouchable label={label} onPress={onPress}>
      <Panel>
        <Fill>
          <Digits variant="caption">{`${title} `}</Digits>
          {note !== '' && <Caption>{`${note} `}</Caption>}
        </Fill>
        <Digits variant="callout" style={{ fontWeight: '600', flexShrink: 0 }} maxFontSizeMultiplier={1.4}>
          {value}
        </Digits>
        {onPress && <Icon name="forward" size={16} />}
      </Panel>
    </MaybeTouchable>
  );
}

const Panel = styled(Row)`
  min-height: 50px;
  padding: ${({ theme }) => `${theme.space.xs}px ${theme.space.md}px`};
  border-radius: ${({ theme }) => theme.radius.md}px;
  background-color: ${({ theme }) => theme.colors.inset};
`;
