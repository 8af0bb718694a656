import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';

import { isoDate, parseDate, type DayNumber } from '@/engine/support/calendar';
import { palette } from '@/theme';

export interface DatePickerProps {
  name: string;
  testID: string;
  initial: DayNumber;
  /** Null while a date that is being typed is incomplete. */
  onChange(date: DayNumber | null): void;
}

/** The system's calendar. It works in instants of the device's zone, where every date has a noon. */
export function DatePicker({ name, testID, initial, onChange }: DatePickerProps): ReactElement {
  const [value, setValue] = useState(() => dayjs(isoDate(initial)).hour(12).toDate());
  return (
    <DateTimePicker
      testID={testID}
      accessibilityLabel={name}
      mode="date"
      display="compact"
      themeVariant="dark"
      accentColor={palette.actionText}
      value={value}
      onValueChange={(_event, picked) => {
        setValue(picked);
        onChange(parseDate(dayjs(picked).format('YYYY-MM-DD')));
      }}
    />
  );
}
