import { clear } from 'idb-keyval';
import { insertJournalRecords } from '../../src/database/journalRepository';
import type { DeviceServices } from '../../src/device/deviceServices';
import type { JournalRecords } from '../../src/domain/records/journalRecords';
import { openAppServices, type AppServices } from '../../src/services/appServices';
import { fileStore } from '../standIns/fileSystem';
import { createGeneratedCellar } from './generatedCellar';
import { LARGE_SIZE, TYPICAL_SIZE } from './generatedJournal';

/** Writes a scenario's image files and returns its records. */
type CreateScenario = (services: AppServices) => Promise<Partial<JournalRecords>>;

const SCENARIOS: Record<string, CreateScenario> = {
  sample: async services => (await import('./sample/sampleCellar')).createSampleCellar(services),
  typical: services => createGeneratedCellar(services, TYPICAL_SIZE),
  large: services => createGeneratedCellar(services, LARGE_SIZE),
};

export async function clearStoredData(): Promise<void> {
  Object.keys(localStorage)
    .filter(key => key.startsWith('app.'))
    .forEach(key => localStorage.removeItem(key));
  await Promise.all([clear(), clear(fileStore)]);
}

export async function loadScenario(name: string, device: DeviceServices): Promise<void> {
  if (name === 'empty') return;
  const createScenario = SCENARIOS[name];
  if (!createScenario) throw new Error(`Unknown scenario "${name}"`);

  const services = await openAppServices(device);
  const records = await createScenario(services);
  await services.database.transaction(transaction => insertJournalRecords(transaction, records));
  await services.settings.updateSettings({ proUnlocked: true, purchaseRef: 'preview' });
}
