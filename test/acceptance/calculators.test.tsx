import { screen } from '@testing-library/react-native';
import { enterValues, openCalculator } from '../calculatorSteps';

test('check 4: Brix 22 shows SG 1.092', async () => {
  await openCalculator(/^Brix and SG/);

  await enterValues({ Brix: '22' });

  expect(screen.getByText('1.092')).toBeOnTheScreen();
});

test('check 4: SG 1.092 shows Brix 22.0', async () => {
  await openCalculator(/^Brix and SG/);

  await enterValues({ SG: '1.092' });

  expect(screen.getByText('22.0')).toBeOnTheScreen();
});

test('check 5: 200 g of sugar and 800 g of water show Brix 20.0', async () => {
  await openCalculator(/^Brix from sugar and water/);

  await enterValues({ Sugar: '200', Water: '800' });

  expect(screen.getByText('20.0')).toBeOnTheScreen();
});
