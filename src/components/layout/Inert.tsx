import { View, type ViewProps } from 'react-native';

/** Keeps its content from VoiceOver and, in a browser, from the keyboard: iOS ignores `inert`. */
export const Inert = ({ when = true, ...props }: ViewProps & { when?: boolean }) => (
  <View aria-hidden={when} {...{ inert: when }} {...props} />
);
