import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { setControl } from '../preview';

const MIN_TARGET_SIZE = 44;
const SETTLE_DELAY_MS = 350;
const DEFAULT_SIZE = { width: 390, height: 844 };
const OTHER_SIZES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

/** Saves `screenshots/<name>.png`, and checks the screen's accessibility. */
export async function captureScreen(page: Page, name: string) {
  await saveScreenshot(page, name);
  expect.soft(await findAxeViolations(page), `axe violations in ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `small targets in ${name}`).toEqual([]);
}

/** As `captureScreen`, and also on a small phone, on a large phone and with text at 200%. */
export async function captureMainScreen(page: Page, name: string) {
  await captureScreen(page, name);
  for (const size of OTHER_SIZES) {
    await page.setViewportSize(size);
    await saveScreenshot(page, `${name}.${size.width}`);
  }
  await page.setViewportSize(DEFAULT_SIZE);
  await setControl(page, 'textScale', '2');
  await saveScreenshot(page, `${name}.large-text`);
  await setControl(page, 'textScale', '1');
}

/** Scrolls whatever lies halfway down the screen. */
export async function scrollScreen(page: Page, distance: number) {
  await page.mouse.move(10, DEFAULT_SIZE.height / 2);
  await page.mouse.wheel(0, distance);
}

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}

async function findAxeViolations(page: Page) {
  // This rule asks for keyboard scrolling, which a touch screen does not have.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 160)).join(' | ')}`);
}

function findSmallTargets(page: Page) {
  const selector =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return page.locator(selector).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(control => {
          const { width, height } = control.getBoundingClientRect();
          return width > 0 && Math.round(Math.min(width, height)) < minSize;
        })
        .map(control => control.getAttribute('aria-label') ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}
