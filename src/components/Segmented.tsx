import { styled } from 'styled-components/native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const Segmented = <Value extends string>({ label, options, value, onChange }: Props<Value>) => (
  <Track role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Segment
        key={option.value}
        role="radio"
        label={option.label}
        aria-checked={option.value === value}
        $isChosen={option.value === value}
        onPress={() => onChange(option.value)}
      >
        <Text variant="callout" align="center">
          {option.label}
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
