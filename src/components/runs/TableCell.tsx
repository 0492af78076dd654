import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row } from '../layout/flex';
import { Digits } from '../text/Text';

const MAX_TEXT_SCALE = 1.4;

interface Props {
  /** At the usual text size. */
  width: number;
  isHead?: boolean;
  isQuiet?: boolean;
  align?: 'right';
  children: string;
}

export function TableCell({ width, isHead, isQuiet, align, children }: Props) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  return (
    <Digits
      variant={isHead ? 'caption' : 'callout'}
      tone={isHead || isQuiet ? 'secondary' : 'text'}
      align={align}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={{ minWidth: width * scale, flexShrink: 0 }}
    >
      {children}
    </Digits>
  );
}

/** A row of a table, which VoiceOver reads as one. Without words it is the head, and is skipped. */
export const TableRow = ({
  spoken,
  children,
}: {
  spoken?: readonly (string | false | null)[];
  children: ReactNode;
}) => (
  <Row
    $gap="xs"
    $spread
    $wrap
    {...(spoken
      ? { accessible: true, role: 'group', 'aria-label': spoken.filter(Boolean).join(', ') }
      : { 'aria-hidden': true })}
  >
    {children}
  </Row>
);
