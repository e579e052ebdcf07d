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

test('a task saved without permission keeps its badge after a reload', async ({ page }) => {
  await openApp(page, 'empty');
  await setControl(page, 'notifications', 'denied');
  await pressTab(page, 'To Do');
  await pressButton(page, 'Add task');
  await enterText(page, 'Title', 'Order corks');
  await pressButton(page, 'Save task');
  await expect(page.getByText('Reminder off')).toBeVisible();

  await page.reload();
  await pressTab(page, 'To Do');

  await expect(page.getByRole('button', { name: /^Order corks.*Reminder off$/ })).toBeVisible();
});

test('a Rack suggestion becomes a task, and completing it logs a racking', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'To Do');
  await pressButton(page, 'Add task: Rack, Orange Blossom Mead');
  await page.getByRole('checkbox', { name: 'Rack', exact: true }).click();
  await expect(page.getByText('Task done and racking logged')).toBeVisible();

  await pressTab(page, 'Cellar');
  await openBatch(page, 'Orange Blossom Mead');
  await pressTab(page, 'Tasks');

  await expect(page.getByRole('button', { name: /^Racking/ })).toHaveCount(2);
});
