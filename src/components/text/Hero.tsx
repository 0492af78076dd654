import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row } from '../layout/flex';
import { Icon, type IconName } from './Icon';
import { Hint } from './messages';
import { Text } from './Text';

/** The head of a screen that has one thing to say. */
export const Hero = ({ icon, title, children }: { icon?: IconName; title: string; children: ReactNode }) => (
  <Centred>
    {icon && (
      <Tile>
        <Icon name={icon} size={36} />
      </Tile>
    )}
    <Text variant="figure" align="center" role="heading">
      {title}
    </Text>
    <Text tone="secondary" align="center">
      {children}
    </Text>
  </Centred>
);

/** One point of a short list under a hero. */
export const Point = ({ icon, title, children }: { icon: IconName; title: string; children: string }) => (
  <Row $gap="md">
    <Icon name={icon} />
    <Column>
      <Text variant="headline">{title}</Text>
      <Hint>{children}</Hint>
    </Column>
  </Row>
);

const Centred = styled.View`
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => theme.space.md}px 0;
`;

const Tile = styled.View`
  padding: ${({ theme }) => theme.space.lg}px;
  border-radius: ${({ theme }) => theme.radius.lg}px;
  background-color: ${({ theme }) => theme.colors.accentWash};
`;
