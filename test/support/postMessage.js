import { connectChat } from './chatClient.js';

/** Sends one chat message as `person` on a temporary socket, and returns the message record. */
export async function postMessage(server, person, body, fields) {
  const chat = await connectChat(server, person);
  const { message } = await chat.sendMessage(body, fields);
  chat.socket.close();
  return message;
}
