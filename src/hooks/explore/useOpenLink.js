import * as Linking from 'expo-linking';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { parseAllowedUrl } from '../../utils/explore/links';

/** Returns `openLink(url)`, which opens only https, tel and mailto, and reports a failure. */
export function useOpenLink() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  return useCallback(
    (url) => {
      const link = parseAllowedUrl(url);
      if (!link) {
        showSnackbar(t('explore.linkErrors.blocked'), 'link-off');
        return;
      }
      // Android matches a scheme only in lowercase.
      Linking.openURL(link.scheme + url.slice(link.scheme.length)).catch(() =>
        showSnackbar(t(`explore.linkErrors.${link.scheme}`, { address: link.address }), 'link-off'),
      );
    },
    [showSnackbar, t],
  );
}
