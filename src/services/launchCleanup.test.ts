import { createTestServices } from '../../test/fakeDevice';
import { writeExportFile } from './exportFiles';
import { runLaunchCleanup } from './launchCleanup';

test('removes the files of earlier exports', async () => {
  const services = await createTestServices();
  const path = await writeExportFile(services.fileSystem, 'Damson.csv', 'Date,SG', 'utf8');

  await runLaunchCleanup(services);

  expect(await services.fileSystem.hasFile(path)).toBe(false);
});
