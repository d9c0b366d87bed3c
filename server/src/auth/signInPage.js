import { readFileSync } from 'node:fs';
import { html, raw } from 'hono/html';
import { SIGN_IN_CODE_TTL_MINUTES, signInCodeSchema } from './signInCodes.js';

export const SIGN_IN_PAGE_PATH = '/sign-in';

const STYLESHEET = readFileSync(new URL('./signInPage.css', import.meta.url), 'utf8');
const LOGO_SVG = readFileSync(new URL('./logo.svg', import.meta.url), 'utf8');
const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};

function renderCode(code) {
  return html`<h2>Continue in the app</h2>
    <a href="sideplate://sign-in?code=${code}">Open Sideplate</a>
    <p>On another device? Type this code in the app.</p>
    <code>${code}</code>
    <p>It works once, within ${SIGN_IN_CODE_TTL_MINUTES} minutes of your request.</p>`;
}

function renderIncompleteLink() {
  return html`<h2>This link is incomplete</h2>
    <p>Type the code from the email in the app, or ask for a new link there.</p>`;
}

function renderPage(content) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="robots" content="noindex" />
        <title>Sign in to Sideplate</title>
        <style>
          ${raw(STYLESHEET)}
        </style>
      </head>
      <body>
        <main>
          <div aria-hidden="true">${raw(LOGO_SVG)}</div>
          <h1>Sideplate</h1>
          <section>${content}</section>
        </main>
        <footer>Not for emergencies. Call emergency services or your provider.</footer>
      </body>
    </html>`;
}

/** Neither checks nor consumes the code, because mail scanners open links. */
export function handleSignInPage(context) {
  const { data: code } = signInCodeSchema.safeParse(context.req.query('code'));
  if (!code) {
    return context.html(renderPage(renderIncompleteLink()), 400, PAGE_HEADERS);
  }
  return context.html(renderPage(renderCode(code)), 200, PAGE_HEADERS);
}
