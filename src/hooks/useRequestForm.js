import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../context/SnackbarContext';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * State for a screen whose form needs a connection. `submitForm()` awaits `saveValues(values)`.
 *
 * - A success shows `successMessage`, if any, and calls `onSuccess` with the result. By default
 *   that closes the screen.
 * - A failure keeps the form's text and calls `onError`. By default that sets the `root` error.
 * - If the user has left the screen during the request, neither callback runs, and a snackbar
 *   reports a failure.
 */
export function useRequestForm({
  schema,
  defaultValues,
  saveValues,
  successMessage,
  onSuccess,
  onError,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function setRootError(error) {
    form.setError('root', { message: getErrorMessage(error) });
  }

  function handleSuccess(result) {
    if (successMessage) {
      showSnackbar(successMessage);
    }
    if (!navigation.isFocused()) {
      return;
    }
    if (onSuccess) {
      onSuccess(result);
    } else {
      navigation.goBack();
    }
  }

  async function handleError(error) {
    if (!navigation.isFocused()) {
      showSnackbar(t('common.notSaved', { reason: getErrorMessage(error) }), 'error-outline');
    } else if (onError) {
      await onError(error);
    } else {
      setRootError(error);
    }
  }

  const submitForm = form.handleSubmit((values) =>
    saveValues(values).then(handleSuccess, handleError),
  );

  return { form, submitForm, setRootError };
}
