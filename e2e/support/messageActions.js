import { buildMessage } from '../../server/test/support/messageFactories.js';

/** Sends a message through the API as `client`. */
export function postMessage(client, profile, body) {
  return client.post('/messages', buildMessage(profile, { body }));
}

export async function openMessagesTab(page) {
  await page.getByRole('tab', { name: /^Messages/ }).click();
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: /^Message / });
}

export async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Send', exact: true, disabled: true }).waitFor();
}
