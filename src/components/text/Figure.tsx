import { Fragment } from 'react';
import { styled } from 'styled-components/native';
import { measureText, MISSING, type Measure } from '../../modules/format/measures';
import { Column } from '../layout/flex';
import type { Tone } from '../theme';
import { Caption, Hint } from './messages';
import { Digits, Text, type TextVariant } from './Text';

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
        {value}
        <Text variant="callout" tone="secondary">
          {unit === undefined ? ' ' : `\u00A0${unit} `}
        </Text>
      </Fragment>
    ))}
  </Digits>
);

/** A card's answer, and the line that explains it. */
export const Headline = ({ note, ...figure }: FigureProps & { note?: string | null }) => (
  <Column accessible role="group" aria-label={[measureText(figure.measure), note].filter(Boolean).join(', ')}>
    <Figure variant="figure" {...figure} />
    {note ? <Hint>{note}</Hint> : null}
  </Column>
);

export interface LabelledFigure {
  label: string;
  measure: Measure;
  tone?: Tone;
  note?: string;
  /** Takes a whole row. */
  isMain?: boolean;
}

/** Two figures to a row, or one where large text needs the room. */
export const FigureGrid = ({ figures }: { figures: readonly (LabelledFigure | false)[] }) => (
  <Grid>
    {figures
      .filter((figure) => figure !== false)
      .map(({ label, measure, tone, note, isMain }) => (
        <Cell
          key={label}
          $isMain={isMain}
          accessible
          role="group"
          aria-label={`${label}: ${measureText(measure).replace(MISSING, 'none')}${note ? `, ${note}` : ''}`}
        >
          <Caption>{label}</Caption>
          <Figure measure={measure} variant={isMain ? 'largeTitle' : 'title'} tone={tone} />
          {note !== undefined && <Caption>{note}</Caption>}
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
