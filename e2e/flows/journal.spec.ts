import { enterText, expect, openApp, openBatch, pressButton, pressRadio, test } from '../preview';

test('a batch and its readings survive a reload', async ({ page }) => {
  await openApp(page, 'empty');
  await pressButton(page, 'New batch');
  await enterText(page, 'Name', 'Damson');
  await pressButton(page, 'Save batch');
  for (const gravity of ['1090', '0,995']) {
    await pressButton(page, 'Add reading');
    await expect(page.getByRole('textbox', { name: 'Gravity' })).toBeFocused();
    await page.keyboard.type(gravity);
    await pressButton(page, 'Save reading');
  }
  await expect(page.getByRole('button', { name: 'Est. ABV 12.5%' })).toBeVisible();

  await page.reload();
  await openBatch(page, 'Damson');

  await expect(
    page.getByRole('img', { name: /^Chart of 2 readings, from 1\.090 .* to 0\.995/ }),
  ).toBeVisible();
});

test('dragging on the chart shows the nearest reading', async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Backyard Merlot');
  const chart = page.getByRole('img', { name: /^Chart of/ });

  await chart.dragTo(chart, {
    sourcePosition: { x: 200, y: 60 },
    targetPosition: { x: 44, y: 60 },
    steps: 10,
  });

  await expect(chart.getByText(/^1\.094 · /)).toBeVisible();
});

test('the framed preview loads the sample cellar', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?scenario=sample');
  await expect(page.frameLocator('iframe').getByText('Orange Blossom Mead').first()).toBeVisible({
    timeout: 60_000,
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a picked start date stays the same date', async ({ page }) => {
      await page.clock.setFixedTime('2026-09-30T09:00:00Z');
      await openApp(page, 'empty');
      await pressButton(page, 'New batch');
      await enterText(page, 'Name', 'Damson');
      await pressButton(page, /^Start date/);
      await pressRadio(page, '28 Sep 2026');
      await pressButton(page, 'Save batch');

      await pressButton(page, 'Batch options');
      await pressButton(page, 'Edit batch');

      await expect(page.getByRole('button', { name: 'Start date, 28 Sep' })).toBeVisible();
    });
  });
}
