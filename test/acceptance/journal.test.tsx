import { screen } from '@testing-library/react-native';
import { batches } from '../../src/database/schema';
import { buildBatch, buildReadings } from '../factories';
import { openBatch, renderApp } from '../renderApp';

test('check 1: a new install shows the empty Cellar', async () => {
  const { database } = await renderApp();

  expect(await screen.findByText('Start your first batch')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New batch' })).toBeOnTheScreen();
  expect(await database.$count(batches)).toBe(0);
});

test('check 6: readings of 1.090 and 0.995 show 12.5% ABV and two chart points', async () => {
  await renderApp({
    records: { batches: [buildBatch()], readings: buildReadings([10, 1.09], [0, 0.995]) },
  });

  await openBatch();

  expect(await screen.findByRole('button', { name: 'Est. ABV 12.5%' })).toBeOnTheScreen();
  expect(screen.getAllByTestId('chart-point')).toHaveLength(2);
});
