import type { Page } from '@playwright/test';
import { expect, openApp, pressButton, pressTab, setControl, test } from '../preview';
import { captureMainScreen, captureScreen, scrollScreen } from './capture';

const CONTENT_MODULE_PATTERN = '**/data/learnContent.ts*';
const GUIDE_TITLES = {
  'first-batch': 'Your first batch',
  kits: 'Wine from a kit',
  'fruit-wine': 'Fruit wine',
  'red-from-grapes': 'Red wine from grapes',
  'white-from-grapes': 'White wine from grapes',
  mead: 'Mead',
  hydrometer: 'Reading a hydrometer',
  racking: 'Racking and clearing',
  stabilising: 'Sulfite and stabilising',
  bottling: 'Bottling day',
  troubleshooting: 'Troubleshooting',
  safety: 'Staying safe',
};

async function openLearn(page: Page) {
  await openApp(page, 'empty');
  await pressTab(page, 'Learn');
}

test('Learn', async ({ page }) => {
  await openLearn(page);
  await expect(page.getByRole('heading', { name: 'Guides' })).toBeVisible();
  await captureMainScreen(page, 'learn');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'learn-end');
  await scrollScreen(page, -2000);
  await page.getByRole('searchbox').fill('sulphite');
  await captureMainScreen(page, 'learn-search');
  await pressButton(page, /^Sulfite Protects/);
  await captureMainScreen(page, 'learn-term');
  await pressButton(page, 'Close');
  await page.getByRole('searchbox').fill('rotten eggs');
  await captureMainScreen(page, 'learn-search-mentions');
  await page.getByRole('searchbox').fill('zymurgy');
  await captureScreen(page, 'learn-search-empty');
});

test('Learn while its content loads', async ({ page }) => {
  await page.route(CONTENT_MODULE_PATTERN, () => {});
  await openLearn(page);
  await captureScreen(page, 'learn-loading');
});

test('Learn when its content fails to load', async ({ page }) => {
  await page.route(CONTENT_MODULE_PATTERN, route =>
    route.fulfill({ contentType: 'text/javascript', body: 'throw new Error("Load failed")' }),
  );
  await openLearn(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'learn-error');
});

test('Guide list', async ({ page }) => {
  await openLearn(page);
  await pressButton(page, 'See all guides');
  await captureMainScreen(page, 'guides');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'guides-end');
});

for (const [guideId, title] of Object.entries(GUIDE_TITLES)) {
  test(`Guide: ${title}`, async ({ page }) => {
    // The viewport is tall enough to show a whole guide.
    await page.setViewportSize({ width: 390, height: 4800 });
    await openLearn(page);
    await pressButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `guide-${guideId}`);
  });
}

test('Guide from the empty Cellar', async ({ page }) => {
  await openApp(page, 'empty');
  await pressButton(page, /guide/i);
  await expect(page.getByRole('heading', { name: 'Your first batch' })).toBeVisible();
  await captureMainScreen(page, 'guide');
});

test('Guide table with large text', async ({ page }) => {
  await openLearn(page);
  await setControl(page, 'textScale', '2');
  await pressButton(page, /^Your first batch/);
  await page.getByText('White sugar').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide-table.large-text');
});

test('The longest guide title with large text', async ({ page }) => {
  await openLearn(page);
  await setControl(page, 'textScale', '2');
  const card = page.getByRole('button', { name: /^Troubleshooting/ });
  await card.scrollIntoViewIfNeeded();
  await captureScreen(page, 'learn-long-title.large-text');
  await card.click();
  await captureScreen(page, 'guide-long-title.large-text');
});

test('Glossary', async ({ page }) => {
  await openLearn(page);
  await pressButton(page, 'See all terms');
  await captureMainScreen(page, 'glossary');
  await page.getByRole('searchbox', { name: 'Search terms' }).fill('SO2');
  await captureScreen(page, 'glossary-search');
});

test('Checklist', async ({ page }) => {
  await openLearn(page);
  await pressButton(page, /^Before you start a batch/);
  await captureScreen(page, 'checklist-empty');
  const steps = await page.getByRole('checkbox').all();
  for (const step of steps.slice(0, 3)) await step.click();
  await captureMainScreen(page, 'checklist');
  for (const step of steps.slice(3)) await step.click();
  await scrollScreen(page, -2000);
  await captureScreen(page, 'checklist-complete');
  await setControl(page, 'storage', 'writesFail');
  await pressButton(page, 'Start again');
  await captureScreen(page, 'checklist-save-failed');
});

test('Field definition', async ({ page }) => {
  await openApp(page, 'empty');
  await pressButton(page, 'Calculators');
  await pressButton(page, /^Sulfite dose/);
  await captureScreen(page, 'field-term-buttons');
  await pressButton(page, 'What is free SO₂?');
  await expect(page.getByText('The sulfite that is still available')).toBeVisible();
  await captureMainScreen(page, 'field-term');
});
