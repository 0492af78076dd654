import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from '../layout/flex';
import { Inert } from '../layout/Inert';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** What VoiceOver says, where the label alone is not enough. It starts with the label. */
  spoken?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes it easy to hit. */
export function Toggle({ label, spoken = label, isOn, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable role="switch" label={spoken} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row $spread>
        <Text variant="callout">{label}</Text>
        <Inert style={{ pointerEvents: 'none' }}>
          {/* A browser's switch has a thumb colour of its own for "on". */}
          <Switch
            value={isOn}
            trackColor={{ true: colors.accent, false: colors.muted }}
            {...{ activeThumbColor: '#FFFFFF' }}
          />
        </Inert>
      </Row>
    </Touchable>
  );
}
