import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { getReplyHoursLabel } from '../../utils/messageLabels';
import { listThreadReaders } from '../../utils/threadReaders';
import { Avatar } from '../Avatar';
import { BottomSheet } from '../BottomSheet';
import { DividedList } from '../DividedList';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

const MAX_AVATAR_COUNT = 2;

/** The avatars of the thread's other side, which open the list of everyone who can read it. */
export function ThreadReaders({ profile }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const readers = listThreadReaders(profile);
  const recipients = readers.filter(({ role }) => role !== user.role);

  if (recipients.length === 0) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={t('messages.readers.title')}
        style={styles.avatars}
        onPress={() => setIsSheetVisible(true)}
      >
        {recipients.slice(0, MAX_AVATAR_COUNT).map(({ id, name }) => (
          <View key={id} style={styles.avatar}>
            <Avatar name={name} />
          </View>
        ))}
      </Touchable>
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
  avatars: { flexDirection: 'row', paddingLeft: spacing.sm },
  avatar: {
    marginLeft: -spacing.sm,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
