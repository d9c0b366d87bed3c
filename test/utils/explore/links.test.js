import { getEmailUrl, getPhoneUrl, parseAllowedUrl } from '../../../src/utils/explore/links';

it.each([
  ['https://example.org/a?b=1', { scheme: 'https', address: 'example.org/a?b=1' }],
  ['HTTPS://example.org', { scheme: 'https', address: 'example.org' }],
  ['tel:911', { scheme: 'tel', address: '911' }],
  ['mailto:team@example.org', { scheme: 'mailto', address: 'team@example.org' }],
])('parses the allowed URL %s', (url, expectedLink) => {
  expect(parseAllowedUrl(url)).toEqual(expectedLink);
});

it.each([
  'http://example.org',
  'sideplate://sign-in?code=12345678',
  'intent://example.org#https://',
  'telnet://example.org',
  'https:example.org',
  '//example.org',
  '',
])('returns null for the URL "%s"', (url) => {
  expect(parseAllowedUrl(url)).toBeNull();
});

it.each([
  ['(202) 555-0110', 'tel:2025550110'],
  ['+1 202.555.0110', 'tel:+12025550110'],
  ['+44 (0)20 7946 0110', 'tel:+442079460110'],
])('converts the phone number %s to %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

it('percent-encodes reserved characters of an email address', () => {
  expect(getEmailUrl('intake?cc=a@example.org')).toBe('mailto:intake%3Fcc%3Da@example.org');
});
