import { Fragment } from 'react';
import { styled } from 'styled-components/native';
import { measureText, MISSING, type Measure } from '../../modules/format/measures';
import { t } from '../../modules/format/words';
import { Column } from '../layout/flex';
import type { Tone } from '../theme';
import { Caption, Hint } from './messages';
import { Digits, Text, type TextVariant } from './Text';

interface FigureProps {
  measure: Measure;
  variant?: TextVariant;
  unitVariant?: TextVariant;
  tone?: Tone;
}

/** Large digits with small units. Each word of a unit is a box of its own, so that a line never breaks inside it. */
export const Figure = ({ measure, variant = 'title', unitVariant = 'callout', tone }: FigureProps) => (
  <Words>
    {measure.map(({ value, unit }, index) => (
      <Fragment key={index}>
        {value !== '' && (
          <Digits variant={variant} tone={tone}>
            {value}
            <Text variant={unitVariant}>{'\u00A0'}</Text>
          </Digits>
        )}
        {unit?.split(' ').map((word, place) => (
          <Text key={place} variant={unitVariant} tone="secondary">
            {`${word}\u00A0`}
          </Text>
        ))}
      </Fragment>
    ))}
  </Words>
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

const spokenOf = ({ label, measure, note }: LabelledFigure) =>
  `${label}: ${measure[0].value === MISSING ? t('none') : measureText(measure)}${note ? `, ${note}` : ''}`;

/** The one largest figure of a screen. */
export const MainFigure = ({ aside, ...figure }: LabelledFigure & { aside?: string }) => (
  <Words style={{ justifyContent: 'space-between' }}>
    <Column accessible role="group" aria-label={spokenOf(figure)}>
      <Figure variant="hero" measure={figure.measure} tone={figure.tone} />
    </Column>
    {aside ? <Caption>{aside}</Caption> : null}
  </Words>
);

/** Up to four figures side by side, each above its name. They wrap where they must. */
export const FigureRow = ({ figures }: { figures: readonly (LabelledFigure | false)[] }) => (
  <Grid style={{ columnGap: 4 }}>
    {figures
      .filter((figure) => figure !== false)
      .map((figure) => (
        <Column key={figure.label} style={{ flexGrow: 1 }} accessible role="group" aria-label={spokenOf(figure)}>
          <Figure measure={figure.measure} tone={figure.tone} unitVariant="caption" />
          <Caption>{figure.label}</Caption>
        </Column>
      ))}
  </Grid>
);

/** Two figures to a row, or one where large text needs the room. */
export const FigureGrid = ({ figures }: { figures: readonly (LabelledFigure | false)[] }) => (
  <Grid>
    {figures
      .filter((figure) => figure !== false)
      .map(({ label, measure, tone, note, isMain }) => (
        <Cell key={label} $isMain={isMain} accessible role="group" aria-label={spokenOf({ label, measure, note })}>
          <Caption>{label}</Caption>
          <Figure measure={measure} variant={isMain ? 'largeTitle' : 'title'} tone={tone} />
          {note !== undefined && <Caption>{note}</Caption>}
        </Cell>
      ))}
  </Grid>
);

const Words = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
`;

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
