import { useMemo } from 'react';
import { View } from 'react-native';
import type { Rings } from '../../interfaces/review';
import { layRings } from './ringLayout';
import { RingsPlot } from './RingsPlot';

/** Rings as an ornament, without names or figures. */
export function RingsPicture({ rings, size }: { rings: Rings; size: number }) {
  const layout = useMemo(() => layRings(rings, size, 0), [rings, size]);
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <RingsPlot layout={layout} rings={0} />
    </View>
  );
}
