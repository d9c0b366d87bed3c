import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { formatFullDate } from '../../utils/dateLabels';
import { listUnrecordedPractice } from '../../utils/progress/history';
import { joinDetails } from '../../utils/text';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { DayEntryList } from './DayEntryList';

/** A `day` as the care team sees it: with the scheduled practice that nobody recorded. */
export function PatientDayCard({ profileId, day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // A completion without a level is no offer, so its food may have no page.
  function getPracticePressHandler({ foodId, levelReached }) {
    if (levelReached === null) {
      return undefined;
    }
    return () => navigation.navigate('Food', { profileId, foodId });
  }

  return (
    <Card>
      <SectionHeader title={formatFullDate(day.date)} />
      <DayEntryList day={day} getPracticePressHandler={getPracticePressHandler}>
        {listUnrecordedPractice(day).map(({ seriesId, title, foodName }) => (
          <ListRow
            key={seriesId}
            leading={<View style={styles.emptyRing} />}
            title={title}
            titleColor={colors.textMuted}
            subtitle={joinDetails(foodName, t('history.notRecorded'))}
          />
        ))}
      </DayEntryList>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyRing: {
    width: 40,
    height: 40,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: 20,
  },
});
