import { MEMBER_TOPICS } from '@bunkside/rules/topics.js';
import { encodeFrames } from './Connection.js';

// A burst of changes, such as a rush of sign-ups, causes one refetch per client.
const COALESCE_DELAY_MS = 100;

function mayReceiveTopic({ kind }, topic) {
  if (kind === 'waitingGuest') return topic === 'me';
  return kind !== 'guest' || MEMBER_TOPICS.includes(topic);
}

/** In `recipientsByTopic`, a null recipient stands for everyone. */
function sendChanges(room, recipientsByTopic) {
  const changes = [...recipientsByTopic].map(([topic, recipientIds]) => ({
    topic,
    recipientIds,
    bytes: encodeFrames([{ type: 'changed', topic }]),
  }));
  for (const connection of room.connections) {
    const { session } = connection;
    if (!session) continue;
    const ownChanges = changes.filter(
      ({ topic, recipientIds }) =>
        mayReceiveTopic(session, topic) && (recipientIds.has(null) || recipientIds.has(session.id)),
    );
    connection.sendEncodedFrames(Buffer.concat(ownChanges.map(({ bytes }) => bytes)));
  }
}

/** Returns a function that tells a room's clients to reload a topic. */
export function createChangeFanout() {
  const pendingChanges = new Map();

  function flushChanges() {
    pendingChanges.forEach((recipientsByTopic, room) => sendChanges(room, recipientsByTopic));
    pendingChanges.clear();
  }

  return function announceChange(room, { topic, recipientId = null }) {
    if (pendingChanges.size === 0) setTimeout(flushChanges, COALESCE_DELAY_MS);
    const recipientsByTopic = pendingChanges.get(room) ?? new Map();
    recipientsByTopic.set(topic, (recipientsByTopic.get(topic) ?? new Set()).add(recipientId));
    pendingChanges.set(room, recipientsByTopic);
  };
}
