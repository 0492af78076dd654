import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { IconButton } from '../controls/Button';
import { Fill, Row } from '../layout/flex';
import { Status } from '../text/messages';

/** Clears the tab bar. */
const BOTTOM_MARGIN = 60;

/** A message above whatever screen is open. It stays until it is dismissed. */
export function Toast({ message, onDismiss }: { message: string; onDismiss: () => void }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Floating style={{ bottom: bottom + BOTTOM_MARGIN }}>
      <Fill>
        <Status>{message}</Status>
      </Fill>
      <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
    </Floating>
  );
}

const Floating = styled(Row)`
  position: absolute;
  left: ${({ theme }) => theme.space.lg}px;
  right: ${({ theme }) => theme.space.lg}px;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.xs}px ${theme.space.sm}px ${theme.space.lg}px`};
  border: 1px solid ${({ theme }) => theme.colors.muted};
  border-radius: ${({ theme }) => theme.radius.lg}px;
  background-color: ${({ theme }) => theme.colors.fill};
`;
