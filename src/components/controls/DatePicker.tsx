import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useTheme } from 'styled-components/native';
import type { Day } from '../../interfaces/run';

export interface DatePickerProps {
  label: string;
  day: Day;
  onChange: (day: Day) => void;
}

export function DatePicker({ label, day, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      testID="date"
      accessibilityLabel={label}
      mode="date"
      display="compact"
      accentColor={useTheme().colors.accent}
      // Hermes and the picker may disagree on the phone's zone, so neither is asked.
      timeZoneName="UTC"
      value={moment.utc(day).hour(12).toDate()}
      onValueChange={(_, date) => onChange(moment.utc(date).format('YYYY-MM-DD'))}
    />
  );
}
