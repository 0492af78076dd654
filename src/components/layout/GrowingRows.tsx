import { useState, type ReactNode } from 'react';
import { t } from '../../modules/format/words';
import { TextButton } from '../controls/Button';
import { Rows } from './Rows';

interface Props<Item> {
  items: readonly Item[];
  /** How many show at first, and how many more with each tap. */
  first: number;
  more: number;
  children: (item: Item) => ReactNode;
}

/** Rows with their tail folded away. */
export function GrowingRows<Item>({ items, first, more, children }: Props<Item>) {
  const [shown, setShown] = useState(first);
  // A button that hides a single row takes as much room as that row.
  const count = items.length <= shown + 1 ? items.length : shown;
  const next = items.length - count <= more + 1 ? items.length - count : more;
  return (
    <Rows>
      {items.slice(0, count).map(children)}
      {next > 0 && (
        <TextButton label={t('Show {count, number} more', { count: next })} onPress={() => setShown(count + next)} />
      )}
    </Rows>
  );
}
