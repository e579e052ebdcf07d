import type { DeviceLocale, DeviceServices } from '../src/device/deviceServices';
import { MS_PER_DAY } from '../src/domain/dates';
import { createFakeBilling } from '../test/fakes/billing';
import { createFakeReminderScheduler } from '../test/fakes/reminderScheduler';
import { bindControl, readControl } from './controls';
import { createBrowserDocumentExchange } from './standIns/documentExchange';
import { openBrowserFileSystem } from './standIns/fileSystem';
import { createBrowserImagePicker } from './standIns/imagePicker';
import { addStorageFaults, openBrowserSqlDriver } from './standIns/sqlDriver';
import { TimeWheel } from './standIns/TimeWheel';
import { createBrowserViewCapture } from './standIns/viewCapture';

export async function createBrowserDevice(): Promise<DeviceServices> {
  const [fileSystem, sqlDriver] = await Promise.all([
    openBrowserFileSystem(),
    openBrowserSqlDriver(),
  ]);
  return {
    openSqlDriver: async () => addStorageFaults(sqlDriver),
    keyValueStore: {
      getItem: async key => localStorage.getItem(`app.${key}`),
      setItem: async (key, value) => {
        if (readControl('storage') === 'writesFail') throw new Error(`Cannot write key ${key}`);
        localStorage.setItem(`app.${key}`, value);
      },
    },
    fileSystem,
    documents: createBrowserDocumentExchange(fileSystem),
    imagePicker: createBrowserImagePicker(fileSystem),
    viewCapture: createBrowserViewCapture(fileSystem),
    reminders: bindControl(createFakeReminderScheduler(), 'behavior', 'notifications'),
    billing: bindControl(createFakeBilling(), 'outcome', 'purchase'),
    haptics: { playLightImpact: () => undefined },
    locale: readBrowserLocale(),
    timePicker: { presentation: 'embedded', TimeWheel },
    clock: { getNow: () => new Date(Date.now() + Number(readControl('dayOffset')) * MS_PER_DAY) },
    shell: {
      hasNativeAnimationDriver: false,
      hideLaunchScreen: async () => undefined,
      openAppSettings: async () =>
        alert('A phone opens its Settings app here. Use the control panel.'),
    },
  };
}

function readBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    countryCode: new Intl.Locale(locale).maximize().region ?? 'US',
    decimalSeparator: (0.5).toLocaleString().includes(',') ? ',' : '.',
    uses24HourClock: !hour12,
  };
}
