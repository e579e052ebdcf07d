import { screen } from '@testing-library/react-native';
import { listAllReadings } from '../storedReadings';
import { convertBrixToSg } from '../../src/domain/gravity';
import {
  BATCH_ID,
  buildAddition,
  buildBatch,
  buildReading,
  buildReadings,
  getDaysAgo,
} from '../factories';
import { US_LOCALE } from '../fakeDevice';
import { enterText, openBatch, pressButton, pressRadio, pressTab, renderApp } from '../renderApp';

const CAUTION = /Fermentation has started/;
const MUST_READING = buildReading({ takenAt: getDaysAgo(10), sg: convertBrixToSg(24) });

async function openBatchWith({ records, ...options } = {}) {
  const services = await renderApp({
    ...options,
    records: { batches: [buildBatch()], ...records },
  });
  await openBatch();
  return { ...services, listReadings: () => listAllReadings(services.database, BATCH_ID) };
}

async function openForm(options) {
  const services = await openBatchWith(options);
  await pressButton('Add reading');
  return services;
}

async function saveBrix(text, instrument) {
  await pressRadio('Brix');
  await enterText('Gravity', text);
  if (instrument) await pressRadio(instrument);
  await pressButton('Save reading');
}

test('the gravity field has focus when the form opens', async () => {
  await openForm();
  expect(screen.getByLabelText('Gravity')).toHaveProp('autoFocus', true);
});

test.each(['1,048', '1048', '1.048'])('SG typed as %s is stored as 1.048', async text => {
  const { listReadings } = await openForm();
  await enterText('Gravity', text);
  await pressButton('Save reading');
  expect(await listReadings()).toMatchObject([{ sg: 1.048 }]);
});

test('values out of range show each range and save nothing', async () => {
  const { listReadings } = await openForm();

  await enterText('Gravity', '16.09');
  await enterText('pH', '9');
  await pressButton('Save reading');

  expect(screen.getByText('Enter 0.980 to 1.200')).toBeOnTheScreen();
  expect(screen.getByText('Enter 2.5 to 4.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gravity')).toHaveDisplayValue('16.09');
  expect(await listReadings()).toEqual([]);
});

test('the conversion and the change show while typing', async () => {
  await openForm({ records: { readings: buildReadings([1, 1.018]) } });
  await enterText('Gravity', '1012');
  expect(screen.getByText('3.1 °Bx · down 0.006 since 14 Oct')).toBeOnTheScreen();
});

test('the caution shows after the start date', async () => {
  await openForm();
  expect(screen.getByText(CAUTION)).toBeOnTheScreen();
});

test('on the start date the caution shows only under an earlier reading', async () => {
  await openForm({
    records: {
      batches: [buildBatch({ startDate: '2026-10-15' })],
      readings: buildReadings([0, 1.09]),
    },
  });
  expect(screen.queryByText(CAUTION)).not.toBeOnTheScreen();
  await enterText('Gravity', '1.085');
  expect(screen.getByText(CAUTION)).toBeOnTheScreen();
});

test('a backdated reading becomes the first reading', async () => {
  await openForm({ records: { readings: buildReadings([0, 0.995]) } });

  await enterText('Gravity', '1.090');
  await pressButton('Date, Today');
  await pressRadio('5 Oct 2026');
  await pressButton('Save reading');

  expect(await screen.findByRole('button', { name: 'Est. ABV 12.5%' })).toBeOnTheScreen();
  expect(screen.getByText('Latest SG').parent.parent.parent).toHaveTextContent(/0\.995/);
});

test('a time in the future is refused', async () => {
  const { timePicker } = await openForm();
  timePicker.pickTime.mockResolvedValue({ hour: 23, minute: 0 });

  await enterText('Gravity', '1.090');
  await pressButton('Time, 12:00');
  await pressButton('Save reading');

  expect(screen.getByText('Choose a time that has passed')).toBeOnTheScreen();
});

test('68 °F shows as 20 °C and then as 68 °F again', async () => {
  async function switchTemperatureUnit(label) {
    await pressButton('Back');
    await pressTab('More');
    await pressButton(/^Units/);
    await pressRadio(label);
    await pressButton('Back');
    await pressTab('Cellar');
    await openBatch();
  }
  await openForm({ locale: US_LOCALE });
  await enterText('Gravity', '1.090');
  await enterText('Temperature', '68');
  await pressButton('Save reading');

  await switchTemperatureUnit('°C');
  expect(screen.getByText('20 °C')).toBeOnTheScreen();
  await switchTemperatureUnit('°F');
  expect(screen.getByText('68 °F')).toBeOnTheScreen();
});

test('switching units and saving changes nothing stored', async () => {
  const reading = buildReading({ sg: 1.091_234, tempC: 20.123, ph: 3.456 });
  const { listReadings } = await openBatchWith({
    locale: US_LOCALE,
    records: { readings: [reading] },
  });
  await pressButton(/^Oct 15/);

  await pressRadio('Brix');
  await pressRadio('SG');
  await pressButton('Save reading');

  expect(await listReadings()).toEqual([reading]);
});

test('Undo restores a deleted reading', async () => {
  const reading = buildReading();
  const { listReadings } = await openBatchWith({ records: { readings: [reading] } });
  await pressButton(/^15 Oct/);

  await pressButton('Delete');
  expect(await listReadings()).toEqual([]);
  await pressButton('Undo');

  expect(await listReadings()).toEqual([reading]);
});

describe('Brix after fermentation has started', () => {
  const options = { records: { readings: [MUST_READING] } };

  test('asks for the instrument', async () => {
    const { listReadings } = await openForm(options);
    await saveBrix('8');
    expect(screen.getByText(/^Choose the instrument/)).toBeOnTheScreen();
    expect(await listReadings()).toHaveLength(1);
  });

  test('can be negative on a hydrometer', async () => {
    const { listReadings } = await openForm(options);
    await pressRadio('Brix');
    await enterText('Gravity', '1.3');
    await pressButton('Switch Gravity between plus and minus');
    await pressRadio('Hydrometer');
    await pressButton('Save reading');
    expect((await listReadings())[1].sg).toBeCloseTo(0.995, 3);
  });

  test('is corrected for a refractometer, and the measured value is shown', async () => {
    await openForm(options);
    await saveBrix('8', 'Refractometer');
    expect(await screen.findByRole('button', { name: /Refractometer 8 °Bx/ })).toHaveTextContent(
      /≈ 0\.991/,
    );
  });

  test('stays a refractometer reading when it is viewed as SG before saving', async () => {
    const { listReadings } = await openForm(options);
    await pressRadio('Brix');
    await enterText('Gravity', '8');
    await pressRadio('Refractometer');

    await pressRadio('SG');
    await pressButton('Save reading');

    expect((await listReadings())[1]).toMatchObject({
      instrument: 'refractometer',
      measuredBrix: 8,
    });
  });

  test('remembers the instrument', async () => {
    await openForm(options);
    await saveBrix('8', 'Refractometer');
    await pressButton('Add reading');
    await pressRadio('Brix');
    expect(screen.getByRole('radio', { name: 'Refractometer' })).toBeChecked();
  });

  test('follows a correction of the original reading', async () => {
    const { listReadings } = await openForm(options);
    await saveBrix('8', 'Refractometer');

    await pressButton(/^5 Oct/);
    await saveBrix('22');

    expect((await listReadings())[1].sg).toBeCloseTo(0.997, 3);
  });

  test('is refused for a refractometer after a sugar addition', async () => {
    const additions = [buildAddition({ category: 'sugar', addedAt: getDaysAgo(4) })];
    await openForm({ records: { ...options.records, additions } });
    await saveBrix('8', 'Refractometer');
    expect(screen.getByText(/can't be corrected/)).toBeOnTheScreen();
  });
});
