import { connectChat } from './chatClient.js';
import { createGuest, createHostel } from './factories.js';

/** Creates a hostel whose owner and two guests, Ana and Ben, each have an open socket in `chat`. */
export async function createChatRoom(server) {
  const hostel = await createHostel(server);
  const connectPerson = async (person) => ({ ...person, chat: await connectChat(server, person) });
  return {
    hostel,
    ana: await connectPerson(await createGuest(server, hostel, { display_name: 'Ana' })),
    ben: await connectPerson(await createGuest(server, hostel, { display_name: 'Ben' })),
    owner: await connectPerson(hostel.owner),
  };
}

/** Sends "1", "2", … from `chat`, advancing the clock so that the rate limit never applies. */
export async function sendNumberedMessages(server, chat, messageCount) {
  const messages = [];
  for (let number = 1; number <= messageCount; number += 1) {
    server.clock.advance(1000);
    const { message } = await chat.sendMessage(String(number));
    messages.push(message);
  }
  return messages;
}
