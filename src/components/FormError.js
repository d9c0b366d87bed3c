import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from './ErrorBanner';

/**
 * Sits above a pinned submit button. Shows the form's `root` error, or else points to invalid
 * fields, which may be scrolled out of view. `describeErrors()` can return a text that names them.
 */
export function FormError({ control, describeErrors }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });

  if (Object.keys(errors).length === 0) {
    return null;
  }
  return (
    <ErrorBanner message={errors.root?.message ?? describeErrors?.() ?? t('common.checkFields')} />
  );
}
