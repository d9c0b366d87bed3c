/** Part of every name, address, note and message of the fixture and of its valid requests. */
export const MARKER = 'zq7marker';

/** Part of the notes, foods, plans and messages that only a profile's members and team may read. */
export const RECORD_MARKER = `${MARKER}record`;

/** Its second line resembles a stack frame, which the logger keeps. */
export const MARKED_TEXT = `${MARKER} text\n    at ${MARKER} (note.js:1:1)`;
