import { useTheme } from 'styled-components/native';
import { TextButton } from '../controls/Button';
import { Text } from '../text/Text';
import { Row } from './flex';

export const SectionHeader = ({ title, link }: { title: string; link?: { label: string; onPress: () => void } }) => (
  <Row $spread $wrap style={{ minHeight: useTheme().touchTarget }}>
    <Text variant="title" role="heading">
      {title}
    </Text>
    {link && <TextButton {...link} />}
  </Row>
);
