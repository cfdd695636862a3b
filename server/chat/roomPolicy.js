import { createBlockedWordFinder } from '@bunkside/rules/blockedWords.js';
import { queryRow } from '../database/queries.js';
import { HttpError } from '../http/errors.js';

const SELECT_POLICY = {
  name: 'select_room_policy',
  text: `
    SELECT (SELECT timezone FROM hostels WHERE id = $1),
           (SELECT words FROM blocked_word_lists WHERE hostel_id = $1),
           (SELECT json_object_agg(device_hash, muted_until) FROM device_restrictions
             WHERE hostel_id = $1 AND muted_until IS NOT NULL) AS mutes,
           (SELECT json_object_agg(id, other_ids)
              FROM (SELECT id, array_agg(other_id) AS other_ids
                      FROM blocks, LATERAL (VALUES (blocker_id, blocked_id), (blocked_id, blocker_id)) pair (id, other_id)
                     WHERE hostel_id = $1 GROUP BY id) people) AS blocks`,
};

/** Loads a snapshot of the hostel's time zone, blocks, mutes and blocked words. */
export async function loadRoomPolicy(database, hostelId) {
  const { timezone, words, mutes, blocks } = await queryRow(database, SELECT_POLICY, [hostelId]);
  const findBlockedWord = createBlockedWordFinder(words ?? []);
  const blockedIdsByPerson = new Map(Object.entries(blocks ?? {}));

  return {
    hasBlocks: (personId) => blockedIdsByPerson.has(personId),
    getViewer: (personId) => ({ id: personId, timezone, blockedIds: blockedIdsByPerson.get(personId) ?? [] }),

    assertNotMuted(session, now) {
      const mutedUntil = mutes?.[session.deviceHash];
      if (mutedUntil && new Date(mutedUntil) > now) {
        throw new HttpError(403, 'muted', 'Staff have muted you for now. You can still read the chat.');
      }
    },

    assertNoBlockedWord(text) {
      const word = findBlockedWord(text);
      if (word) throw new HttpError(400, 'blocked_word', `This hostel doesn’t allow “${word}” in the chat.`);
    },
  };
}
