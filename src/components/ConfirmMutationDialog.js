import { useSnackbar } from '../context/SnackbarContext';
import { getErrorMessage } from '../utils/errorMessages';
import { ConfirmDialog } from './ConfirmDialog';

/**
 * Runs `mutation` with `variables` once confirmed. A success closes the dialog and shows
 * `successMessage`; a failure stays in the dialog. Other props reach ConfirmDialog.
 */
export function ConfirmMutationDialog({
  mutation,
  variables,
  successMessage,
  onClose,
  ...dialogProps
}) {
  const showSnackbar = useSnackbar();

  function handleSuccess() {
    showSnackbar(successMessage);
    onClose();
  }

  function handleCancel() {
    mutation.reset();
    onClose();
  }

  // The refetch after a success can unmount this dialog, which would skip the callbacks of
  // `mutate`. A failure is rendered from `mutation.error`.
  function handleConfirm() {
    mutation.mutateAsync(variables).then(handleSuccess, () => {});
  }

  return (
    <ConfirmDialog
      errorMessage={getErrorMessage(mutation.error)}
      isLoading={mutation.isPending}
      onConfirm={handleConfirm}
      onCancel={handleCancel}
      {...dialogProps}
    />
  );
}
