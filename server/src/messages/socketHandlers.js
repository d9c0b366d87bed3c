import { parseOrThrow } from '../common/validation.js';
import { createMessage } from './createMessage.js';
import { messageRequestSchema } from './schemas.js';

export function createMessageSocketHandlers(dependencies) {
  async function handleMessageSend({ user, payload }) {
    const request = parseOrThrow(messageRequestSchema, payload);
    const { message } = await createMessage(dependencies, user, request);
    return { message };
  }

  return { 'message:send': handleMessageSend };
}
