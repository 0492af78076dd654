import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Text } from './Text';

export const Card = ({ title, children }: { title?: string; children: ReactNode }) => (
  <Surface>
    {title !== undefined && (
      <Text variant="headline" role="heading">
        {title}
      </Text>
    )}
    {children}
  </Surface>
);

const Surface = styled.View`
  gap: ${({ theme }) => theme.space.md}px;
  padding: ${({ theme }) => theme.space.lg}px;
  border-radius: ${({ theme }) => theme.radius.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
