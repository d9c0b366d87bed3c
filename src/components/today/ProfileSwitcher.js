import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET_SIZE, colors } from '../../constants/theme';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { Avatar, getProfileTone } from '../Avatar';
import { Icon } from '../Icon';
import { OptionSheet } from '../OptionSheet';
import { Touchable } from '../Touchable';

/** The active profile's avatar, which opens the list of profiles when there are several. */
export const ProfileSwitcher = memo(function ProfileSwitcher() {
  const { t } = useTranslation();
  const { profile, profiles, selectProfile } = useActiveProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const avatar = (
    <Avatar
      name={profile.displayName}
      tone={getProfileTone(profile.id, profiles)}
      size={MIN_TOUCH_TARGET_SIZE}
    />
  );

  if (profiles.length === 1) {
    return avatar;
  }
  return (
    <>
      <Touchable
        aria-label={t('today.switchProfile')}
        style={styles.button}
        onPress={() => setIsSheetVisible(true)}
      >
        {avatar}
        <Icon name="expand-more" size={22} color={colors.textMuted} />
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('today.switchProfile')}
        options={profiles.map(({ id, displayName, clinic }) => ({
          value: id,
          label: displayName,
          description: clinic.name,
          leading: <Avatar name={displayName} tone={getProfileTone(id, profiles)} />,
        }))}
        value={profile.id}
        onChange={selectProfile}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center' },
});
