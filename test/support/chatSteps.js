import { expect, getButton, getField } from './browserTest.js';

export function getMessage(page, body) {
  return page.getByTestId('chat-message').filter({ has: page.getByText(body, { exact: true }) });
}

export async function sendMessage(page, body) {
  await getField(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
  await expect(getButton(getMessage(page, body), 'Options for your message')).toBeVisible();
}

export async function chooseMessageOption(page, body, optionName) {
  await getMessage(page, body).getByText(body, { exact: true }).click();
  await getButton(page.getByRole('dialog'), optionName).click();
}

/** Scrolls the message list with the mouse wheel. A negative `deltaY` moves towards older messages. */
export async function scrollChat(page, deltaY) {
  await page.getByTestId('chat-list').hover();
  await page.mouse.wheel(0, deltaY);
}

/** Touches the message until its menu opens, then ends the touch. */
export async function longPressMessage(page, body) {
  const text = getMessage(page, body).getByText(body, { exact: true });
  await text.hover();
  const { x, y, width, height } = await text.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(page.getByRole('dialog')).toBeVisible();
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
