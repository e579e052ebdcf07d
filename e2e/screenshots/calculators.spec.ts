import type { Page } from '@playwright/test';
import {
  enterText,
  openApp,
  openBatch,
  pressButton,
  pressRadio,
  pressTab,
  setControl,
  test,
} from '../preview';
import { captureMainScreen, captureScreen, scrollScreen } from './capture';

const EXAMPLES: [name: string, title: string, values: Record<string, string>][] = [
  ['brix-sg', 'Brix and SG', { Brix: '22' }],
  [
    'sugar-addition',
    'Brix after adding sugar',
    { 'Must weight': '10', 'Brix now': '18', Sugar: '500' },
  ],
  ['sugar-water', 'Brix from sugar and water', { Sugar: '200', Water: '800' }],
  [
    'target-gravity',
    'Sugar or honey to add',
    { 'Gravity now': '1.070', 'Target gravity': '1.090', Volume: '23' },
  ],
  [
    'dilution',
    'Water to dilute',
    { 'Gravity now': '1.120', 'Target gravity': '1.090', Volume: '10' },
  ],
  ['acid', 'Acid adjustment', { 'TA now': '9', 'Target TA': '7.5', Volume: '23' }],
  ['temperature', 'Hydrometer temperature', { Reading: '1.090', Temperature: '38' }],
  ['refractometer', 'Refractometer correction', { 'Original Brix': '24', 'Brix now': '8' }],
  ['nutrient', 'Yeast nutrient', { Volume: '11', 'Original gravity': '1.100' }],
  ['abv', 'Alcohol', { 'Original gravity': '1.090', 'Final gravity': '0.995' }],
  ['sorbate', 'Sorbate dose', { Volume: '23', ABV: '12' }],
  [
    'back-sweetening',
    'Back-sweetening',
    { 'Gravity now': '0.995', 'Target gravity': '1.008', Volume: '23' },
  ],
  ['blending', 'Blending and fortifying', { Volume: '4.5', ABV: '13', 'Target ABV': '19' }],
  ['bottle-count', 'Bottle count', { Volume: '23' }],
];

async function openCalculator(page: Page, title: string, values: Record<string, string> = {}) {
  await pressButton(page, /^Calculators/);
  await pressButton(page, new RegExp(`^${title}`));
  for (const [label, text] of Object.entries(values)) await enterText(page, label, text);
}

for (const [name, title, values] of EXAMPLES) {
  test(`Calculator: ${title}`, async ({ page }) => {
    await openApp(page, 'empty');
    await openCalculator(page, title, values);
    await captureMainScreen(page, `calculator-${name}`);
  });
}

test('Calculator list', async ({ page }) => {
  await openApp(page, 'empty');
  await pressButton(page, /^Calculators/);
  await captureMainScreen(page, 'calculators');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'calculators-end');
});

test('Sulfite with a batch', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'More');
  await openCalculator(page, 'Sulfite dose');
  await captureScreen(page, 'calculator-empty');
  await pressButton(page, /^Choose a batch/);
  await captureMainScreen(page, 'calculator-batch-picker');
  await pressButton(page, /^Orange Blossom Mead/);
  await page.getByText(/^From this batch/).waitFor();
  await enterText(page, 'pH', '3.5');
  await enterText(page, 'Free SO₂ now', '12');
  await captureMainScreen(page, 'calculator-sulfite');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'calculator-sulfite-end');
  await pressButton(page, 'How this is worked out');
  await captureMainScreen(page, 'calculator-method');
  await pressButton(page, 'Close');
  await enterText(page, 'Volume', '100');
  await pressButton(page, 'Use in batch');
  await captureScreen(page, 'calculator-volume-mismatch');
});

test('Sulfite limits', async ({ page }) => {
  await openApp(page, 'empty');
  await openCalculator(page, 'Sulfite dose', { Volume: '23', pH: '7' });
  await captureScreen(page, 'calculator-invalid');
  await enterText(page, 'pH', '3.9');
  await captureScreen(page, 'calculator-capped');
  await pressButton(page, 'Use in batch');
  await captureScreen(page, 'calculator-no-batches');
  await pressButton(page, 'Cancel');
  await enterText(page, 'pH', '3.3');
  await enterText(page, 'Free SO₂ now', '30');
  await captureScreen(page, 'calculator-nothing-needed');
  await pressRadio(page, 'Under way');
  await scrollScreen(page, -2000);
  await captureMainScreen(page, 'calculator-blocked');
});

test('Calculator result out of range', async ({ page }) => {
  await openApp(page, 'empty');
  await openCalculator(page, 'Brix from sugar and water', { Sugar: '500', Water: '500' });
  await captureScreen(page, 'calculator-out-of-range');
});

test('Calculators opened from a batch', async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Backyard Merlot');
  await pressButton(page, /^Calculators/);
  await captureScreen(page, 'calculators-batch');
  await pressButton(page, /^Sulfite dose/);
  await captureScreen(page, 'calculator-sulfite-batch');
});

test('Batch picker in a large cellar', async ({ page }) => {
  await openApp(page, 'large');
  await pressTab(page, 'More');
  await openCalculator(page, 'Bottle count');
  await pressButton(page, /^Choose a batch/);
  await captureScreen(page, 'calculator-batch-search');
  // The Cellar has cached its first batches, so only a later one needs a query.
  await page.getByRole('searchbox').fill('No. 40');
  await setControl(page, 'storage', 'readsFail');
  await pressButton(page, /No\. 40/);
  await page.getByText(/^That batch couldn't be loaded/).waitFor();
  await captureScreen(page, 'calculator-batch-failed');
});

test('Calculator opened on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, 'empty');
  await openCalculator(page, 'Sulfite dose');
  await captureScreen(page, 'calculator-small-phone');
});

test('Calculator methods', async ({ page }) => {
  await openApp(page, 'empty');
  await openCalculator(page, 'Sulfite dose', { Volume: '23' });
  await pressRadio(page, 'At crush');
  await captureScreen(page, 'calculator-crush');
  await pressButton(page, 'Back');
  await pressButton(page, /^Back-sweetening/);
  await pressRadio(page, 'Taste trial');
  await captureScreen(page, 'calculator-trial');
  await pressButton(page, 'Back');
  await pressButton(page, /^Blending and fortifying/);
  await pressRadio(page, 'Blending two wines');
  await captureScreen(page, 'calculator-blend');
});

test('Calculator inputs with large text', async ({ page }) => {
  await openApp(page, 'empty');
  await setControl(page, 'textScale', '2');
  await openCalculator(page, 'Sulfite dose', { Volume: '23', pH: '3.4' });
  await captureScreen(page, 'calculator-inputs.large-text');
  await scrollScreen(page, 800);
  await captureScreen(page, 'calculator-options.large-text');
});

for (const [locale, volume] of [
  ['en-US', '5'],
  ['de-DE', '22,5'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('Calculator units', async ({ page }) => {
      await openApp(page, 'empty');
      await openCalculator(page, 'Sugar or honey to add', {
        'Gravity now': '1070',
        'Target gravity': '1090',
        Volume: volume,
      });
      await captureScreen(page, `calculator-${locale}`);
    });
  });
}
