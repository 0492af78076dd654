import { Fragment } from 'react';
import { styled } from 'styled-components/native';
import { measureText, MISSING, type Measure } from '../modules/format/measures';
import { Digits, Text, type TextVariant, type Tone } from './Text';

interface FigureProps {
  measure: Measure;
  variant?: TextVariant;
  tone?: Tone;
}

/** Large digits with small units. */
export const Figure = ({ measure, variant = 'title', tone }: FigureProps) => (
  <Digits variant={variant} tone={tone}>
    {measure.map(({ value, unit }, index) => (
      <Fragment key={index}>
        {index > 0 && ' '}
        {value}
        {unit !== undefined && <Text variant="callout" tone="secondary">{`\u00A0${unit}`}</Text>}
      </Fragment>
    ))}
  </Digits>
);

export interface LabelledFigure {
  label: string;
  measure: Measure;
  /** Takes a whole row, in the accent colour. */
  isMain?: boolean;
}

/** Two figures to a row, or one where large text needs the room. */
export const FigureGrid = ({ figures }: { figures: readonly LabelledFigure[] }) => (
  <Grid>
    {figures.map(({ label, measure, isMain }) => (
      <Cell
        key={label}
        $isMain={isMain}
        accessible
        role="group"
        aria-label={`${label}: ${measureText(measure).replace(MISSING, 'none')}`}
      >
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Figure measure={measure} variant={isMain ? 'largeTitle' : 'title'} tone={isMain ? 'accent' : 'text'} />
      </Cell>
    ))}
  </Grid>
);

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: ${({ theme }) => theme.space.md}px;
`;

const Cell = styled.View<{ $isMain?: boolean }>`
  min-width: ${({ $isMain }) => ($isMain ? 100 : 50)}%;
  max-width: 100%;
  padding-right: ${({ theme }) => theme.space.sm}px;
`;
