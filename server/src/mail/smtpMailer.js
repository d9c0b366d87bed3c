import nodemailer from 'nodemailer';

const SEND_TIMEOUT_MS = 8000;

async function withTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error(`SMTP timeout after ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** `sendMail({ to, subject, text, html })` rejects unless SMTP accepts it within `timeoutMs`. */
export function createSmtpMailer({ smtpUrl, mailFrom, timeoutMs = SEND_TIMEOUT_MS }) {
  // Nodemailer's timeouts close the socket, but each covers one phase and not their sum.
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  async function sendMail(message) {
    await withTimeout(transport.sendMail({ ...message, from: mailFrom }), timeoutMs);
  }

  return { sendMail };
}
