import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ExportDataRow } from '../../components/settings/ExportDataRow';
import { InfoCard } from '../../components/settings/InfoCard';
import { SettingsCard } from '../../components/settings/SettingsCard';

const SECTIONS = [
  { name: 'readers', icon: 'groups', tone: 'primary' },
  { name: 'storedData', icon: 'storage', tone: 'secondary' },
  { name: 'phone', icon: 'smartphone', tone: 'success' },
  { name: 'tracking', icon: 'block', tone: 'accent' },
  { name: 'choices', icon: 'tune', tone: 'warning' },
];

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.subtitle')}
        />
      }
    >
      <ScreenScrollView>
        {SECTIONS.map(({ name, icon, tone }) => (
          <InfoCard
            key={name}
            icon={icon}
            tone={tone}
            title={t(`settings.privacy.${name}.title`)}
            text={t(`settings.privacy.${name}.text`)}
          />
        ))}
        <SettingsCard>
          <ExportDataRow />
        </SettingsCard>
      </ScreenScrollView>
    </Screen>
  );
}
