import { screen } from '@testing-library/react-native';
import * as stage from '../../src/domain/history/stage';
import { buildBatch } from '../factories';
import { pressButton, renderApp } from '../renderApp';

async function renderCrashingApp() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const deriveStage = jest.spyOn(stage, 'deriveStage').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  await renderApp({ records: { batches: [buildBatch()] } });
  await screen.findByText('Something went wrong');
  return deriveStage;
}

afterEach(() => jest.mocked(console.error).mockRestore());

test('a render error says that saved records are safe', async () => {
  await renderCrashingApp();
  expect(screen.getByText('Everything you saved is still in your journal.')).toBeOnTheScreen();
});

test('Try again returns to the Cellar with its batches', async () => {
  const deriveStage = await renderCrashingApp();
  deriveStage.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByText('Backyard Merlot')).toBeOnTheScreen();
});
