import { act, fireEvent, screen } from '@testing-library/react-native';
import { bottleLots } from '../../src/database/schema';
import { buildBatch, buildBottleLot } from '../factories';
import { pressTab, renderApp, waitUntilIdle } from '../renderApp';

test('check 10: two taps on −1 leave a lot of 1 at 0 and disable the button', async () => {
  const { database } = await renderApp({
    records: { batches: [buildBatch()], bottleLots: [buildBottleLot({ countLeft: 1 })] },
  });
  await pressTab('Inventory');
  const button = await screen.findByRole('button', { name: /^−1/ });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitUntilIdle();

  expect(await database.select().from(bottleLots)).toMatchObject([{ countLeft: 0 }]);
  expect(screen.getByRole('button', { name: /^−1/ })).toBeDisabled();
});
