import { expect } from '@playwright/test';

/** Waits until the topmost map in `scope` has drawn its tiles, and returns its locator. */
export async function waitForMap(scope) {
  const map = scope.getByTestId('map').filter({ visible: true }).last();
  await expect(map).toHaveAttribute('aria-busy', 'false');
  return map;
}

/** Holds a finger on the viewport `point` until `expectedLocator` appears. */
export async function pressAndHold(page, point, expectedLocator) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  await expect(expectedLocator).toBeVisible();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
