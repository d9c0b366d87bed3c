import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { NOTIFICATION_SETTINGS_PREFERENCE } from '../../constants/preferenceNames';
import { useServices } from '../../context/ServicesContext';
import { resolveSettings } from '../../utils/notificationSettings';
import { usePreference } from '../usePreference';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/**
 * - `permission`: see PushService. Undefined until read, and read again in the foreground.
 * - `settings`: `{ messages, steps, diary }`, each with `isEnabled`, and reminders with a time.
 * - `updateSetting(kind, changes)`: enabling a kind first requests the permission, and changes
 *   nothing when that is declined.
 */
export function useNotificationSettings() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const [storedSettings, setStoredSettings] = usePreference(NOTIFICATION_SETTINGS_PREFERENCE);
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
  });
  const settings = useMemo(
    () => resolveSettings(storedSettings, permission),
    [storedSettings, permission],
  );

  async function requestPermission() {
    const nextPermission = await push.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, nextPermission);
    return nextPermission;
  }

  async function updateSetting(kind, changes) {
    const isRequestRequired = changes.isEnabled && permission !== 'granted';
    if (isRequestRequired && (await requestPermission()) !== 'granted') {
      return;
    }
    const setting = { ...storedSettings?.[kind], ...changes };
    // After a failed disk write, the setting still holds until the next launch.
    await setStoredSettings({ ...storedSettings, [kind]: setting }).catch(() => {});
  }

  return { permission, settings, updateSetting };
}
