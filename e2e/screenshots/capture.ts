import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 600;
const RESIZE_DELAY_MS = 250;
const MAX_EXPANDED_HEIGHT = 1400;

interface Viewport {
  width: number;
  height: number;
  /** Grows `height` until the scrollable content fits. */
  isExpanded?: boolean;
}

export const PHONE: Viewport = { width: 390, height: 844 };
export const SMALL_PHONE: Viewport = { width: 320, height: 640, isExpanded: true };
export const LARGE_PHONE: Viewport = { width: 430, height: 932, isExpanded: true };
export const DESKTOP: Viewport = { width: 1280, height: 800 };

/** A path to navigate to, or an action on the page as the previous step left it. */
export type Step = string | ((page: Page) => Promise<unknown>);

export type Screens = Record<string, Step | Step[]>;

/** Navigates inside the loaded app, which is much faster than `page.goto`. */
export async function navigateTo(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Reloads the app, which drops the open sheet or the edited form of the previous screen. */
export function loadPath(path: string) {
  return (page: Page) => page.goto(path);
}

/** The last match belongs to the topmost sheet or screen. */
export function clickLast(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  return (page: Page) => page.getByRole(role, { name, exact: true }).last().click();
}

export function waitForText(text: string | RegExp) {
  return (page: Page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function fillField(label: string, value: string) {
  return (page: Page) => page.getByLabel(label, { exact: true }).last().fill(value);
}

export function chooseImportFile(csv: string) {
  return async (page: Page) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      clickLast('Choose a file')(page),
    ]);
    await fileChooser.setFiles({
      name: 'clients.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(csv),
    });
  };
}

function measureOverflow(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => element.scrollHeight > element.clientHeight)
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function resizeViewport(page: Page, width: number, height: number) {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(RESIZE_DELAY_MS);
}

/** Writes `screenshots/<name>-<width>.png` for each viewport. */
export async function capturePage(page: Page, name: string, viewports = [PHONE, SMALL_PHONE]) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  for (const { width, height, isExpanded } of viewports) {
    await resizeViewport(page, width, height);
    const overflow = isExpanded ? await measureOverflow(page) : 0;
    if (overflow > 0) {
      await resizeViewport(page, width, Math.min(height + overflow, MAX_EXPANDED_HEIGHT));
    }
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${width}.png`, fullPage: true });
  }
  await page.setViewportSize(PHONE);
}

async function runSteps(page: Page, steps: Step[]) {
  for (const step of steps) {
    await (typeof step === 'string' ? navigateTo(page, step) : step(page));
  }
}

/** A screen that cannot be reached fails the test, and the remaining ones are still captured. */
export async function captureScreens(
  page: Page,
  group: string,
  screens: Screens,
  viewports?: Viewport[],
) {
  for (const [name, steps] of Object.entries(screens)) {
    await expect.soft(runSteps(page, [steps].flat()), name).resolves.toBeUndefined();
    if (group !== 'loading')
      await expect.soft(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    await capturePage(page, `${group}/${name}`, viewports);
  }
}
