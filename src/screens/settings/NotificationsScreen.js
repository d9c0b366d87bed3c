import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { ReminderRow } from '../../components/notifications/ReminderRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { HAS_PUSH_TOKEN_PREFERENCE } from '../../constants/preferenceNames';
import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useNotificationSettings } from '../../hooks/notifications/useNotificationSettings';
import { usePreference } from '../../hooks/usePreference';

const REMINDERS = [
  { kind: 'steps', icon: 'today', tone: 'primary' },
  { kind: 'diary', icon: 'edit-note', tone: 'secondary' },
];

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { push } = useServices();
  const { role } = useSession().user;
  const { permission, settings, updateSetting } = useNotificationSettings();
  const [hasPushToken] = usePreference(HAS_PUSH_TOKEN_PREFERENCE);
  const isDenied = permission === 'denied';

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} />}>
      <ScreenScrollView>
        {isDenied && (
          <Card>
            <ListRow
              icon="notifications-off"
              tone="warning"
              title={t('notifications.denied.title')}
              subtitle={t('notifications.denied.message')}
            />
            <Button
              isCompact
              variant="tonal"
              icon="settings"
              label={t('notifications.denied.action')}
              onPress={() => push.openSettings()}
            />
          </Card>
        )}
        <Card>
          <SectionHeader title={t('notifications.messages.title')} />
          <SwitchRow
            icon="chat-bubble"
            title={t('notifications.messages.label')}
            subtitle={t(`notifications.messages.descriptions.${role}`)}
            isOn={settings.messages.isEnabled}
            isDisabled={isDenied}
            onChange={(isEnabled) => updateSetting('messages', { isEnabled })}
          />
          {settings.messages.isEnabled && !hasPushToken && (
            <IconText icon="info-outline">{t('notifications.messages.onlyWhileOpen')}</IconText>
          )}
        </Card>
        {role === 'family' && (
          <Card>
            <SectionHeader title={t('notifications.reminders.title')} />
            <DividedList>
              {REMINDERS.map((reminder) => (
                <ReminderRow
                  key={reminder.kind}
                  {...reminder}
                  setting={settings[reminder.kind]}
                  isDisabled={isDenied}
                  onChange={(changes) => updateSetting(reminder.kind, changes)}
                />
              ))}
            </DividedList>
          </Card>
        )}
        <IconText icon="lock" style={styles.privacy}>
          {t('notifications.privacy')}
        </IconText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
