import { useState } from 'react';

import { useSession } from '../../context/SessionContext';
import { useOutboxItems } from '../outbox/useOutbox';

/**
 * `requestSignOut()` signs out at once when the outbox is empty. Otherwise it opens the
 * SignOutDialog that the caller renders with `dialogProps`.
 */
export function useSignOut() {
  const { signOut } = useSession();
  const unsentCount = useOutboxItems().length;
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function requestSignOut() {
    if (unsentCount > 0) {
      setIsDialogVisible(true);
    } else {
      signOut();
    }
  }

  return {
    requestSignOut,
    dialogProps: {
      isVisible: isDialogVisible,
      unsentCount,
      onConfirm: signOut,
      onCancel: () => setIsDialogVisible(false),
    },
  };
}
