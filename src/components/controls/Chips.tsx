import { ScrollView } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Row } from '../layout/flex';
import { Digits } from '../text/Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among more than fit in a row. */
export function Chips<Value>({ label, options, value, onChange }: Props<Value>) {
  const { space } = useTheme();
  return (
    <ScrollView
      horizontal
      testID="chips"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <Row role="radiogroup" aria-label={label} style={{ columnGap: space.sm }}>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <Pill $isChosen={option.value === value}>
              <Digits variant="callout" tone={option.value === value ? 'onAccent' : 'text'}>
                {option.label}
              </Digits>
            </Pill>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const Pill = styled.View<{ $isChosen: boolean }>`
  align-items: center;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.md}px`};
  border-radius: ${({ theme }) => theme.radius.lg}px;
  background-color: ${({ theme, $isChosen }) => ($isChosen ? theme.colors.accent : theme.colors.fill)};
`;
