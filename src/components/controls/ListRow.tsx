import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { measureText, type Measure } from '../../modules/format/measures';
import { Sides } from '../layout/Sides';
import { Badge } from '../text/Badge';
import { Figure } from '../text/Figure';
import { Icon, type IconName } from '../text/Icon';
import { Caption } from '../text/messages';
import { Digits, Text } from '../text/Text';
import type { Tone } from '../theme';
import { MaybeTouchable } from './Touchable';

export interface ListRowProps {
  leading?: ReactNode;
  /** The runner's own words, above all else. */
  heading?: string;
  caption?: string;
  title: string | Measure;
  tone?: Tone;
  badge?: { icon: IconName; tone: Tone; text: string } | false;
  note?: string;
  /** On the right, one above the other. */
  values?: readonly string[];
  /** For a row with a button beside it, which needs the room. */
  hidesChevron?: boolean;
  /** Without it, the row is plain text. */
  onPress?: () => void;
}

export function ListRow({
  leading,
  heading,
  caption,
  title,
  tone,
  badge,
  note,
  values = [],
  hidesChevron,
  onPress,
}: ListRowProps) {
  const isFigure = typeof title !== 'string';
  const label = [heading, caption, isFigure ? measureText(title) : title, badge && badge.text, note, ...values]
    .filter(Boolean)
    .join(', ');
  // The spaces keep the texts apart for voice control, which matches what it sees with the label.
  return (
    <MaybeTouchable label={label} onPress={onPress}>
      <Body>
        {leading}
        <Sides
          left={
            <>
              {heading ? <Text variant="headline">{`${heading} `}</Text> : null}
              {caption ? <Caption>{`${caption} `}</Caption> : null}
              {isFigure ? <Figure measure={title} tone={tone} /> : <Text tone={tone}>{`${title} `}</Text>}
              {badge && <Badge icon={badge.icon} tone={badge.tone}>{`${badge.text} `}</Badge>}
              {note ? <Caption>{`${note} `}</Caption> : null}
            </>
          }
          right={values.map((value, index) => (
            <Digits key={index} variant="callout" tone={index > 0 || tone === 'secondary' ? 'secondary' : 'text'}>
              {` ${value}`}
            </Digits>
          ))}
        />
        {onPress && !hidesChevron && <Icon name="forward" tone="secondary" size={16} />}
      </Body>
    </MaybeTouchable>
  );
}

const Body = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => theme.space.sm}px 0;
`;
