import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLocalWrites } from '../../hooks/outbox/useOutbox';
import { countLocalWeekEntries } from '../../utils/progress/week';
import { Banner } from '../Banner';

/**
 * Says how many of this phone's entries up to `endDate` the response of `weekQuery` does not
 * include. Offline, that response can end before `endDate`.
 */
export function LocalEntriesBanner({ profileId, weekQuery, endDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localWrites = useLocalWrites(profileId, weekQuery.dataUpdatedAt);
  const entryCount = countLocalWeekEntries({ ...weekQuery.data, endDate }, localWrites);

  if (entryCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off"
      message={t('week.uncounted', { count: entryCount })}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
