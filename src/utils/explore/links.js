const ALLOWED_URL_PATTERN = /^(https(?=:\/\/)|tel|mailto):\/*(\S+)$/i;

/** Returns `{ scheme, address }` for an https, tel or mailto `url`, and null for any other. */
export function parseAllowedUrl(url) {
  const match = ALLOWED_URL_PATTERN.exec(url);
  return match && { scheme: match[1].toLowerCase(), address: match[2] };
}

/** Drops separators, and the "(0)" that an international number shows for domestic callers. */
export function getPhoneUrl(phone) {
  const number = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

export function getEmailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
