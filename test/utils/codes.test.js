import {
  formatInviteCode,
  normalizeInviteCode,
  normalizeSignInCode,
  parseSignInLink,
} from '../../src/utils/codes';

it.each([
  'K7PM4XWD',
  'k7pm-4xwd',
  ' K7PM 4XWD\n',
  'Your Sideplate code is K7PM-4XWD. It works once.',
])('normalizeInviteCode extracts the code from %j', (text) => {
  expect(normalizeInviteCode(text)).toBe('K7PM4XWD');
});

it('formatInviteCode inserts a hyphen after four characters', () => {
  expect(formatInviteCode('K7PM4XWD')).toBe('K7PM-4XWD');
});

it('normalizeSignInCode keeps only digits', () => {
  expect(normalizeSignInCode(' 0123 4567\n')).toBe('01234567');
});

it.each([
  ['sideplate://sign-in?code=01234567', '01234567'],
  ['sideplate://other?code=01234567', null],
  ['sideplate://sign-in', null],
])('parseSignInLink maps %s to %j', (url, expectedCode) => {
  expect(parseSignInLink(url)).toBe(expectedCode);
});
