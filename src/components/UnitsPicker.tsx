import { Picker } from '@react-native-picker/picker';
import { useTheme } from 'styled-components/native';
import type { Units } from '../interfaces/settings';

const WHEEL_HEIGHT = 120;

export function UnitsPicker({ units, onChange }: { units: Units; onChange: (units: Units) => void }) {
  const { colors, radius, space, touchTarget, type } = useTheme();
  const font = { color: colors.text, fontSize: type.body.fontSize };
  return (
    <Picker<Units>
      testID="units"
      aria-label="Units"
      accessibilityLabel="Units"
      selectedValue={units}
      onValueChange={(chosen) => onChange(chosen)}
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
      <Picker.Item label="Kilometres" value="km" />
      <Picker.Item label="Miles" value="mi" />
    </Picker>
  );
}
