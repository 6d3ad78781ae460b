import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DayPicker } from '@/components/forms/DayPicker';

jest.mock('@/hooks/useTranslation', () => ({ useTranslation: () => ({ locale: 'en' }) }));

function openPicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button', { name: 'From: Jan 5, 2027' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
}

test("the phone's date picker opens on the day, and gives back the calendar day that was picked", () => {
  const onChange = jest.fn();
  render(<DayPicker label="From" value="2027-01-05" min="2026-11-09" max="2027-01-07" onChange={onChange} />);

  const picker = openPicker();
  expect(picker).toMatchObject({
    value: new Date(2027, 0, 5),
    minimumDate: new Date(2026, 10, 9),
    maximumDate: new Date(2027, 0, 7),
  });
  picker.onValueChange({}, new Date(2026, 11, 31, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});
