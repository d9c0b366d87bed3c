import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useApiClient } from '../../context/SessionContext';
import { findLatestTodayQuery } from '../../services/cache/queryKeys';
import { listReminders, listStepWeekdays } from '../../utils/notificationSettings';
import { getTodayQueryOptions } from '../entries/useToday';
import { useCurrentDate } from '../useCurrentDate';
import { useNotificationSettings } from './useNotificationSettings';

/** Covers every profile of the account. The result keeps its identity until a weekday changes. */
function useStepWeekdays(isEnabled) {
  const client = useApiClient();
  const queryCache = useQueryClient().getQueryCache();
  const { profiles } = useActiveProfile();
  const date = useCurrentDate();

  // Until the current day has loaded, as when offline, the latest cached day has the plan.
  function getPlan({ data }, index) {
    const day = data ?? findLatestTodayQuery(queryCache.getAll(), profiles[index]?.id)?.state.data;
    return day?.plan;
  }

  return useQueries({
    queries: profiles.map(({ id }) => ({
      ...getTodayQueryOptions(client, id, date),
      enabled: isEnabled,
    })),
    combine: (results) => listStepWeekdays(results.map(getPlan)),
  });
}

/** Keeps the phone's scheduled reminders equal to the settings and the active plans. */
export function useReminderSchedule() {
  const { reminderScheduler } = useServices();
  const { permission, settings } = useNotificationSettings();
  const stepWeekdays = useStepWeekdays(settings.steps.isEnabled);

  useEffect(() => {
    if (permission) {
      reminderScheduler.replaceReminders(listReminders(settings, stepWeekdays));
    }
  }, [reminderScheduler, permission, settings, stepWeekdays]);
}
