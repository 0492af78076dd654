import { Row } from '../layout/flex';
import type { Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const Badge = ({ icon, tone, children }: { icon: IconName; tone: Tone; children: string }) => (
  <Row $gap="xs">
    <Icon name={icon} tone={tone} size={15} />
    <Text variant="caption" tone={tone} style={{ fontWeight: '600' }}>
      {children}
    </Text>
  </Row>
);
