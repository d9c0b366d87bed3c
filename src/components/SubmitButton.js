import { useFormState } from 'react-hook-form';

import { Button } from './Button';

/** A Button that shows a spinner and ignores presses while the form (`control`) submits. */
export function SubmitButton({ control, ...buttonProps }) {
  const { isSubmitting } = useFormState({ control });

  return <Button isLoading={isSubmitting} {...buttonProps} />;
}
