import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { tap } from './launchApp';

/** Answers a date or time field's system picker with a local time, such as `2027-01-11T09:00`. */
export async function pick(label, local) {
  const picked = new Date(local);
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({
      action: 'dateSetAction',
      timestamp: picked.getTime(),
    });
    return tap(label);
  }
  await tap(label);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, picked);
  await tap('Done');
}
