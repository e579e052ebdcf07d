import initSqlJs from 'sql.js';
import { openAppServices } from '../src/services/appServices';
import { insertJournalRecords } from '../src/database/journalRepository';
import { NOW } from './factories';
import { createFakeBilling } from './fakes/billing';
import { createFakeClock } from './fakes/clock';
import { createFakeDocumentExchange } from './fakes/documentExchange';
import { createFakeFileSystem } from './fakes/fileSystem';
import { createFakeImagePicker } from './fakes/imagePicker';
import { createFakeKeyValueStore } from './fakes/keyValueStore';
import { createFakeReminderScheduler } from './fakes/reminderScheduler';
import { createSqlJsDriver } from './fakes/sqlDriver';
import { createFakeViewCapture } from './fakes/viewCapture';

export const UK_LOCALE = { countryCode: 'GB', decimalSeparator: '.', uses24HourClock: true };
export const US_LOCALE = { countryCode: 'US', decimalSeparator: '.', uses24HourClock: false };
export const GERMAN_LOCALE = { countryCode: 'DE', decimalSeparator: ',', uses24HourClock: true };

/** Creates the DeviceServices of a newly installed app, on real SQLite. */
export async function createFakeDevice({ locale = UK_LOCALE, now = NOW } = {}) {
  const sqlJs = await initSqlJs();
  const sqlDriver = createSqlJsDriver(new sqlJs.Database());
  const fileSystem = createFakeFileSystem();
  return {
    sqlDriver,
    openSqlDriver: async () => sqlDriver,
    keyValueStore: createFakeKeyValueStore(),
    fileSystem,
    documents: createFakeDocumentExchange(fileSystem),
    imagePicker: createFakeImagePicker(fileSystem),
    viewCapture: createFakeViewCapture(fileSystem),
    reminders: createFakeReminderScheduler(),
    billing: createFakeBilling(),
    haptics: { playLightImpact: jest.fn() },
    locale,
    timePicker: { presentation: 'dialog', pickTime: jest.fn(async () => null) },
    clock: createFakeClock(now),
    shell: {
      hasNativeAnimationDriver: false,
      hideLaunchScreen: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
  };
}

/** Creates opened AppServices whose device services are fakes. */
export async function createTestServices({ records = {}, settings = {}, ...deviceOptions } = {}) {
  const services = await openAppServices(await createFakeDevice(deviceOptions));
  await insertJournalRecords(services.database, records);
  await services.settings.updateSettings(settings);
  return services;
}
