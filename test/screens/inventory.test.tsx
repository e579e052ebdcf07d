import { screen } from '@testing-library/react-native';
import { bottleLots } from '../../src/database/schema';
import { buildBatch, buildBottleLot, getDaysAgo } from '../factories';
import { WRITE_STATEMENT_PATTERN } from '../fakes/sqlDriver';
import { enterText, pressButton, pressRadio, pressTab, renderApp } from '../renderApp';

const TAKE_MERLOT = '−1 Backyard Merlot, 750 ml';
const MERLOT_OPTIONS = 'Options for Backyard Merlot, 750 ml';

function renderCellar(merlotCountLeft = 26) {
  return renderApp({
    records: {
      batches: [
        buildBatch(),
        buildBatch({
          id: 'rose',
          name: 'Garden Rosé',
          style: 'rosé',
          base: 'Grenache',
          startDate: '2024-09-01',
        }),
      ],
      bottleLots: [
        buildBottleLot({ countLeft: merlotCountLeft }),
        buildBottleLot({
          batchId: 'rose',
          bottledAt: getDaysAgo(90),
          sizeMl: 375,
          countStart: 24,
          countLeft: 12,
        }),
      ],
    },
  });
}

async function openInventory(merlotCountLeft?) {
  const services = await renderCellar(merlotCountLeft);
  await pressTab('Inventory');
  return services;
}

function listLotNames() {
  return screen
    .getAllByLabelText(/^−1/)
    .map(button => /−1 (.*),/.exec(button.props.accessibilityLabel)[1]);
}

test("the Cellar's shortcut counts the stock and opens the inventory", async () => {
  await renderCellar();

  expect(await screen.findByText('in 2 lots')).toBeOnTheScreen();
  await pressButton(/^38 bottles/);

  expect(screen.getByRole('heading', { name: 'Inventory' })).toBeOnTheScreen();
});

test('the totals show bottles, volume and the oldest vintage', async () => {
  await openInventory();

  for (const text of ['38', '24 L', '2024']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Undo restores the bottle that −1 took', async () => {
  await openInventory();

  await pressButton(TAKE_MERLOT);
  expect(screen.getByText('25 of 30 left')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(screen.getByText('26 of 30 left')).toBeOnTheScreen();
});

test('a failed −1 is reported and keeps the count', async () => {
  const { sqlDriver } = await openInventory();
  sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

  await pressButton(TAKE_MERLOT);

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByText('26 of 30 left')).toBeOnTheScreen();
});

test('an empty lot sorts last', async () => {
  await openInventory(0);

  expect(listLotNames()).toEqual(['Garden Rosé', 'Backyard Merlot']);
});

test('a lot that −1 empties keeps its index', async () => {
  await openInventory(1);

  await pressButton(TAKE_MERLOT);

  expect(listLotNames()).toEqual(['Backyard Merlot', 'Garden Rosé']);
});

test('the style filter hides other styles', async () => {
  await openInventory();

  await pressRadio('Rosé');

  expect(listLotNames()).toEqual(['Garden Rosé']);
});

test('search ignores accents', async () => {
  await openInventory();

  await pressButton('Search');
  await enterText('Search bottles', 'garden rose');

  expect(listLotNames()).toEqual(['Garden Rosé']);
});

test('adjusting changes the count left', async () => {
  await openInventory();

  await pressButton(MERLOT_OPTIONS);
  await pressButton(/^Adjust/);
  await pressButton('Bottles left: one fewer');
  await pressButton('Save');

  expect(await screen.findByText('25 of 30 left')).toBeOnTheScreen();
});

test('adjusting refuses more bottles than were filled', async () => {
  await openInventory();

  await pressButton(MERLOT_OPTIONS);
  await pressButton(/^Adjust/);
  await enterText('Bottles left', '31');
  await pressButton('Save');

  expect(screen.getByText('Enter no more than the number of bottles filled')).toBeOnTheScreen();
});

test.each([
  ['Delete', 1],
  ['Cancel', 2],
])('choosing %s in the delete confirmation leaves %d lots', async (choice, expectedCount) => {
  const { database } = await openInventory();

  await pressButton(MERLOT_OPTIONS);
  await pressButton('Delete lot');
  await pressButton(choice);

  expect(await database.$count(bottleLots)).toBe(expectedCount);
});

test('an empty inventory offers to bottle the active batch', async () => {
  await renderApp({ records: { batches: [buildBatch()] } });

  await pressTab('Inventory');
  await pressButton('Bottle a batch');

  expect(await screen.findByLabelText('Bottles filled')).toHaveDisplayValue('30');
});

test('an empty inventory with several batches asks which one to bottle', async () => {
  const damson = buildBatch({ id: 'damson', name: 'Damson', status: 'finished', volume: 4.5 });
  await renderApp({ records: { batches: [buildBatch(), damson] } });

  await pressTab('Inventory');
  await pressButton('Bottle a batch');
  await pressButton(/^Damson/);

  expect(await screen.findByLabelText('Bottles filled')).toHaveDisplayValue('6');
});

test('an inventory of 500 lots mounts only the rows near the viewport', async () => {
  const lots = Array.from({ length: 500 }, () => buildBottleLot());
  await renderApp({ records: { batches: [buildBatch()], bottleLots: lots } });

  await pressTab('Inventory');

  expect(screen.getByText('15000')).toBeOnTheScreen();
  expect(listLotNames().length).toBeLessThan(30);
});
