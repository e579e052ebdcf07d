import { openAppServices } from '../../src/services/appServices';
import { applyRestore } from '../../src/services/backup/applyRestore';
import { OperationAbortedError } from '../../src/services/backup/operation';
import { saveBackup } from '../../src/services/backup/saveBackup';
import { runLaunchCleanup } from '../../src/services/launchCleanup';
import { buildBatch } from '../factories';
import {
  buildJournal,
  checkBackup,
  createJournalServices,
  createOptions,
  exportBackup,
  readDeviceState,
  restoreBackup,
} from './support';

const DISK_FULL_MESSAGE = 'ENOSPC: injected';
const WRITE_METHODS = ['createDirectory', 'writeFile', 'appendFile', 'moveFile'];

/**
 * Returns services whose storage calls fail from call `faultIndex` on. A `diskFull` fault rejects
 * writes only. A `kill` fault stops every call for good and resolves `killed`.
 */
async function injectFault(device, faultType, faultIndex) {
  const fault = { isArmed: false, isTriggered: false, callCount: 0 };
  let reportKill;
  const killed = new Promise(resolve => (reportKill = resolve));

  const wrapMethod =
    (method, isWrite) =>
    async (...parameters) => {
      const isAffected = fault.isArmed && (faultType === 'kill' || isWrite(...parameters));
      if (isAffected && fault.callCount++ >= faultIndex) {
        fault.isTriggered = true;
        if (faultType === 'diskFull') throw new Error(DISK_FULL_MESSAGE);
        reportKill();
        await new Promise(() => {});
      }
      return method(...parameters);
    };
  const wrapObject = (object, writeMethodNames) =>
    Object.fromEntries(
      Object.entries(object).map(([name, member]) => [
        name,
        typeof member === 'function'
          ? wrapMethod(member, () => writeMethodNames.includes(name))
          : member,
      ]),
    );

  const execute = wrapMethod(device.sqlDriver.execute, statement =>
    /^(insert|commit)/.test(statement),
  );
  const services = await openAppServices({
    ...device,
    openSqlDriver: async () => ({ execute }),
    fileSystem: wrapObject(device.fileSystem, WRITE_METHODS),
    documents: wrapObject(device.documents, ['pickDocument', 'saveDocument']),
    keyValueStore: wrapObject(device.keyValueStore, ['setItem']),
  });
  fault.isArmed = true;
  return { services, fault, killed };
}

async function relaunch(device) {
  // SQLite rolls back the transaction of a killed process. Without one, this statement fails.
  await Promise.allSettled([device.sqlDriver.execute('rollback', [])]);
  const services = await openAppServices(device);
  await runLaunchCleanup(services);
  return services;
}

/** Runs `operation` once for each storage call that can fail, and returns what each run left. */
async function runWithEachFault(faultType, createDevice, operation) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const device = await createDevice();
    const { services, fault, killed } = await injectFault(device, faultType, faultIndex);
    const outcome = await Promise.race([
      operation(services).then(
        () => 'resolved',
        error => error.cause?.message ?? error.message,
      ),
      killed,
    ]);
    if (!fault.isTriggered) return runs;
    const filesBeforeRelaunch = [...device.fileSystem.files.keys()];
    const relaunched = await relaunch(device);
    const { lastBackupAt } = relaunched.settings.getSettings();
    runs.push({
      outcome,
      filesBeforeRelaunch,
      lastBackupAt,
      state: await readDeviceState(relaunched),
    });
  }
}

describe('saving', () => {
  const runSave = services => saveBackup(services, createOptions());

  test.each([
    ['diskFull', DISK_FULL_MESSAGE],
    ['kill', undefined],
  ])('a %s fault at any step records no backup and leaves no file', async (faultType, outcome) => {
    const state = await readDeviceState(await createJournalServices());

    const runs = await runWithEachFault(faultType, createJournalServices, runSave);

    expect(runs.length).toBeGreaterThan(10);
    for (const run of runs)
      expect(run).toEqual(expect.objectContaining({ outcome, lastBackupAt: null, state }));
  });

  test('an abort exports nothing and leaves no file', async () => {
    const services = await createJournalServices();
    const initialState = await readDeviceState(services);
    const controller = new AbortController();

    const saving = saveBackup(services, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(saving).rejects.toThrow(OperationAbortedError);
    expect(services.documents.exportedDocuments).toEqual([]);
    expect(await readDeviceState(services)).toEqual(initialState);
  });
});

describe('restoring', () => {
  let backupText;
  let initialState;

  async function createDevice() {
    const device = await createJournalServices({ batches: [buildBatch({ id: 'stored' })] });
    device.documents.documentToPick = { name: 'backup.json', content: backupText };
    return device;
  }
  const runRestore = services => restoreBackup(services, backupText);

  beforeAll(async () => {
    backupText = await exportBackup(await createJournalServices());
    initialState = await readDeviceState(await createDevice());
  });

  test('a full disk at any step rejects, changes nothing and leaves no file', async () => {
    const runs = await runWithEachFault('diskFull', createDevice, runRestore);

    expect(runs.length).toBeGreaterThan(15);
    for (const run of runs) {
      expect(run).toEqual({
        outcome: DISK_FULL_MESSAGE,
        filesBeforeRelaunch: [],
        lastBackupAt: null,
        state: initialState,
      });
    }
  });

  test('a kill at any step leaves the initial or the restored state after the next launch', async () => {
    const restored = await createDevice();
    await runRestore(restored);
    const restoredState = await readDeviceState(restored);

    const runs = await runWithEachFault('kill', createDevice, runRestore);

    // Only the last call, which removes the work directory, follows the commit.
    expect(runs.length).toBeGreaterThan(40);
    expect(runs.map(run => run.state)).toEqual([
      ...runs.slice(1).map(() => initialState),
      restoredState,
    ]);
  });

  test.each([
    [
      'the settings write',
      services =>
        jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC')),
    ],
    ['the commit', services => (services.sqlDriver.failingPattern = /^commit/)],
  ])('a failure of %s adds neither records nor dismissed keys', async (_step, injectFailure) => {
    const source = await createJournalServices(buildJournal(), { dismissedSuggestions: ['key'] });
    const services = await createDevice();
    const { restore } = await checkBackup(services, await exportBackup(source));
    injectFailure(services);

    await expect(applyRestore(services, restore, createOptions())).rejects.toThrow();

    expect(await readDeviceState(services)).toEqual(initialState);
  });

  test('an abort while checking leaves no file', async () => {
    const services = await createDevice();
    const controller = new AbortController();
    controller.abort();

    const checking = checkBackup(
      services,
      backupText,
      createOptions({ signal: controller.signal }),
    );

    await expect(checking).rejects.toThrow(OperationAbortedError);
    expect(await readDeviceState(services)).toEqual(initialState);
  });

  test('an abort after some inserts changes nothing', async () => {
    const services = await createDevice();
    const { restore } = await checkBackup(services, backupText);
    const controller = new AbortController();
    const onProgress = fraction => fraction > 0.5 && controller.abort();

    const restoring = applyRestore(services, restore, { signal: controller.signal, onProgress });

    await expect(restoring).rejects.toThrow(OperationAbortedError);
    expect(await readDeviceState(services)).toEqual(initialState);
  });
});
