import { parseOrThrow } from '../common/validation.js';
import { createMessage } from './createMessage.js';
import { messageInputSchema } from './schemas.js';

export function createMessageSocketHandlers(dependencies) {
  async function handleMessageSend({ user, payload }) {
    const input = parseOrThrow(messageInputSchema, payload);
    const { message } = await createMessage(dependencies, user, input);
    return { message };
  }

  return { 'message:send': handleMessageSend };
}
