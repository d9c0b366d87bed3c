import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { getReplyHoursLabel } from '../../utils/messages/labels';
import { listThreadReaders } from '../../utils/messages/readers';
import { Avatar } from '../Avatar';
import { BottomSheet } from '../BottomSheet';
import { DividedList } from '../DividedList';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

const MAX_AVATAR_COUNT = 2;

/** Opens the list of a thread's readers. For a family, the button is the care team's avatars. */
export function ThreadReaders({ profile }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const readers = listThreadReaders(profile);

  function openSheet() {
    setIsSheetVisible(true);
  }

  return (
    <>
      {user.role === 'clinician' ? (
        <IconButton icon="group" label={t('messages.readers.title')} onPress={openSheet} />
      ) : (
        <Touchable
          aria-label={t('messages.readers.title')}
          style={styles.avatars}
          onPress={openSheet}
        >
          {profile.clinicians.slice(0, MAX_AVATAR_COUNT).map(({ id, name }) => (
            <Avatar key={id} name={name} size={MIN_TOUCH_TARGET_SIZE} />
          ))}
        </Touchable>
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('messages.readers.title')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <DividedList>
          {readers.map(({ id, name, label, title }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={id === user.id ? t('messages.you') : label}
              subtitle={title}
            />
          ))}
          <ListRow
            icon="schedule"
            tone="neutral"
            title={getReplyHoursLabel(profile.clinic) ?? t('messages.noReplyHours')}
            subtitle={profile.clinic.name}
          />
        </DividedList>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', gap: spacing.xs },
});
