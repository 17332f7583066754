import type { Locator, Page } from '@playwright/test';

const DRAG_STEP_COUNT = 8;

export function getThreadRow(page: Page, subject: string): Locator {
  return page.getByTestId('thread-list').getByRole('button', { name: subject });
}

/** Presses `row` and drags it by `distanceX`, without releasing it. */
export async function dragRow(row: Locator, distanceX: number): Promise<void> {
  await row.hover();
  const { x, y, width, height } = await row.evaluate((element) => element.getBoundingClientRect());
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(x + width / 2 + distanceX, y + height / 2, { steps: DRAG_STEP_COUNT });
}

export async function swipeRow(row: Locator, direction: 'left' | 'right'): Promise<void> {
  await dragRow(row, direction === 'left' ? -150 : 150);
  await row.page().mouse.up();
}

export async function longPressRow(row: Locator): Promise<void> {
  const page = row.page();
  await row.hover();
  await page.mouse.down();
  await page.getByRole('checkbox', { checked: true }).waitFor();
  await page.mouse.up();
}
