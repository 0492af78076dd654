import { Row } from '../layout/flex';
import type { Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextVariant } from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  variant?: TextVariant;
  children: string;
}

export const Badge = ({ icon, tone, variant = 'caption', children }: Props) => (
  <Row $gap="xs">
    <Icon name={icon} tone={tone} size={15} />
    <Text variant={variant} tone={tone} style={{ fontWeight: '600' }}>
      {children}
    </Text>
  </Row>
);
