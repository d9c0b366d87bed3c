import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';

function useShareMutation(mutationFn) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn,
    onError: () => showSnackbar(t('patient.sharing.shareError'), 'error-outline'),
  });
}

export function useShareMessage() {
  const { sharing } = useServices();
  return useShareMutation((text) => sharing.shareMessage(text));
}

/** The mutation takes `{ html, fileName }`. */
export function useSharePdf() {
  const { sharing } = useServices();
  return useShareMutation((file) => sharing.sharePdf(file));
}

export function useCopyText(successMessage) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (text) => setStringAsync(text),
    onSuccess: () => showSnackbar(successMessage),
    onError: () => showSnackbar(t('patient.sharing.copyError'), 'error-outline'),
  });
}
