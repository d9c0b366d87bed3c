import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { getDeviceDate } from '../../utils/deviceTime';
import { describeSavedEntry } from '../../utils/entries/labels';
import { useIsOnline } from '../useIsOnline';

/**
 * State for a screen whose form writes to the outbox.
 *
 * - `profile` is the one that was active when the form opened, so that an entry never moves to a
 *   sibling when the active profile changes.
 * - `commitEntry(saveEntry)` and `commitDeletion(deleteEntry, message)` await the disk write, then
 *   close the screen and confirm it. If the write throws, the form stays open with a `root` error.
 */
export function useEntryForm({ schema, defaultValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const { profile: activeProfile, hasSiblings } = useActiveProfile();
  const [profile] = useState(activeProfile);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  // Stays true after a success, so a second tap during the closing animation writes nothing.
  const isCommitting = useRef(false);

  async function commitWrite(writeEntry, getMessage) {
    if (isCommitting.current) {
      return;
    }
    isCommitting.current = true;
    let record;
    try {
      record = await writeEntry();
    } catch {
      isCommitting.current = false;
      form.setError('root', { message: t('outbox.storageError') });
      return;
    }
    showSnackbar(getMessage(record), isOnline ? 'check' : 'cloud-off');
    navigation.goBack();
  }

  function commitEntry(saveEntry) {
    return commitWrite(saveEntry, ({ date }) =>
      isOnline
        ? describeSavedEntry({ profile, hasSiblings, date, currentDate: getDeviceDate() })
        : t('outbox.savedOffline'),
    );
  }

  function commitDeletion(deleteEntry, message) {
    return commitWrite(deleteEntry, () =>
      isOnline ? message : t('outbox.deletedOffline', { message }),
    );
  }

  return { form, profile, commitEntry, commitDeletion };
}
