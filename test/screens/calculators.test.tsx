import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { enterValues, openCalculator } from '../calculatorSteps';
import { GERMAN_LOCALE, US_LOCALE } from '../fakeDevice';
import { launchApp, pressButton, pressRadio } from '../renderApp';

const SULFITE_INPUTS = { Volume: '23', pH: '3.6', 'Free SO₂ now': '1' };

const getUseInBatchButton = () => screen.getByRole('button', { name: 'Use in batch' });

async function showKeyboard() {
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }),
  );
}

test.each([
  ['Brix after adding sugar', { 'Must weight': '10', 'Brix now': '18', Sugar: '500' }, '21.9'],
  [
    'Sugar or honey to add',
    { 'Gravity now': '1070', 'Target gravity': '1090', Volume: '23' },
    '1.42 kg',
  ],
  [
    'Water to dilute',
    { 'Gravity now': '1.120', 'Target gravity': '1.090', Volume: '10' },
    '3.38 L',
  ],
  ['Acid adjustment', { 'TA now': '5', 'Target TA': '6.5', Volume: '20' }, '30.0 g'],
  ['Acid adjustment', { 'TA now': '9', 'Target TA': '8', Volume: '20' }, '18.0 g'],
  ['Hydrometer temperature', { Reading: '1.090', Temperature: '30' }, '1.093'],
  ['Refractometer correction', { 'Original Brix': '24', 'Brix now': '8' }, '0.991'],
  ['Yeast nutrient', { Volume: '20', 'Original gravity': '1.090' }, '4.00 g'],
  ['Alcohol', { 'Original gravity': '1.075', 'Final gravity': '0.987' }, '11.6%'],
  ['Sulfite dose', SULFITE_INPUTS, '1.21 g'],
  ['Sorbate dose', { Volume: '23', ABV: '12', pH: '3.2' }, '3.08 g'],
  ['Back-sweetening', { 'Gravity now': '0.995', 'Target gravity': '1.005', Volume: '10' }, '260 g'],
  ['Blending and fortifying', { Volume: '20', ABV: '15', 'Target ABV': '20' }, '5.00 L'],
  ['Bottle count', { Volume: '23' }, '30'],
])('%s with %j shows %s', async (title, values, expected) => {
  await openCalculator(new RegExp(`^${title}`));

  await enterValues(values);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Back-sweetening', 'Sugar level', { Volume: '10', 'Target sugar': '20' }, '203 g'],
  ['Back-sweetening', 'Taste trial', { Volume: '10', 'Added to sample': '1.5' }, '150 g'],
  [
    'Blending and fortifying',
    'Blending two wines',
    { Volume: '10', ABV: '11', 'Second wine': '5', 'Second ABV': '14' },
    '12.0%',
  ],
  ['Sulfite dose', 'At crush', { Volume: '23' }, '2.00 g'],
  ['Sulfite dose', 'White and rosé', SULFITE_INPUTS, '1.96 g'],
  ['Sulfite dose', 'Custom', { ...SULFITE_INPUTS, 'Molecular SO₂': '0.6' }, '1.46 g'],
])('%s with the option %s and %j shows %s', async (title, option, values, expected) => {
  await openCalculator(new RegExp(`^${title}`));

  await pressRadio(option);
  await enterValues(values);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Brix and SG', { Brix: '41' }, 'Out of range'],
  ['Brix from sugar and water', { Sugar: '500', Water: '500' }, 'Out of range'],
  ['Alcohol', { 'Original gravity': '1.000', 'Final gravity': '1.010' }, 'Check the readings'],
  ['Acid adjustment', { 'TA now': '3', 'Target TA': '8', Volume: '20' }, 'Too much in one go'],
  [
    'Blending and fortifying',
    { Volume: '20', ABV: '15', 'Target ABV': '40' },
    'Target out of reach',
  ],
])('%s with %j says "%s" and cannot be sent to a batch', async (title, values, expected) => {
  await openCalculator(new RegExp(`^${title}`));

  await enterValues(values);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(getUseInBatchButton()).toBeDisabled();
});

test.each(['', '0', 'abc', '1,500'])('the volume "%s" removes the earlier result', async text => {
  await openCalculator(/^Sulfite dose/);
  await enterValues(SULFITE_INPUTS);

  await enterValues({ Volume: text });

  expect(screen.queryByText(/\d g$|NaN/)).toBeNull();
  expect(getUseInBatchButton()).toBeDisabled();
});

test('an invalid value shows the accepted range at its field', async () => {
  await openCalculator(/^Sulfite dose/);

  await enterValues({ pH: '7' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 2.5 to 4.5');
});

test('an invalid value in a field that is no longer shown does not block the result', async () => {
  await openCalculator(/^Sulfite dose/);
  await enterValues({ Volume: '23', pH: '7' });

  await pressRadio('At crush');

  expect(screen.getByText('2.00 g')).toBeOnTheScreen();
});

test('a capped sulfite target advises lowering the pH', async () => {
  await openCalculator(/^Sulfite dose/);

  await enterValues({ Volume: '23', pH: '4' });

  expect(screen.getByText('To reach 50 mg/L, add')).toBeOnTheScreen();
  expect(screen.getByText(/Lower the pH/)).toBeOnTheScreen();
});

test('the tablet count follows the tablet weight', async () => {
  await openCalculator(/^Sulfite dose/);

  await enterValues({ ...SULFITE_INPUTS, 'Tablet weight': '0.55' });

  expect(screen.getByText('2¼')).toBeOnTheScreen();
});

test('clearing Brix clears the SG that it filled', async () => {
  await openCalculator(/^Brix and SG/);
  await enterValues({ Brix: '22' });

  await enterValues({ Brix: '' });

  expect(screen.getByLabelText('SG')).toHaveDisplayValue('');
});

test('US units take gallons and Brix, and give pounds', async () => {
  await openCalculator(/^Sugar or honey to add/, {
    locale: US_LOCALE,
    settings: { gravityUnit: 'brix' },
  });

  await enterValues({ 'Gravity now': '17', 'Target gravity': '22', Volume: '5' });

  expect(screen.getByText('2.86 lb')).toBeOnTheScreen();
});

test('US units give a small dose in grams and in ounces', async () => {
  await openCalculator(/^Sulfite dose/, { locale: US_LOCALE });

  await enterValues({ Volume: '1', pH: '3.4' });

  expect(screen.getByText('0.131 g')).toBeOnTheScreen();
  expect(screen.getByText(/0\.00463 oz/)).toBeOnTheScreen();
});

test('a decimal comma is read and shown', async () => {
  await openCalculator(/^Sulfite dose/, { locale: GERMAN_LOCALE });

  await enterValues({ ...SULFITE_INPUTS, pH: '3,6' });

  expect(screen.getByText('1,21 g')).toBeOnTheScreen();
});

test('1.090 at 86 °F on a 60 °F hydrometer is 1.094', async () => {
  await openCalculator(/^Hydrometer temperature/, { locale: US_LOCALE });

  await pressRadio('15.6 °C (60 °F)');
  await enterValues({ Reading: '1.090', Temperature: '86' });

  expect(screen.getByText('1.094')).toBeOnTheScreen();
});

test('the hydrometer calibration survives a restart', async () => {
  const services = await openCalculator(/^Hydrometer temperature/);
  await pressRadio('15.6 °C (60 °F)');

  await launchApp(services);
  await pressButton(/^Calculators/);
  await pressButton(/^Hydrometer temperature/);

  expect(screen.getByRole('radio', { name: '15.6 °C (60 °F)' })).toBeChecked();
});

test('the result is repeated above an open keyboard', async () => {
  await openCalculator(/^Sulfite dose/);
  await enterValues(SULFITE_INPUTS);

  await showKeyboard();

  expect(screen.getAllByText('1.21 g')).toHaveLength(2);
});

test('a warning follows the inputs while the keyboard is open', async () => {
  await openCalculator(/^Sulfite dose/);
  await showKeyboard();

  await enterValues({ Volume: '23', pH: '3.9' });

  expect(screen.getAllByText(/^Volume$|^The target is capped/).at(-1)).toHaveTextContent(/capped/);
});

test('the method sheet shows the formula', async () => {
  await openCalculator(/^Alcohol/);

  await pressButton('How this is worked out');

  expect(await screen.findByText(/× 131\.25/)).toBeOnTheScreen();
});
