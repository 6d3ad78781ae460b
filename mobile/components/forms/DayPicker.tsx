import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { palette } from '@/constants/colors';
import { useTranslation } from '@/hooks/useTranslation';
import { formatFor } from '@/i18n/format';

/** Days are `YYYY-MM-DD`. */
export interface DayPickerProps {
  label: string;
  value: string;
  min: string;
  max: string;
  onChange: (day: string) => void;
}

/** The phone's own date picker. */
export function DayPicker({ label, value, min, max, onChange }: DayPickerProps): ReactNode {
  const { locale } = useTranslation();
  const shown = formatFor(locale).dayWithYear(value);
  const picker = {
    value: moment(value).toDate(),
    minimumDate: moment(min).toDate(),
    maximumDate: moment(max).toDate(),
    onValueChange: (_: unknown, date: Date) => onChange(moment(date).format(moment.HTML5_FMT.DATE)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        locale={locale}
        themeVariant="dark"
        accentColor={palette.link}
      />
    );
  }
  return (
    <Button
      compact
      variant="secondary"
      icon="calendar"
      label={shown}
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
