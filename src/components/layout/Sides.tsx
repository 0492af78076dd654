import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { Column, Row } from './flex';

/** Two columns that fill a row. With large text the second moves below the first, and keeps to the right. */
export const Sides = ({ left, right }: { left: ReactNode; right: ReactNode }) => (
  <Both $wrap>
    <Left style={{ flexBasis: LEAST_LEFT_WIDTH * useWindowDimensions().fontScale }}>{left}</Left>
    <Right>{right}</Right>
  </Both>
);

const LEAST_LEFT_WIDTH = 90;

const Both = styled(Row)`
  flex: 1;
`;

const Left = styled(Column)`
  flex-grow: 1000;
`;

const Right = styled(Column)`
  flex-grow: 1;
  align-items: flex-end;
`;
