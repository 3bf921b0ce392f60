import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

export interface DateInputProps {
  label: string;
  value: Date;
  language: string;
  scheme: 'light' | 'dark';
  colours: { ink: string; card: string; edge: string; accent: string };
  /** Draws the button that opens the calendar, where the system has none of its own. */
  opener: (open: () => void) => ReactNode;
  /** Only the day counts. Null while a typed date is incomplete. */
  onChange: (day: Date | null) => void;
}

/** The system's own calendar. */
export function DateInput({ label, value, language, scheme, colours, opener, onChange }: DateInputProps): ReactNode {
  const picker = { mode: 'date', value, onValueChange: (_: unknown, day: Date) => onChange(day) } as const;
  if (Platform.OS === 'android') return opener(() => DateTimePickerAndroid.open(picker));
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      locale={language}
      themeVariant={scheme}
      accentColor={colours.accent}
      style={{ minHeight: 44, alignSelf: 'flex-start' }}
    />
  );
}
