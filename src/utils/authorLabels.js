import { t } from 'i18next';

/** Names the author of `record`, who may have no name or may have deleted their account. */
export function getAuthorLabel(record) {
  if (record.authorName) {
    return record.authorName;
  }
  return record.createdBy ? t('common.unnamedAuthor') : t('common.formerAuthor');
}
