import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useSnackbar } from '../context/SnackbarContext';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * State for a screen whose form needs a connection. `submitForm()` awaits `saveValues(values)`,
 * then shows `successMessage` and closes the screen. If that rejects, the form stays open with its
 * text, and `onError(error)` runs; by default it sets the `root` error.
 */
export function useRequestForm({ schema, defaultValues, saveValues, successMessage, onError }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function setRootError(error) {
    form.setError('root', { message: getErrorMessage(error) });
  }

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await saveValues(values);
    } catch (error) {
      const reportError = onError ?? setRootError;
      await reportError(error);
      return;
    }
    showSnackbar(successMessage);
    // The user can leave the screen during a slow request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return { form, submitForm, setRootError };
}
