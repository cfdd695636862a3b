import { expect } from '@playwright/test';

/** Waits until the topmost map in `scope` has drawn its tiles, and returns its locator. */
export async function waitForMap(scope) {
  const map = scope.getByTestId('map').filter({ visible: true }).last();
  await expect(map).toHaveAttribute('aria-busy', 'false');
  return map;
}

/** Waits until every map in the window has started and has drawn the style of the current theme. */
export async function waitForMapRedraw(page) {
  const pendingMaps = page.locator(
    '[data-testid=map-preview]:empty, [data-testid=map][aria-busy=true], [data-testid=map] [aria-busy=true]',
  );
  const countInWindow = (elements) =>
    elements
      .map((element) => element.getBoundingClientRect())
      .filter(({ top, bottom }) => top < window.innerHeight && bottom > 0).length;
  await expect.poll(() => pendingMaps.filter({ visible: true }).evaluateAll(countInWindow)).toBe(0);
}

/** Holds a finger on the viewport `point` until `expectedLocator` appears. */
export async function pressAndHold(page, point, expectedLocator) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  await expect(expectedLocator).toBeVisible();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
