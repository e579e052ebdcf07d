import { fireEvent, screen } from '@testing-library/react-native';
import { batches } from '../../src/database/schema';
import { WRITE_STATEMENT_PATTERN } from '../fakes/sqlDriver';
import { enterText, pressButton, pressRadio, renderApp, waitUntilIdle } from '../renderApp';

async function openNewBatchForm() {
  const services = await renderApp();
  await pressButton('New batch');
  return services;
}

test('saving a new batch stores every field and opens the batch', async () => {
  const { database } = await openNewBatchForm();

  await enterText('Name', ' Damson 2026 ');
  await pressRadio('Fruit');
  await enterText('Fruit or base', 'Damsons');
  await pressButton('Start date, Today');
  await pressRadio('3 Oct 2026');
  await enterText('Target volume', '4,5');
  await pressRadio('UK gal');
  await enterText('Yeast', 'Lalvin 71B');
  await pressButton('Save batch');

  expect(await screen.findByRole('heading', { name: 'Damson 2026' })).toBeOnTheScreen();
  expect(await database.select().from(batches)).toMatchObject([
    {
      name: 'Damson 2026',
      style: 'fruit',
      base: 'Damsons',
      startDate: '2026-10-03',
      volume: 4.5,
      volumeUnit: 'imperialGal',
      yeast: 'Lalvin 71B',
      notes: null,
      status: 'active',
    },
  ]);
});

test('an empty name shows an error and keeps the other fields', async () => {
  const { database } = await openNewBatchForm();

  await enterText('Fruit or base', 'Damsons');
  await pressButton('Save batch');

  expect(screen.getByText('Enter a name of 1 to 60 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fruit or base')).toHaveDisplayValue('Damsons');
  expect(await database.$count(batches)).toBe(0);
});

test('a failed write shows an error and keeps the values', async () => {
  const { sqlDriver } = await openNewBatchForm();
  sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

  await enterText('Name', 'Damson');
  await pressButton('Save batch');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Damson');
});

test('a double tap saves once', async () => {
  const { database } = await renderApp({ settings: { proUnlocked: true } });
  await pressButton('New batch');
  await enterText('Name', 'Damson');

  const saveButton = screen.getByRole('button', { name: 'Save batch' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilIdle();

  expect(await database.$count(batches)).toBe(1);
});

test('closing a changed form asks first, and Keep editing keeps the text', async () => {
  await openNewBatchForm();
  await enterText('Name', 'Damson');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Damson');
});

test('Discard closes a changed form', async () => {
  await openNewBatchForm();
  await enterText('Name', 'Damson');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});
