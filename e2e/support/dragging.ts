import type { Locator, Page } from '@playwright/test';

export const DRAG_STEPS = 20;

export async function centre(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export const handle = (page: Page, name: string) => page.getByTestId(`drag-${name}`);

export async function dragByMouse(page: Page, name: string, onto: string) {
  const [from, to] = [await centre(handle(page, name)), await centre(handle(page, onto))];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  for (let step = 0; step <= DRAG_STEPS; step++) {
    await page.waitForTimeout(step === 0 ? 200 : 20);
    await page.mouse.move(from.x, from.y + ((to.y - from.y) * step) / DRAG_STEPS);
  }
  await page.mouse.up();
}
