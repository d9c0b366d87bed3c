import { t } from 'i18next';

import '../../src/locales';

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeAll(() => {
    delete Intl.PluralRules;
  });

  it.each([
    [0, 'Nothing unread'],
    [1, '1 unread message'],
    [1200, '1,200 unread messages'],
  ])('formats a count of %i', (count, expected) => {
    expect(t('messages.inbox.unread', { count })).toBe(expected);
  });
});
