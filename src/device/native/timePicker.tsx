import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { TimeOfDay } from '../../domain/dates';
import type { DeviceLocale } from '../deviceServices';
import type { TimePicker, TimeWheelProps } from '../timePicker';

export function createNativeTimePicker({ uses24HourClock }: DeviceLocale): TimePicker {
  if (Platform.OS === 'ios') return { presentation: 'embedded', TimeWheel };
  return {
    presentation: 'dialog',
    pickTime: value =>
      new Promise((resolve, reject) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: convertToDate(value),
          is24Hour: uses24HourClock,
          onValueChange: (_event, date) => resolve(convertToTimeOfDay(date)),
          onDismiss: () => resolve(null),
          onError: reject,
        }),
      ),
  };
}

function TimeWheel({ value, onChange }: TimeWheelProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant="dark"
      value={convertToDate(value)}
      onValueChange={(_event, date) => onChange(convertToTimeOfDay(date))}
      style={styles.wheel}
    />
  );
}

/** Uses a fixed day, because today can lack an hour at a daylight saving transition. */
function convertToDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2026, 0, 15, hour, minute);
}

function convertToTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
