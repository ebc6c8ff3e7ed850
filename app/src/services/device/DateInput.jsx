import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from 'react-native-paper';

// The value is a day or a time on the company's clock, with no zone. The picker is held in UTC to leave it as it is.
const toDate = (value) => new Date(`${value.padEnd(16, 'T12:00')}:00Z`);

/** The platform's picker for "2027-06-01" or, `withTime`, "2027-06-01T09:30". */
export function DateInput({ label, value, display, withTime, onChange }) {
  const change = (date) => onChange(date.toISOString().slice(0, withTime ? 16 : 10));
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode={withTime ? 'datetime' : 'date'}
        timeZoneName="UTC"
        value={toDate(value)}
        onValueChange={(event, date) => change(date)}
      />
    );
  }

  const pick = (mode, from, onPicked) =>
    DateTimePickerAndroid.open({
      mode,
      timeZoneName: 'UTC',
      value: from,
      onValueChange: (event, date) => onPicked(date),
    });
  const open = () => pick('date', toDate(value), withTime ? (day) => pick('time', day, change) : change);
  return (
    <Button
      mode="outlined"
      accessibilityLabel={`${label}: ${display}`}
      contentStyle={{ minHeight: 48 }}
      onPress={open}
    >
      {display}
    </Button>
  );
}
