import { MINUTE_MS } from '@bunkside/rules/time.js';
import { queryRow } from '../../server/database/queries.js';

const MESSAGES = [
  { minutesAgo: 1500, author: 'Yuki', body: 'Hi everyone! Just arrived. Where should I eat tonight?' },
  {
    minutesAgo: 1494,
    author: 'Tomás',
    body: 'Welcome, Yuki! Tasca da Inês, no question. It’s on the map. Go before eight or you’ll queue.',
    reactions: { Yuki: '❤️' },
  },
  { minutesAgo: 1488, author: 'Camille', body: 'I was going anyway, meet you at reception in ten?' },
  { minutesAgo: 1487, author: 'Yuki', body: 'Yes please!' },
  {
    minutesAgo: 240,
    author: 'Marta',
    body: 'The rooftop is open until midnight this week. Blankets are by the stairs.',
    isBroadcast: true,
  },
  { minutesAgo: 95, author: 'Ben', body: 'Has anyone seen a blue water bottle? Covered in stickers' },
  { minutesAgo: 90, author: 'Amara', body: 'Kitchen, next to the toaster', reactions: { Ben: '🎉' } },
  {
    minutesAgo: 42,
    author: 'Ana',
    body: 'Anyone up for sunrise at the castle tomorrow?',
    reactions: { Priya: '🙋', Jonas: '🙋', Layla: '👍' },
  },
  { minutesAgo: 38, author: 'Priya', body: 'I’m in, if there’s coffee', isReply: true },
  {
    minutesAgo: 35,
    author: 'Tomás',
    body: 'I’ll leave a flask at reception ☕',
    reactions: { Ana: '❤️', Priya: '❤️' },
  },
];

/** Inserts the messages with past times, which the socket cannot do. `people` maps names to API clients. */
export async function seedConversation(pool, hostelId, people) {
  let previousId;
  for (const { minutesAgo, author, body, isReply, isBroadcast, reactions = {} } of MESSAGES) {
    const { id } = await queryRow(
      pool,
      `INSERT INTO messages (hostel_id, seq, author_id, author_role, body, reply_to_id, sent_at)
       VALUES ($1, take_chat_seq($1, false), $2, $3, $4, $5, $6) RETURNING id`,
      [
        hostelId,
        people[author].id,
        people[author].isGuest ? 'guest' : 'staff',
        body,
        isReply ? previousId : null,
        new Date(Date.now() - minutesAgo * MINUTE_MS),
      ],
    );
    if (isBroadcast) await people[author].post(`/messages/${id}/broadcast`);
    for (const [name, emoji] of Object.entries(reactions))
      await people[name].put(`/messages/${id}/reaction`, { emoji });
    previousId = id;
  }
}
