import { useState, type ReactNode } from 'react';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Row } from './flex';

/** A row that opens to show more. The children are made only then. */
export function Fold({ label, children }: { label: string; children: () => ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label={label} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row $spread>
          <Text variant="callout" tone="accent">
            {label}
          </Text>
          <Icon name={isOpen ? 'up' : 'down'} size={16} />
        </Row>
      </Touchable>
      {isOpen && children()}
    </>
  );
}
