import { t } from '../../modules/format/words';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';
import { Row } from '../layout/flex';
import { Icon } from '../text/Icon';
import { Status } from '../text/messages';

/** Something failed, and what is on screen may be out of date. */
export const Notice = ({
  message,
  label = t('Try again'),
  onPress,
  busy,
}: {
  message: string;
  label?: string;
  onPress: () => void;
  busy?: boolean;
}) => (
  <Card>
    <Row $gap="md">
      <Icon name="alert" tone="error" />
      <Status>{message}</Status>
    </Row>
    <Button kind="tinted" label={label} onPress={onPress} busy={busy} />
  </Card>
);
