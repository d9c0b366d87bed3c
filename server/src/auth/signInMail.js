import { html } from 'hono/html';
import { SIGN_IN_CODE_TTL_MINUTES } from './signInCodes.js';
import { SIGN_IN_PAGE_PATH } from './signInPage.js';

const LINK_INSTRUCTION = 'Open this link on your phone to sign in to Sideplate:';
const CODE_INSTRUCTION = 'Or type this code in the app:';
const NOTICE = `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. If you did not ask for it, you can ignore this email.`;

export function buildSignInMail({ email, code, publicUrl }) {
  const link = `${publicUrl.replace(/\/+$/, '')}${SIGN_IN_PAGE_PATH}?code=${code}`;
  const htmlBody = html`<div style="font: 16px/1.4 sans-serif; color: #2e3a59">
    <p>${LINK_INSTRUCTION}</p>
    <p><a href="${link}" style="color: #235caa; font-weight: bold">Sign in to Sideplate</a></p>
    <p>${CODE_INSTRUCTION}</p>
    <p style="font-size: 26px; font-weight: bold; letter-spacing: 4px">${code}</p>
    <p style="color: #556280">${NOTICE}</p>
  </div>`;

  return {
    to: email,
    subject: 'Sign in to Sideplate',
    text: `${LINK_INSTRUCTION}\n${link}\n\n${CODE_INSTRUCTION} ${code}\n\n${NOTICE}\n`,
    html: htmlBody.toString(),
  };
}
