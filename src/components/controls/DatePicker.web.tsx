import { useTheme } from 'styled-components/native';
import type { DatePickerProps } from './DatePicker';

/** The native picker draws nothing in a browser. */
export function DatePicker({ label, day, onChange }: DatePickerProps) {
  const { colors, radius, space, touchTarget, type } = useTheme();
  const look = {
    color: colors.text,
    background: colors.fill,
    border: 0,
    borderRadius: radius.md,
    fontFamily: 'inherit',
  };
  return (
    <input
      type="date"
      aria-label={label}
      value={day}
      onChange={({ target }) => onChange(target.value)}
      style={{ ...look, ...type.body, height: touchTarget, padding: `0 ${space.md}px` }}
    />
  );
}
