import type { ComponentType } from 'react';
import type { TimeOfDay } from '../domain/dates';

export interface TimeWheelProps {
  value: TimeOfDay;
  onChange(value: TimeOfDay): void;
}

/** iOS embeds a wheel in the app's own sheet. Android opens a system dialog. */
export type TimePicker =
  | { presentation: 'embedded'; TimeWheel: ComponentType<TimeWheelProps> }
  | { presentation: 'dialog'; pickTime(value: TimeOfDay): Promise<TimeOfDay | null> };
