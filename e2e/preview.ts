import { test as baseTest, expect, type Page } from '@playwright/test';

/** Fails any test in which the page throws or logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Opens the app without the frame, with a phone's insets. */
export async function openApp(page: Page, scenario: 'empty' | 'sample' | 'large' = 'sample') {
  await page.goto(`/app.html?insets=phone&scenario=${scenario}`);
  await expect(page.getByRole('heading', { name: 'Cellar' })).toBeVisible({ timeout: 60_000 });
}

/** Sets one of the control panel's controls. It applies at once and survives a reload. */
export async function setControl(page: Page, name: string, value: string) {
  await page.evaluate(
    ([key, text]) => {
      localStorage.setItem(key, text);
      dispatchEvent(new StorageEvent('storage', { key }));
    },
    [`control.${name}`, value],
  );
}

/** With several matches, these take the topmost control, such as a dialog's. */
async function pressControl(page: Page, role: 'button' | 'tab' | 'radio', name: string | RegExp) {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export const pressButton = (page: Page, name: string | RegExp) =>
  pressControl(page, 'button', name);
export const pressTab = (page: Page, name: string | RegExp) => pressControl(page, 'tab', name);
export const pressRadio = (page: Page, name: string | RegExp) => pressControl(page, 'radio', name);

export async function enterText(page: Page, label: string, text: string) {
  await page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .filter({ visible: true })
    .last()
    .fill(text);
}

/** Opens a batch from the Cellar. */
export async function openBatch(page: Page, name: string) {
  await pressButton(page, new RegExp(`^${name}`));
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
