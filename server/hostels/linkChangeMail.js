import { queryRow } from '../database/queries.js';
import { enqueueMail } from '../mail/mailQueue.js';

/** Tells the owner about a new reservation link, because guests enter payment details at that address. */
export async function enqueueLinkChangeMail(transaction, { hostelRow, previousUrl, editorName }) {
  const owner = await queryRow(
    transaction,
    "SELECT email FROM users JOIN staff_members ON user_id = id WHERE hostel_id = $1 AND role = 'owner'",
    [hostelRow.id],
  );
  await enqueueMail(transaction, {
    hostelId: hostelRow.id,
    category: 'link_change',
    to: owner.email,
    subject: `The reservation link for ${hostelRow.name} was changed`,
    content: {
      heading: 'Your reservation link was changed',
      paragraphs: [
        `${editorName} changed the link that guests of ${hostelRow.name} open to extend their stay.`,
      ],
      details: [
        { label: 'New link', value: hostelRow.reservation_url },
        { label: 'Previous link', value: previousUrl },
      ],
      footer:
        'If you didn’t expect this, change it back from the Info tab in Bunkside and check your staff list.',
    },
  });
}
