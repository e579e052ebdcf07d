import {
  enterText,
  expect,
  openApp,
  openBatch,
  pressButton,
  pressTab,
  setControl,
  test,
} from '../preview';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Backyard Merlot');
});

test('choosing a tab scrolls its content into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await pressTab(page, 'Photos');
  await expect(page.getByRole('button', { name: /^Picking day/ })).toBeInViewport({ ratio: 0.9 });
});

test('the header shows the name once the overview is scrolled away', async ({ page }) => {
  await pressTab(page, 'Additions');
  const headings = page.getByRole('heading', { name: 'Backyard Merlot' });
  await expect(headings).toHaveCount(2);
  await expect(headings.first()).toBeInViewport();
});

test("the chart's cursor clears after a tap", async ({ page }) => {
  const chart = page.getByRole('img', { name: /^Chart of/ });
  const tooltip = chart.getByText(/^1\.\d{3} · /);
  await chart.click({ position: { x: 120, y: 60 } });
  await expect(tooltip).toBeVisible();
  await expect(tooltip).toBeHidden({ timeout: 10_000 });
});

test('a toast stays above a footer that is taller than the tab bar', async ({ page }) => {
  await setControl(page, 'storage', 'writesFail');
  await pressButton(page, 'Batch options');
  await pressButton(page, 'Edit batch');
  await enterText(page, 'Name', 'Merlot');
  await pressButton(page, 'Save batch');
  await pressButton(page, 'Mark finished');

  const toast = await page.getByRole('status').boundingBox();
  const footerNotice = await page.getByRole('alert').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(footerNotice.y);
});
