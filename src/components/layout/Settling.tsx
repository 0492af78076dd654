import { useEffect, useState, type ReactNode } from 'react';
import { Column } from './flex';

const DOUBLE_TAP_MS = 500;

/** Takes no tap for a moment after `on` changes, as the second of a double tap would land on whatever moved there. */
export function Settling({ on, children }: { on: unknown; children: ReactNode }) {
  const [settledOn, setSettledOn] = useState(on);
  useEffect(() => {
    if (on === settledOn) return;
    const timer = setTimeout(() => setSettledOn(on), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [on, settledOn]);
  return (
    <Column $gap="md" style={{ pointerEvents: on === settledOn ? 'auto' : 'none' }}>
      {children}
    </Column>
  );
}
