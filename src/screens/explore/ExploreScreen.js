import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderDirectory } from '../../components/explore/ProviderDirectory';
import { ResourceLibrary } from '../../components/explore/ResourceLibrary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';

export function ExploreScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState('resources');

  return (
    <Screen
      header={
        <ScreenHeader variant="root" title={t('tabs.explore')} subtitle={t('explore.subtitle')}>
          <SegmentedControl
            label={t('explore.section')}
            options={[
              { value: 'resources', label: t('tabs.resources') },
              { value: 'directory', label: t('tabs.directory') },
            ]}
            value={section}
            onChange={setSection}
          />
        </ScreenHeader>
      }
    >
      {section === 'resources' ? <ResourceLibrary /> : <ProviderDirectory />}
    </Screen>
  );
}
