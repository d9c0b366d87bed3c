import { createHash } from 'node:crypto';

// Every value is a hash of its keys, so it depends on neither call order nor today's weekday.

function hashKeys(keys) {
  return createHash('sha256').update(keys.join('/')).digest();
}

/** Returns a number in [0, 1). */
export function getFraction(...keys) {
  return hashKeys(keys).readUInt32BE() / 2 ** 32;
}

export function pickItem(items, ...keys) {
  return items[Math.floor(getFraction(...keys) * items.length)];
}

/** Returns a UUID in the format of version 4. */
export function getSeedId(...keys) {
  return hashKeys(keys)
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
