import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useIsOnline } from '../useIsOnline';

/**
 * State for a screen whose form writes to the outbox.
 *
 * - `profile` is the one that was active when the form opened, so that an entry never moves to a
 *   sibling when the active profile changes.
 * - `commitEntry(writeEntry, message?)` awaits the disk write, then closes the screen and shows
 *   `message`. If the write throws, the form stays open with a `root` error.
 */
export function useEntryForm({ schema, defaultValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const [profile] = useState(useActiveProfile().profile);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  // Stays true after a success, so a second tap during the closing animation writes nothing.
  const isCommitting = useRef(false);

  async function commitEntry(writeEntry, message = t('outbox.saved')) {
    if (isCommitting.current) {
      return;
    }
    isCommitting.current = true;
    try {
      await writeEntry();
    } catch {
      isCommitting.current = false;
      form.setError('root', { message: t('outbox.storageError') });
      return;
    }
    if (isOnline) {
      showSnackbar(message);
    } else {
      showSnackbar(t('outbox.savedOffline'), 'cloud-off');
    }
    navigation.goBack();
  }

  return { form, profile, commitEntry };
}
