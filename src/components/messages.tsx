import { Text, type Tone } from './Text';

/** A quiet explanation. */
export const Hint = ({ children }: { children: string }) => (
  <Text variant="callout" tone="secondary">
    {children}
  </Text>
);

/** How an action ended. It is announced when it appears. */
export const Status = (props: { tone?: Tone; align?: 'center'; children: string }) => (
  <Text variant="callout" role="alert" {...props} />
);
