import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import type { Theme } from '../theme';

type Space = keyof Theme['space'];

export const Column = styled.View<{ $gap?: Space }>`
  flex-shrink: 1;
  gap: ${({ theme, $gap }) => ($gap ? theme.space[$gap] : 0)}px;
`;

export const Row = styled.View<{ $gap?: Space; $spread?: boolean; $wrap?: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: ${({ $spread }) => ($spread ? 'space-between' : 'flex-start')};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  column-gap: ${({ theme, $gap = 'sm' }) => theme.space[$gap]}px;
`;

/** Takes the room that is left. */
export const Fill = styled.View`
  flex: 1;
`;

export const Separator = styled.View`
  height: ${StyleSheet.hairlineWidth}px;
  background-color: ${({ theme }) => theme.colors.separator};
`;

/** The same beside a link, in a row that wraps. With large text the link moves beneath it. */
export const WideFill = styled(Fill)`
  min-width: 58%;
`;
