import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getTopicStyle } from '../../constants/topics';
import { joinDetails } from '../../utils/text';
import { DividedList } from '../DividedList';
import { ListRow } from '../ListRow';

export function ResourceRows({ resources }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <DividedList>
      {resources.map(({ id, title, topic, minutes }) => (
        <ListRow
          key={id}
          {...getTopicStyle(topic)}
          title={title}
          subtitle={joinDetails(topic, t('explore.readingTime', { minutes }))}
          onPress={() => navigation.push('Article', { resourceId: id })}
        />
      ))}
    </DividedList>
  );
}
