import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './layout';
import { Status } from './messages';

/** Something failed, and what is on screen may be out of date. */
export const Notice = ({ message, onRetry, busy }: { message: string; onRetry: () => void; busy?: boolean }) => (
  <Card>
    <Row $gap="md">
      <Icon name="alert" tone="error" />
      <Status>{message}</Status>
    </Row>
    <Button kind="tinted" label="Try again" onPress={onRetry} busy={busy} />
  </Card>
);
