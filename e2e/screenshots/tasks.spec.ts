import type { Page } from '@playwright/test';
import {
  enterText,
  expect,
  openApp,
  openBatch,
  pressButton,
  pressRadio,
  pressTab,
  setControl,
  test,
} from '../preview';
import { captureMainScreen, captureScreen, scrollScreen } from './capture';

async function relaunchWith(page: Page, control: string, value: string) {
  await setControl(page, control, value);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Cellar' })).toBeVisible();
}

test('To Do', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Next up · today')).toBeVisible();
  await captureMainScreen(page, 'next-up-reading');
  await pressTab(page, 'To Do');
  await captureMainScreen(page, 'to-do');
  await pressButton(page, /^Dismiss: Take SG reading/);
  await scrollScreen(page, 2000);
  await captureScreen(page, 'to-do-done');
  await scrollScreen(page, -2000);
  await pressButton(page, /^Punch down the cap/);
  await captureMainScreen(page, 'task-edit');
  await pressButton(page, /^Batch,/);
  await captureScreen(page, 'task-batch-sheet');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Close');
  await pressTab(page, 'Cellar');
  await captureScreen(page, 'next-up-task');
});

test('To Do two months later', async ({ page }) => {
  await openApp(page);
  await relaunchWith(page, 'dayOffset', '62');
  await pressTab(page, 'To Do');
  await pressButton(page, /^Show \d+ more/);
  await captureMainScreen(page, 'to-do-suggestions');
  await pressButton(page, 'Show fewer');
  await captureScreen(page, 'to-do-suggestions-collapsed');
});

test('To Do in a large cellar', async ({ page }) => {
  await openApp(page, 'large');
  await pressTab(page, 'To Do');
  await expect(page.getByRole('button', { name: /^Show \d+ more/ })).toBeVisible();
  await captureScreen(page, 'to-do-large');
});

test('Tasks with large text', async ({ page }) => {
  await openApp(page);
  await relaunchWith(page, 'textScale', '2');
  await captureScreen(page, 'next-up.large-text');
  await pressTab(page, 'To Do');
  await scrollScreen(page, 800);
  await captureScreen(page, 'to-do-rows.large-text');
  await pressButton(page, /^Punch down the cap/);
  await scrollScreen(page, 2000);
  await captureScreen(page, 'task-edit-end.large-text');
});

test('A stuck fermentation', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add reading');
  await enterText(page, 'Gravity', '1.037');
  await pressButton(page, 'Save reading');
  await pressTab(page, 'To Do');
  await expect(page.getByText('Check for a stuck fermentation')).toBeVisible();
  await captureScreen(page, 'to-do-stuck');
  for (const title of ['Punch down the cap', 'Order corks']) {
    await page.getByRole('checkbox', { name: title }).first().click();
  }
  await captureScreen(page, 'to-do-nothing-today');
  await pressTab(page, 'Cellar');
  await captureScreen(page, 'next-up-stuck');
});

test('To Do without permission', async ({ page }) => {
  await openApp(page);
  await relaunchWith(page, 'notifications', 'denied');
  await pressTab(page, 'To Do');
  await captureScreen(page, 'to-do-permission');
});

for (const [state, fault] of [
  ['loading', 'readsHang'],
  ['error', 'readsFail'],
]) {
  test(`To Do ${state}`, async ({ page }) => {
    await openApp(page, 'empty');
    await setControl(page, 'storage', fault);
    await pressTab(page, 'To Do');
    await captureScreen(page, `to-do-${state}`);
  });
}

test('Add task', async ({ page }) => {
  await openApp(page, 'empty');
  await setControl(page, 'notifications', 'denied');
  await pressTab(page, 'To Do');
  await captureMainScreen(page, 'to-do-empty');
  await pressButton(page, 'Add task');
  await captureMainScreen(page, 'task-form');
  await pressRadio(page, 'Custom');
  await enterText(page, 'Days between repeats', '400');
  await pressButton(page, 'Save task');
  await captureScreen(page, 'task-form-invalid');
  await enterText(page, 'Days between repeats', '14');
  await enterText(
    page,
    'Title',
    'Ask at the homebrew shop about a second-hand floor corker and bottle tree',
  );
  await pressButton(page, 'Save task');
  await captureMainScreen(page, 'to-do-reminder-off');
});

test('Tasks tab', async ({ page }) => {
  await openApp(page);
  await openBatch(page, 'Orange Blossom Mead');
  await pressTab(page, 'Tasks');
  await scrollScreen(page, 2000);
  await captureMainScreen(page, 'batch-tasks');
  await pressButton(page, 'Log racking');
  await captureMainScreen(page, 'operation-form');
  await enterText(page, 'Volume afterwards', '0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'operation-form-invalid');
  await pressRadio(page, 'Malolactic start');
  await captureScreen(page, 'operation-form-malolactic');
});

test('Empty Tasks tab', async ({ page }) => {
  await openApp(page, 'empty');
  await pressButton(page, 'New batch');
  await enterText(page, 'Name', 'Damson');
  await pressButton(page, 'Save batch');
  await pressTab(page, 'Tasks');
  await scrollScreen(page, 2000);
  await captureScreen(page, 'batch-tasks-empty');
});
