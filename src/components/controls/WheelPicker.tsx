import { useState } from 'react';
import { Picker } from '@react-native-picker/picker';
import { useTheme } from 'styled-components/native';

const WHEEL_HEIGHT = 120;

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Resolves once the choice is saved, or has failed to be. */
  onChange: (value: Value) => Promise<unknown>;
}

export function WheelPicker<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { colors, radius, space, touchTarget, type } = useTheme();
  // Shown while it is being saved, or the wheel would spin back first.
  const [chosen, setChosen] = useState<Value | null>(null);
  function choose(next: Value) {
    setChosen(next);
    void onChange(next).finally(() => setChosen(null));
  }
  const font = { color: colors.text, fontSize: type.body.fontSize };
  return (
    <Picker<Value>
      testID={label}
      aria-label={label}
      accessibilityLabel={label}
      selectedValue={chosen ?? value}
      onValueChange={choose}
      itemStyle={{ ...font, height: WHEEL_HEIGHT }}
      style={{
        ...font,
        minHeight: touchTarget,
        paddingHorizontal: space.sm,
        borderWidth: 0,
        borderRadius: radius.md,
        backgroundColor: colors.fill,
      }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}
