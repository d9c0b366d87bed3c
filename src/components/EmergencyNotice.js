import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

export function EmergencyNotice({ color, style }) {
  const { t } = useTranslation();

  return (
    <AppText
      variant="caption"
      color={color}
      align="center"
      maxFontSizeMultiplier={1.3}
      style={style}
    >
      {t('common.emergencyNotice')}
    </AppText>
  );
}
