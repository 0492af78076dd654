import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Row } from '../layout/flex';
import { Caption } from '../text/messages';

export const Swatch = styled.View`
  width: ${({ theme }) => theme.space.md}px;
  height: ${({ theme }) => theme.space.md}px;
  border-radius: 3px;
`;

export interface LegendItem {
  label: string;
  /** A swatch for each colour, or a drawing. */
  sign: readonly string[] | { drawing: ReactNode };
}

/** VoiceOver skips it, as each chart speaks its values. */
export const Legend = ({ items }: { items: readonly (LegendItem | false)[] }) => (
  <Row $gap="md" $wrap aria-hidden style={{ rowGap: 4 }}>
    {items
      .filter((item) => item !== false)
      .map(({ label, sign }) => (
        <Row key={label} $gap="xs" style={{ flexShrink: 1 }}>
          {'drawing' in sign
            ? sign.drawing
            : sign.map((backgroundColor) => <Swatch key={backgroundColor} style={{ backgroundColor }} />)}
          <Caption>{label}</Caption>
        </Row>
      ))}
  </Row>
);
