import { act, screen } from '@testing-library/react-native';
import { additions } from '../../src/database/schema';
import { BatchDetailScreen } from '../../src/screens/batches/BatchDetailScreen';
import { BATCH_ID, buildAddition, getDaysAgo } from '../factories';
import { US_LOCALE } from '../fakeDevice';
import { WRITE_STATEMENT_PATTERN } from '../fakes/sqlDriver';
import { enterText, pressButton, pressRadio } from '../renderApp';
import { renderBatchTab } from '../renderBatchTab';

async function openNewAddition(options) {
  const services = await renderBatchTab('Additions', options);
  await pressButton('Add addition');
  return services;
}

async function openStoredAddition(addition) {
  const services = await renderBatchTab('Additions', { records: { additions: [addition] } });
  await pressButton(new RegExp(`^${addition.ingredient.trim()}`));
  return services;
}

const listAdditions = ({ database }) => database.select().from(additions);

function expectCategory(categoryName) {
  expect(screen.getByRole('button', { name: `Category, ${categoryName}` })).toBeOnTheScreen();
}

describe('amounts', () => {
  test('1,500 g on a US phone is refused as ambiguous', async () => {
    const services = await openNewAddition({ locale: US_LOCALE });

    await enterText('Ingredient', 'Sugar');
    await pressRadio('g');
    await enterText('Amount', '1,500');
    await pressButton('Save addition');

    expect(screen.getByText('Enter 1500 or 1.5')).toBeOnTheScreen();
    expect(await listAdditions(services)).toEqual([]);
  });

  test('0,12 g, saved, reopened and saved again, is 0.12 g', async () => {
    const services = await openNewAddition();

    await pressButton('Potassium metabisulfite');
    await enterText('Amount', '0,12');
    await pressButton('Save addition');
    await pressButton(/^Potassium metabisulfite/);
    await pressButton('Save addition');

    expect(screen.getByText('0.12 g')).toBeOnTheScreen();
    expect(await listAdditions(services)).toMatchObject([{ amount: 0.12, unit: 'g' }]);
  });

  test('a suggestion selects the unit of the weight setting', async () => {
    await openNewAddition({ settings: { weightUnit: 'oz' } });

    await pressButton('Water');
    await pressButton('Sugar');

    expect(screen.getByRole('radio', { name: 'oz' })).toBeChecked();
  });

  test('a suggestion keeps the unit of a typed amount', async () => {
    await openNewAddition();

    await enterText('Amount', '500');
    await pressButton('Water');

    expect(screen.getByRole('radio', { name: 'g' })).toBeChecked();
  });

  test('a suggestion keeps a unit that the user chose', async () => {
    await openNewAddition();

    await pressRadio('ml');
    await pressButton('Water');

    expect(screen.getByRole('radio', { name: 'ml' })).toBeChecked();
  });
});

describe('categories', () => {
  test('a typed ingredient name sets the category', async () => {
    const services = await openNewAddition();

    await enterText('Ingredient', 'sulphite');
    await enterText('Amount', '1');
    await pressButton('Save addition');

    expect(await listAdditions(services)).toMatchObject([{ category: 'sulfite' }]);
  });

  test('replacing a suggested ingredient drops its category', async () => {
    await openNewAddition();

    await pressButton('Potassium sorbate');
    await enterText('Ingredient', 'Cinnamon');

    expectCategory('Other');
  });

  test('a typed ingredient name updates the visible category', async () => {
    await openNewAddition();

    await enterText('Ingredient', 'Campden tablet');

    expectCategory('Sulfite');
  });

  test('a corrected category is stored', async () => {
    const services = await openNewAddition();

    await enterText('Ingredient', 'Jaggery');
    await pressButton('Category, Other');
    await pressRadio('Sugar');
    await enterText('Amount', '200');
    await pressButton('Save addition');

    expect(await listAdditions(services)).toMatchObject([{ category: 'sugar' }]);
  });

  test('a spirit requires its ABV', async () => {
    await openNewAddition();

    await pressButton('Brandy');
    await enterText('Amount', '700');
    await pressButton('Save addition');

    expect(screen.getByText('Enter 1 to 100 %')).toBeOnTheScreen();
  });

  test('a spirit is listed with its ABV', async () => {
    await openNewAddition();

    await pressButton('Brandy');
    await enterText('Amount', '700');
    await enterText('Spirit strength', '40');
    await pressButton('Save addition');

    expect(screen.getByText(/40% ABV/)).toBeOnTheScreen();
  });

  test('renaming a stored spirit to water clears its ABV', async () => {
    const services = await openStoredAddition(
      buildAddition({ ingredient: 'Brandy', category: 'spirit', abvPercent: 40 }),
    );

    await enterText('Ingredient', 'Water');
    await pressButton('Save addition');

    expect(await listAdditions(services)).toMatchObject([{ category: 'water', abvPercent: null }]);
  });
});

describe('prefill', () => {
  async function openPrefilledAddition(prefill) {
    const services = await renderBatchTab('Additions');
    const { navigation } = screen.UNSAFE_getByType(BatchDetailScreen).props;
    await act(async () => navigation.navigate('AdditionForm', { batchId: BATCH_ID, prefill }));
    return services;
  }

  test.each([1.23456, 0.000412345])('the amount %d saves without edits', async amount => {
    const prefill = { ingredient: 'Dose', amount, unit: 'oz', category: 'sulfite', note: 'pH 3.4' };
    const services = await openPrefilledAddition(prefill);

    await pressButton('Save addition');

    expect(await listAdditions(services)).toMatchObject([prefill]);
  });

  test('closing it untouched asks nothing and saves nothing', async () => {
    const services = await openPrefilledAddition({ ingredient: 'Honey', amount: 450 });

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Save addition' })).not.toBeOnTheScreen();
    expect(await listAdditions(services)).toEqual([]);
  });

  test('an ingredient without a category implies its category', async () => {
    await openPrefilledAddition({ ingredient: 'Honey' });

    expectCategory('Sugar');
  });
});

test('a failed write shows an error and keeps the values', async () => {
  const { sqlDriver } = await openNewAddition();
  sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

  await pressButton('Honey');
  await enterText('Amount', '450');
  await pressButton('Save addition');

  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ingredient')).toHaveDisplayValue('Honey');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('450');
});

test('saving an unchanged form changes nothing stored', async () => {
  const addition = buildAddition({ ingredient: 'Sugar ', amount: 0.000412345, note: ' Stirred' });
  const services = await openStoredAddition(addition);

  await pressButton('Save addition');

  expect(screen.getByText('Addition saved')).toBeOnTheScreen();
  expect(await listAdditions(services)).toEqual([addition]);
});

test('an addition can be backdated', async () => {
  const services = await openStoredAddition(buildAddition());

  await pressButton('Date, Today');
  await pressRadio('12 Oct 2026');
  await pressButton('Save addition');

  expect(await listAdditions(services)).toMatchObject([{ addedAt: getDaysAgo(3) }]);
});

test('Undo restores a deleted addition', async () => {
  const addition = buildAddition();
  const services = await openStoredAddition(addition);

  await pressButton('Delete');
  expect(screen.getByText('Nothing added yet')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(await listAdditions(services)).toEqual([addition]);
});

test('a long list mounts one page at a time, newest first', async () => {
  const records = Array.from({ length: 300 }, (_, index) =>
    buildAddition({ ingredient: `Dose ${index}`, addedAt: getDaysAgo(index) }),
  );
  await renderBatchTab('Additions', { records: { additions: records } });
  expect(screen.getAllByText(/^Dose/)).toHaveLength(25);

  await pressButton('Show earlier additions');

  expect(screen.getAllByText(/^Dose/).at(-1)).toHaveTextContent('Dose 49');
});
