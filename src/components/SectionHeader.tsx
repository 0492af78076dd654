import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const SectionHeader = ({ title, link, onPress }: { title: string; link: string; onPress: () => void }) => (
  <Row $spread $wrap>
    <Text variant="title" role="heading">
      {title}
    </Text>
    <Touchable label={link} onPress={onPress}>
      <Row $gap="xs">
        <Text tone="accent">{link}</Text>
        <Icon name="forward" size={16} />
      </Row>
    </Touchable>
  </Row>
);
