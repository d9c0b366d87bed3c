import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { IconText } from '../IconText';

export function SafetyNote({ note }) {
  const { t } = useTranslation();

  if (!note) {
    return null;
  }
  return (
    <View accessible role="note" aria-label={t('today.safetyNote', { note })}>
      <IconText icon="health-and-safety" variant="secondaryBold" color={colors.warning}>
        {note}
      </IconText>
    </View>
  );
}
