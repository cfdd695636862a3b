import { HOSTEL } from './hostelFixture';

export const BEN = { authorId: 'ben', authorName: 'Ben', authorPhotoUrl: null, authorRole: 'guest' };
export const PINNED_FIELDS = { broadcast: true, pinnedUntil: '2027-07-10T11:00:00+01:00' };

export function createMessage(seq, fields) {
  return {
    id: `message-${seq}`,
    hostelId: HOSTEL.id,
    seq,
    sentAt: '2027-07-08T11:00:00+01:00',
    ...BEN,
    body: `Message ${seq}`,
    deleted: false,
    clientId: null,
    broadcast: false,
    pinnedUntil: null,
    replyTo: null,
    reactions: {},
    notice: null,
    ...fields,
  };
}

export function createMessageRange(firstSeq, lastSeq) {
  return Array.from({ length: lastSeq - firstSeq + 1 }, (_, index) => createMessage(firstSeq + index));
}

export function createNewMessageEvent(seq, fields) {
  return { type: 'message:new', seq, message: createMessage(seq, fields) };
}
