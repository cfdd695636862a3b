import { DAY_MS, MINUTE_MS } from '@bunkside/rules/time.js';
import { postNotice } from '../../server/chat/notices.js';
import { expect, getButton, getField, openTab, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { chooseMessageOption, getMessage, scrollChat, sendMessage } from '../support/chatSteps.js';
import { createActivity, createGuest, createHostel, insertRow, insertMessage } from '../support/factories.js';

const QUESTION = 'Anyone up for Sintra tomorrow? I’m getting the 9:11 train.';
const LAST_BODY = 'Meet at reception at 8:40?';

async function createConversation(server) {
  server.clock.set('2027-07-07T18:20:00+01:00');
  const hostel = await createHostel(server);
  const ana = await createGuest(server, hostel);
  const ben = await createGuest(server, hostel, { display_name: 'Ben' });
  const max = await createGuest(server, hostel, { display_name: 'Maximiliane von Hohenzollern' });
  function postMessage(author, body, columns) {
    server.clock.advance(2 * MINUTE_MS);
    return insertMessage(server, hostel, author, { body, ...columns });
  }

  await postMessage(ben, 'Just checked in. Where’s good for dinner?');
  await postMessage(hostel.owner, 'Try the tasca on the corner, and ask for the sardines.');
  server.clock.advance(DAY_MS);
  const broadcast = await postMessage(
    hostel.owner,
    'Family dinner is on the roof at 20:00. Bring a jumper!',
    {
      reactions: { [ana.id]: '🎉', [ben.id]: '🎉', [max.id]: '❤️' },
    },
  );
  await hostel.owner.post(`/messages/${broadcast.id}/broadcast`);
  const question = await postMessage(max, QUESTION);
  await postMessage(ana, 'Me! I’ll bring pastries', { reply_to_id: question.id });
  await postMessage(ben, 'Same here');
  await postMessage(ben, LAST_BODY);
  return { hostel, ana, ben, max, postMessage };
}

async function openConversation(openApp, person) {
  const page = await openApp(person, 'chat');
  await expect(getMessage(page, LAST_BODY)).toBeInViewport();
  return page;
}

test('chat as a guest', async ({ server, openApp }) => {
  const { hostel, ana } = await createConversation(server);
  await insertRow(server, 'blocked_word_lists', { hostel_id: hostel.id, words: ['crypto'] });
  const page = await openConversation(openApp, ana);
  await captureScreen(page, 'chat-guest');

  await page.getByText(LAST_BODY).click();
  await captureScreen(page, 'chat-menu-guest');
  await getButton(page, 'Reply').click();
  await getField(page, 'Message').fill('Can I pay you back in crypto?');
  await getButton(page, 'Send').click();
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await captureScreen(page, 'chat-refused');
});

test('chat as staff', async ({ server, openApp }) => {
  const { hostel } = await createConversation(server);
  const page = await openConversation(openApp, hostel.owner);
  await page.getByText(LAST_BODY).click();
  await captureScreen(page, 'chat-menu-staff');
  await getButton(page, 'Mark as broadcast').click();
  await getButton(page, 'Broadcast').click();
  await getButton(page, /Pinned broadcasts/).click();
  await captureScreen(page, 'chat-pins');

  await getButton(page, 'Close').click();
  await chooseMessageOption(page, 'Same here', 'Reply');
  await page.getByRole('switch').click();
  await getField(page, 'Message').fill('Trains to Sintra leave from Rossio. Ask us for a day pass.');
  await captureScreen(page, 'chat-staff-composer');
});

test('chat with unread notices', async ({ server, openApp }) => {
  const { hostel, ana } = await createConversation(server);
  const activity = await createActivity(server, hostel);
  const page = await openConversation(openApp, ana);
  await openTab(page, 'Info');
  const notices = [
    { kind: 'activity_added', body: 'Sunset at the viewpoint starts today at 20:30.' },
    { kind: 'activity_moved', body: 'Pub crawl now starts at 22:30.', recipientIds: [ana.id] },
    { kind: 'activity_cancelled', body: 'Surf lesson for complete beginners is cancelled.' },
    { kind: 'seat_granted', body: 'A seat came free on Fado night, and it’s yours.', recipientIds: [ana.id] },
  ];
  for (const notice of notices) {
    await postNotice(server.pool, {
      hostelId: hostel.id,
      activityId: activity.id,
      now: server.clock.now(),
      ...notice,
    });
  }
  await openTab(page, 'Chat, 4 new');
  await captureScreen(page, 'chat-notices');
});

test('chat with other scripts and a long message', async ({ server, openApp }) => {
  const { ana, ben, max, postMessage } = await createConversation(server);
  const page = await openConversation(openApp, ana);
  await postMessage(max, 'w'.repeat(1000));
  await postMessage(ben, 'هل يريد أحد الذهاب إلى الشاطئ غدًا بعد الإفطار؟ سأكون في الاستقبال.');
  await postMessage(max, '明天有人想去海边吗？我早饭后在前台等你们。');
  await postMessage(max, 'Times: https://trains.example/lisbon/cascais?day=friday');
  await postMessage(ben, '🏄🌊');
  await sendMessage(page, '<script>alert(1)</script>');
  await captureScreen(page, 'chat-scripts');

  await scrollChat(page, -5000);
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  await postMessage(ben, 'See you there');
  await expect(getButton(page, 'Jump to latest, 1 new')).toBeVisible();
  await captureScreen(page, 'chat-scrolled-up');
});

test('the report sheet for a message', async ({ server, openApp }) => {
  const { ana } = await createConversation(server);
  const page = await openConversation(openApp, ana);
  await chooseMessageOption(page, LAST_BODY, /^Report/);
  await expect(getButton(page, 'Send report')).toBeVisible();
  await captureScreen(page, 'chat-report-sheet');
});

test('the profile of a guest who has left', async ({ server, openApp }) => {
  const { hostel, ana, ben } = await createConversation(server);
  const page = await openConversation(openApp, ana);
  await getButton(page, 'Ben’s profile').last().click();
  await hostel.owner.post(`/guests/${ben.id}/checkout`);
  await expect(page.getByText('No profile to show')).toBeVisible();
  await captureScreen(page, 'chat-guest-preview-not-found');
});
