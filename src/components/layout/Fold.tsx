import { useState, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Column, Row } from './flex';

interface Props {
  label: string;
  /** What is set, at the end of the row. */
  value?: string;
  children: () => ReactNode;
}

/** A row that opens to show more. The children are made only then. */
export function Fold({ label, value, children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label={value ? `${label}, ${value}` : label} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row>
          <Text variant="callout" style={{ flexGrow: 1, flexShrink: value ? 0 : 1 }}>
            {label}
          </Text>
          {value ? <Text variant="callout" tone="secondary" align="right">{` ${value}`}</Text> : null}
          <Icon name={isOpen ? 'up' : 'down'} size={16} />
        </Row>
      </Touchable>
      {isOpen && <Opened $gap="md">{children()}</Opened>}
    </>
  );
}

const Opened = styled(Column)`
  padding: ${({ theme }) => theme.space.sm}px 0;
`;
