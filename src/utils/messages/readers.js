import { t } from 'i18next';

/** Everyone who can read the thread of `profile`, care team first, with a `role` and a `label`. */
export function listThreadReaders({ clinicians, members }) {
  const readers = [
    ...clinicians.map((clinician) => ({ ...clinician, role: 'clinician' })),
    ...members.map((member) => ({ ...member, role: 'family' })),
  ];
  return readers.map((reader) => ({
    ...reader,
    label: reader.name ?? reader.email ?? t(`messages.roles.${reader.role}`),
  }));
}

/** "Only you, Dana Reyes and Sam can read these messages." */
export function getReadersSentence(profile, userId) {
  const names = listThreadReaders(profile)
    .filter(({ id }) => id !== userId)
    .map(({ name, role }) => name ?? t(`messages.readers.unnamed.${role}`));
  if (names.length === 0) {
    return t('messages.readers.onlyYou');
  }
  return t('messages.readers.sentence', {
    names: [t('messages.readers.you'), ...names.slice(0, -1)].join(', '),
    lastName: names.at(-1),
  });
}
