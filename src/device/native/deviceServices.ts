import type { DeviceServices } from '../deviceServices';
import { nativeBilling } from './billing';
import { systemClock } from './clock';
import { nativeDocumentExchange } from './documentExchange';
import { nativeFileSystem } from './fileSystem';
import { nativeHaptics } from './haptics';
import { nativeImagePicker } from './imagePicker';
import { nativeKeyValueStore } from './keyValueStore';
import { readNativeLocale } from './locale';
import { nativeReminderScheduler } from './reminderScheduler';
import { nativeShell } from './shell';
import { openNativeSqlDriver } from './sqlDriver';
import { createNativeTimePicker } from './timePicker';
import { nativeViewCapture } from './viewCapture';

export function createNativeServices(): DeviceServices {
  const locale = readNativeLocale();
  return {
    openSqlDriver: openNativeSqlDriver,
    keyValueStore: nativeKeyValueStore,
    fileSystem: nativeFileSystem,
    documents: nativeDocumentExchange,
    imagePicker: nativeImagePicker,
    viewCapture: nativeViewCapture,
    reminders: nativeReminderScheduler,
    billing: nativeBilling,
    haptics: nativeHaptics,
    locale,
    timePicker: createNativeTimePicker(locale),
    clock: systemClock,
    shell: nativeShell,
  };
}
