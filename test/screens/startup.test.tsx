import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakeDevice';
import { launchApp, pressButton } from '../renderApp';

async function launchWithFailedMigration() {
  const device = await createFakeDevice();
  device.sqlDriver.failingPattern = /^CREATE TABLE/;
  await launchApp(device);
  return device;
}

test('a failed start shows an error and hides the launch screen', async () => {
  const { shell } = await launchWithFailedMigration();
  expect(screen.getByText("Demijohn couldn't open your journal")).toBeOnTheScreen();
  expect(shell.hideLaunchScreen).toHaveBeenCalled();
});

test('Try again opens the journal once storage works', async () => {
  const { sqlDriver } = await launchWithFailedMigration();
  sqlDriver.failingPattern = null;
  await pressButton('Try again');
  expect(await screen.findByText('Start your first batch')).toBeOnTheScreen();
});

test('a database from a newer release asks for an update', async () => {
  const device = await createFakeDevice();
  await device.sqlDriver.execute('pragma user_version = 999', []);
  await launchApp(device);
  expect(screen.getByText('Update Demijohn')).toBeOnTheScreen();
});
