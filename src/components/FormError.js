import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from './ErrorBanner';

/**
 * Sits above a pinned submit button. Shows the form's `root` error, or else points to invalid
 * fields, which may be scrolled out of view.
 */
export function FormError({ control }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });

  if (Object.keys(errors).length === 0) {
    return null;
  }
  return <ErrorBanner message={errors.root?.message ?? t('common.checkFields')} />;
}
