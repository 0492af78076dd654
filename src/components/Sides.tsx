import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row } from './layout';

/** Two columns that fill a row. With large text the second moves below the first, and keeps to the right. */
export const Sides = ({ left, right }: { left: ReactNode; right: ReactNode }) => (
  <Both $wrap>
    <Column>{left}</Column>
    <Right>{right}</Right>
  </Both>
);

const Both = styled(Row)`
  flex: 1;
`;

const Right = styled(Column)`
  flex-grow: 1;
  align-items: flex-end;
`;
