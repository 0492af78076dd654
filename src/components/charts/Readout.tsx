import type { Measure } from '../../modules/format/measures';
import { Figure } from '../Figure';
import { Column } from '../layout';
import { Text } from '../Text';

/** The chosen value of a chart. */
export const Readout = ({ caption, measure }: { caption: string; measure: Measure }) => (
  <Column accessible aria-live="polite">
    <Figure measure={measure} variant="figure" />
    <Text variant="caption" tone="secondary">
      {caption}
    </Text>
  </Column>
);
