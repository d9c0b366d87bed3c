import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../Avatar';
import { ConfirmMutationDialog } from '../ConfirmMutationDialog';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

/** A user with access to a profile. If `canRemove`, a button runs `removeMutation` once confirmed. */
export function PersonRow({ userId, name, subtitle, canRemove, removeMutation, removeMessage }) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={subtitle}
        trailing={
          canRemove && (
            <IconButton
              variant="plain"
              icon="person-remove"
              label={t('patient.access.removeLabel', { name })}
              onPress={() => setIsDialogVisible(true)}
            />
          )
        }
      />
      <ConfirmMutationDialog
        isDestructive
        isVisible={isDialogVisible}
        mutation={removeMutation}
        variables={{ userId }}
        title={t('patient.access.removeTitle', { name })}
        message={removeMessage}
        confirmLabel={t('patient.access.removeConfirm')}
        successMessage={t('patient.access.removed')}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
