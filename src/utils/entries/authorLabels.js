import { t } from 'i18next';

/**
 * Names the author of `record`, who may have no name or may have deleted their account. The care
 * team passes the profile's `members`, whose email addresses tell unnamed authors apart.
 */
export function getAuthorLabel(record, members = []) {
  const label = record.authorName || members.find(({ id }) => id === record.createdBy)?.email;
  if (label) {
    return label;
  }
  return record.createdBy ? t('common.unnamedAuthor') : t('common.formerAuthor');
}
