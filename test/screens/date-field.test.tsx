import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '@/components/DateField';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { press } from './support/app';

test.each([0, 23])(
  'the system calendar gives the day that was tapped, at %i hours too',
  async (hour) => {
    const onChange = jest.fn();
    render(<DateField label="End date" value="2027-01-15" min="2027-02-01" onChange={onChange} />, {
      wrapper: PreferencesProvider,
    });
    await press('End date: 15 Jan 2027');
    const calendar =
      Platform.OS === 'ios'
        ? screen.UNSAFE_getByType(DateTimePicker).props
        : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
    expect(calendar.value).toEqual(new Date(2027, 1, 1));

    await act(async () => calendar.onValueChange({}, new Date(2027, 2, 1, hour, 30)));
    if (Platform.OS === 'ios') await press('Done');
    expect(onChange.mock.calls).toEqual([['2027-03-01']]);
  },
);
