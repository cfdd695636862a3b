import { postNotice } from '../../server/chat/notices.js';
import { expect, getButton, getField, openPopup, openTab, test } from '../support/browserTest.js';
import {
  chooseMessageOption,
  getMessage,
  longPressMessage,
  scrollChat,
  sendMessage,
} from '../support/chatSteps.js';
import { createActivity, createGuest, createHostel, insertMessage } from '../support/factories.js';

async function createRoom(server) {
  const hostel = await createHostel(server);
  const ana = await createGuest(server, hostel);
  const ben = await createGuest(server, hostel, { display_name: 'Ben' });
  return { hostel, ana, ben, postAsBen: (body) => insertMessage(server, hostel, ben, { body }) };
}

async function postNumberedMessages(postMessage, messageCount) {
  const messages = [];
  for (let number = 1; number <= messageCount; number += 1)
    messages.push(await postMessage(`Note ${number}.`));
  return messages;
}

/** Returns the numbers of the rendered "Note N." messages from top to bottom. Recycling shuffles the DOM order. */
function readRenderedNumbers(page) {
  return page
    .getByText(/^Note \d+\.$/)
    .evaluateAll((nodes) =>
      nodes
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((node) => Number(node.textContent.match(/\d+/))),
    );
}

test('two guests talk live, with a reaction and a reply', async ({ server, openApp }) => {
  const { ana, ben } = await createRoom(server);
  const [anaPage, benPage] = await Promise.all([openApp(ana, 'chat'), openApp(ben, 'chat')]);

  await sendMessage(anaPage, 'Sintra tomorrow?');
  await longPressMessage(benPage, 'Sintra tomorrow?');
  await getButton(benPage, 'React with 🙋').click();
  await expect(getButton(anaPage, '🙋 1 reaction')).toBeVisible();

  await chooseMessageOption(benPage, 'Sintra tomorrow?', 'Reply');
  await expect(getField(benPage, 'Message')).toBeFocused();
  await benPage.keyboard.type('Yes!');
  await benPage.keyboard.press('Shift+Enter');
  await benPage.keyboard.type(`${server.url}/rules`);
  await benPage.keyboard.press('Enter');

  const reply = anaPage.getByTestId('chat-message').filter({ hasText: 'Yes!' });
  await expect(reply).toContainText(/Sintra tomorrow\?Yes!\nhttp/);
  const popup = await openPopup(anaPage, reply.getByRole('link'));
  expect(popup.url()).toBe(`${server.url}/rules`);
  await expect(anaPage.getByRole('dialog')).toHaveCount(0);
});

test('check 10: guests see a broadcast pinned and highlighted, and cannot send one', async ({
  server,
  openApp,
}) => {
  const { hostel, ana } = await createRoom(server);
  const [staffPage, guestPage] = await Promise.all([openApp(hostel.owner, 'chat'), openApp(ana, 'chat')]);

  await staffPage.getByRole('switch', { name: 'Send as broadcast' }).click();
  await sendMessage(staffPage, 'Free pancakes at nine');

  await expect(getButton(guestPage, /Pinned broadcast/)).toContainText('Free pancakes at nine');
  await expect(getMessage(guestPage, 'Free pancakes at nine')).toContainText(/Olivia.*Staff.*Broadcast/);
  await expect(guestPage.getByRole('switch')).toHaveCount(0);
  await sendMessage(guestPage, 'Thanks!');
  await guestPage.getByText('Thanks!').click();
  await expect(guestPage.getByRole('dialog')).toContainText('Reply');
  await expect(getButton(guestPage, 'Mark as broadcast')).toHaveCount(0);
});

test('staff mark a guest’s message as a broadcast, unpin it and delete it', async ({ server, openApp }) => {
  const { hostel, ana, postAsBen } = await createRoom(server);
  await postAsBen('Found a passport');
  const [staffPage, guestPage] = await Promise.all([openApp(hostel.owner, 'chat'), openApp(ana, 'chat')]);

  await chooseMessageOption(staffPage, 'Found a passport', 'Mark as broadcast');
  await getButton(staffPage, 'Broadcast').click();
  await expect(getButton(guestPage, /Pinned broadcast/)).toBeVisible();
  await chooseMessageOption(staffPage, 'Found a passport', 'Unpin');
  await expect(getButton(guestPage, /Pinned broadcast/)).toHaveCount(0);
  await chooseMessageOption(staffPage, 'Found a passport', 'Delete');
  await getButton(staffPage, 'Delete for everyone').click();
  await expect(guestPage.getByText('No messages yet')).toBeVisible();
});

test('a guest who was away for 250 messages and a deletion gets each once, in order', async ({
  server,
  openApp,
}) => {
  const { ana, ben, postAsBen } = await createRoom(server);
  const deletedMessage = await postAsBen('Wrong chat, sorry');
  const page = await openApp(ana, 'chat');
  await page.waitForFunction(() => JSON.parse(localStorage['bunkside.cache.chat'] ?? '{}').data?.isSynced);
  await page.goto('about:blank');

  await postNumberedMessages(postAsBen, 250);
  await ben.delete(`/messages/${deletedMessage.id}`);
  await page.goto(`${server.url}/app/chat`);
  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(getMessage(page, 'Note 1.')).toBeInViewport();

  // A window this tall renders every row.
  await page.setViewportSize({ width: 390, height: 14_000 });
  const expectedNumbers = Array.from({ length: 250 }, (_, index) => index + 1);
  await expect.poll(() => readRenderedNumbers(page)).toEqual(expectedNumbers);
  await expect(page.getByText('Wrong chat, sorry')).toHaveCount(0);
});

test('neither an older page nor a new message moves what is being read', async ({ server, openApp }) => {
  const { ana, postAsBen } = await createRoom(server);
  await postNumberedMessages(postAsBen, 230);
  const page = await openApp(ana, 'chat');
  const olderPageRoute = new Promise((resolve) => page.route(/\/messages\?before=/, resolve));
  await expect(getMessage(page, 'Note 230.')).toBeInViewport({ ratio: 1 });

  const anchor = getMessage(page, 'Note 34.');
  await expect(async () => {
    await scrollChat(page, -50_000);
    await expect(getButton(page, 'Earlier messages')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await anchor.hover();
  const { y: anchorTop } = await anchor.boundingBox();

  await (await olderPageRoute).continue();
  await expect(getMessage(page, 'Note 30.')).toBeVisible();
  await postAsBen('Dinner, anyone?');
  await expect(getButton(page, 'Jump to latest, 1 new')).toBeVisible();
  expect((await anchor.boundingBox()).y).toBeCloseTo(anchorTop, -1);

  await getButton(page, 'Jump to latest, 1 new').click();
  await expect(getMessage(page, 'Dinner, anyone?')).toBeInViewport({ ratio: 1 });
});

test('the Tab key follows the visual order of recycled rows', async ({ server, openApp }) => {
  const { ana, postAsBen } = await createRoom(server);
  await postNumberedMessages(postAsBen, 60);
  const page = await openApp(ana, 'chat');
  const getOptionsButton = (number) => getButton(getMessage(page, `Note ${number}.`), /^Options/);

  await getOptionsButton(60).focus();
  for (let number = 59; number >= 20; number -= 1) {
    await expect(getOptionsButton(number)).toBeAttached();
    await page.keyboard.press('Shift+Tab');
    await expect(getOptionsButton(number)).toBeFocused();
  }
});

test('the tab counts unread messages, and the draft persists across tabs and a reload', async ({
  server,
  openApp,
}) => {
  const { ana, postAsBen } = await createRoom(server);
  const page = await openApp(ana, 'chat');
  await sendMessage(page, 'Hello');
  await getField(page, 'Message').fill('Half a thought');
  await openTab(page, 'Info');

  await postNumberedMessages(postAsBen, 30);
  await openTab(page, 'Chat, 30 new');
  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();

  await page.waitForFunction(() => localStorage['bunkside.cache.chat'].includes('Half a thought'));
  await page.reload();
  await expect(getField(page, 'Message')).toHaveValue('Half a thought');
});

test('Arabic, Chinese, emoji and unbroken text fit the screen, and markup shows as typed', async ({
  server,
  openApp,
}) => {
  const { ana } = await createRoom(server);
  const page = await openApp(ana, 'chat');
  const bodies = [
    'W'.repeat(200),
    'هل يريد أحد الذهاب إلى الشاطئ غدًا؟',
    '明天有人想去海边吗？'.repeat(4),
    '🎉🎉',
    'i'.repeat(1000),
    '<script>alert(1)</script>',
  ];
  for (const body of bodies) {
    await sendMessage(page, body);
    await expect(page.getByText(body, { exact: true })).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByText(bodies[1])).toHaveCSS('direction', 'rtl');
});

test('the chat leads to a guest’s profile, to Who’s here and to an activity', async ({ server, openApp }) => {
  const { hostel, ana, postAsBen } = await createRoom(server);
  const activity = await createActivity(server, hostel);
  await postAsBen('Hello');
  await postNotice(server.pool, {
    hostelId: hostel.id,
    kind: 'activity_added',
    activityId: activity.id,
    body: 'Pub crawl tonight',
    now: server.clock.now(),
  });
  const page = await openApp(ana, 'chat');

  await getButton(page, 'Ben’s profile').click();
  await expect(page.getByRole('dialog')).toContainText('Ben');
  await getButton(page, 'Close').click();
  await getButton(page, 'Who’s here').click();
  await expect(page.getByRole('heading', { name: 'Who’s here' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /Pub crawl tonight/).click();
  await expect(getButton(page, 'Sign up')).toBeVisible();
});
