import type { DecimalSeparator } from '../domain/numbers';
import type { Billing } from './billing';
import type { DocumentExchange } from './documentExchange';
import type { FileSystem } from './fileSystem';
import type { ImagePicker } from './imagePicker';
import type { KeyValueStore } from './keyValueStore';
import type { ReminderScheduler } from './reminderScheduler';
import type { SqlDriver } from './sqlDriver';
import type { TimePicker } from './timePicker';
import type { ViewCapture } from './viewCapture';

export interface Clock {
  getNow(): Date;
}

export interface DeviceLocale {
  /** ISO 3166 alpha-2. */
  countryCode: string;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
}

export interface Haptics {
  playLightImpact(): void;
}

/** The operating system around the app's own screens. */
export interface SystemShell {
  /** Whether `Animated` can run on the native driver. */
  hasNativeAnimationDriver: boolean;
  hideLaunchScreen(): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** Every device capability that the app uses. The entry point passes them to `App`. */
export interface DeviceServices {
  openSqlDriver(): Promise<SqlDriver>;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  documents: DocumentExchange;
  imagePicker: ImagePicker;
  viewCapture: ViewCapture;
  reminders: ReminderScheduler;
  billing: Billing;
  haptics: Haptics;
  locale: DeviceLocale;
  timePicker: TimePicker;
  clock: Clock;
  shell: SystemShell;
}
