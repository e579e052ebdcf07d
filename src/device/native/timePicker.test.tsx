import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeTimePicker } from './timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MORNING = { hour: 9, minute: 30 };
const EVENING_DATE = new Date(2026, 9, 15, 18, 45);

function createPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeTimePicker({ uses24HourClock: true });
}

describe('Android', () => {
  function openDialog() {
    const result = createPicker('android').pickTime(MORNING);
    return { result, options: DateTimePickerAndroid.open.mock.lastCall[0] };
  }

  test('the dialog opens at the given time in the clock format of the device', () => {
    const { options } = openDialog();

    expect(options).toMatchObject({ mode: 'time', is24Hour: true });
    expect([options.value.getHours(), options.value.getMinutes()]).toEqual([9, 30]);
  });

  test('confirming resolves to the selected time', async () => {
    const { result, options } = openDialog();

    options.onValueChange({}, EVENING_DATE);

    expect(await result).toEqual({ hour: 18, minute: 45 });
  });

  test('dismissing resolves to null', async () => {
    const { result, options } = openDialog();

    options.onDismiss();

    expect(await result).toBeNull();
  });

  test('a native error rejects', async () => {
    const { result, options } = openDialog();

    options.onError(new Error('No activity'));

    await expect(result).rejects.toThrow('No activity');
  });
});

test('the iOS wheel reports the selected time', () => {
  const { TimeWheel } = createPicker('ios');
  const onChange = jest.fn();
  render(<TimeWheel value={MORNING} onChange={onChange} />);

  fireEvent(screen.root, 'valueChange', {}, EVENING_DATE);

  expect(onChange).toHaveBeenCalledWith({ hour: 18, minute: 45 });
});
