import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { t } from '../../modules/format/words';
import { IconButton } from '../controls/Button';
import { Fill, Row } from '../layout/flex';
import { Status } from '../text/messages';

/** A message beneath a screen. It takes its own room, and so covers no button. */
export function Toast({
  message,
  isAboveTabs,
  onDismiss,
}: {
  message: string;
  isAboveTabs: boolean;
  onDismiss: () => void;
}) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Strip style={{ marginBottom: isAboveTabs ? 0 : bottom }}>
      <Fill>
        <Status>{message}</Status>
      </Fill>
      <IconButton icon="close" label={t('Dismiss')} onPress={onDismiss} />
    </Strip>
  );
}

const Strip = styled(Row)`
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.xs}px ${theme.space.sm}px ${theme.space.lg}px`};
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.muted};
  background-color: ${({ theme }) => theme.colors.fill};
`;
