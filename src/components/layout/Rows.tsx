import { Children } from 'react';
import { Fragment, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Separator } from './flex';

/** Rows with a line between each and the next. */
export const Rows = ({ children }: { children: ReactNode }) => (
  <Tight>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={(row as { key?: string }).key}>
        {index > 0 && <Separator />}
        {row}
      </Fragment>
    ))}
  </Tight>
);

const Tight = styled.View`
  margin: -${({ theme }) => theme.space.sm}px 0;
`;
