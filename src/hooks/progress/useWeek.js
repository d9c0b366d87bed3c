import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getWeek } from '../../api/week';
import { useApiClient } from '../../context/SessionContext';
import { getProfileQueryKey } from '../../services/cache/queryKeys';
import { shiftDate } from '../../utils/calendarDates';
import { WEEK_LENGTH_DAYS } from '../../utils/progress/week';

/** The key has no date, so the last response stays available offline after the date changes. */
function useLatestWeekQuery(profileId, currentDate) {
  const client = useApiClient();
  const query = useQuery({
    queryKey: getProfileQueryKey(profileId, 'week', 'latest'),
    queryFn: () => getWeek(client, { profileId, endDate: currentDate }),
  });
  const { data: week, refetch } = query;
  const isOutdated = Boolean(week && currentDate) && week.endDate !== currentDate;

  useEffect(() => {
    if (isOutdated) {
      refetch();
    }
  }, [isOutdated, refetch]);

  return query;
}

/**
 * The selected week of `profile`: its `query`, its range, and the functions that select another.
 * The latest week ends on `currentDate`. Without one it ends today in the profile's time zone, and
 * `startDate` and `endDate` are undefined until it has loaded.
 */
export function useWeek(profile, currentDate) {
  const client = useApiClient();
  const [earlierEndDate, setEarlierEndDate] = useState(null);
  const isLatestWeek = earlierEndDate === null;
  const latestQuery = useLatestWeekQuery(profile.id, currentDate);
  const earlierQuery = useQuery({
    queryKey: getProfileQueryKey(profile.id, 'week', earlierEndDate),
    queryFn: () => getWeek(client, { profileId: profile.id, endDate: earlierEndDate }),
    enabled: !isLatestWeek,
  });

  const latestEndDate = latestQuery.data?.endDate ?? currentDate;
  const endDate = earlierEndDate ?? latestEndDate;
  const startDate = endDate && shiftDate(endDate, 1 - WEEK_LENGTH_DAYS);

  function selectEndDate(date) {
    setEarlierEndDate(date < latestEndDate ? date : null);
  }

  return {
    query: isLatestWeek ? latestQuery : earlierQuery,
    startDate,
    endDate,
    isLatestWeek,
    hasPreviousWeek:
      Boolean(startDate && profile.activatedDate) && startDate > profile.activatedDate,
    selectEndDate,
    selectPreviousWeek: () => selectEndDate(shiftDate(endDate, -WEEK_LENGTH_DAYS)),
    selectNextWeek: () => selectEndDate(shiftDate(endDate, WEEK_LENGTH_DAYS)),
    selectLatestWeek: () => setEarlierEndDate(null),
  };
}
