import { styled } from 'styled-components/native';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  /** Each value's label, in order. */
  options: Readonly<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
}

export const Segmented = <Value extends string>({ label, options, value, onChange }: Props<Value>) => (
  <Track role="radiogroup" aria-label={label}>
    {(Object.keys(options) as Value[]).map((option) => (
      <Segment
        key={option}
        role="radio"
        label={options[option]}
        aria-checked={option === value}
        $isChosen={option === value}
        onPress={() => onChange(option)}
      >
        <Text variant="callout" align="center" maxFontSizeMultiplier={1.4}>
          {options[option]}
        </Text>
      </Segment>
    ))}
  </Track>
);

const Track = styled.View`
  flex-direction: row;
  border-radius: ${({ theme }) => theme.radius.md}px;
  background-color: ${({ theme }) => theme.colors.fill};
`;

const Segment = styled(Touchable)<{ $isChosen: boolean }>`
  flex: 1;
  border: 3px solid ${({ theme }) => theme.colors.fill};
  border-radius: ${({ theme }) => theme.radius.md}px;
  background-color: ${({ theme, $isChosen }) => ($isChosen ? theme.colors.raised : theme.colors.fill)};
`;
