import { expect, type Locator, type Page } from '@playwright/test';

/** The whole day's grid, from 00:00 to 24:00. */
function getColumn(page: Page, date: string) {
  return page.getByTestId(`day-${date}`);
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** A page of the grid slides in from the side when the date changes. */
async function waitForSlideIn(locator: Locator) {
  await expect(async () => {
    const { x, width } = await getBox(locator);
    expect(Math.round(x)).toBeGreaterThanOrEqual(0);
    expect(Math.round(x + width)).toBeLessThanOrEqual(locator.page().viewportSize()!.width);
  }).toPass();
}

/** A point just below the line of the wall-clock `hour`, in the middle of the column of `date`. */
async function getGridPoint(page: Page, date: string, hour: number) {
  const column = getColumn(page, date);
  await waitForSlideIn(column);
  const { x, y, width, height } = await getBox(column);
  return { x: x + width / 2, y: y + (hour / 24) * height + 4 };
}

export function getBlock(page: Page, clientName: string) {
  return page.getByRole('button', { name: new RegExp(`^${clientName}, .* – `) });
}

export function getDragLabel(page: Page) {
  return page.getByTestId('drag-time');
}

export async function selectView(page: Page, name: 'Day' | 'Week' | 'Month') {
  await page.getByRole('radio', { name }).click();
}

/** The wall-clock hour, to the quarter, of the row on which `block` starts. */
export async function getBlockHour(page: Page, block: Locator, date: string) {
  const column = await getBox(getColumn(page, date));
  return Math.round((((await getBox(block)).y - column.y) / column.height) * 96) / 4;
}

export async function tapGrid(page: Page, date: string, hour: number) {
  const { x, y } = await getGridPoint(page, date, hour);
  await page.mouse.click(x, y);
}

/** Holds the mouse button down on the top of `block` until it lifts. */
export async function liftBlock(page: Page, block: Locator) {
  await waitForSlideIn(block);
  const { x, y, width } = await getBox(block);
  // `hover` scrolls the grid when it retries, which can put the drop point in the edge scroll zone.
  await page.mouse.move(x + width / 2, y + 4);
  await page.mouse.down();
  await expect(getDragLabel(page)).toBeVisible();
}

export async function moveToGridPoint(page: Page, date: string, hour: number) {
  const { x, y } = await getGridPoint(page, date, hour);
  await page.mouse.move(x, y, { steps: 5 });
}

export async function dropAndConfirm(page: Page) {
  await page.mouse.up();
  await page.getByRole('dialog').getByRole('button', { name: 'Move', exact: true }).click();
}
