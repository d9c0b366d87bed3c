import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';
import { SearchField } from '../SearchField';
import { WrapRow } from '../WrapRow';

export function ProviderFilterBar({ filters, specialties, regions, onChange }) {
  const { t } = useTranslation();

  return (
    <>
      <SearchField
        label={t('explore.filters.search')}
        value={filters.search}
        onChangeText={(search) => onChange({ ...filters, search })}
      />
      <WrapRow>
        <FilterChip
          title={t('explore.filters.specialty')}
          unsetLabel={t('explore.filters.anySpecialty')}
          values={specialties}
          value={filters.specialty}
          onChange={(specialty) => onChange({ ...filters, specialty })}
        />
        <FilterChip
          title={t('explore.filters.region')}
          unsetLabel={t('explore.filters.anyRegion')}
          values={regions}
          value={filters.region}
          onChange={(region) => onChange({ ...filters, region })}
        />
        <Chip
          label={t('explore.filters.telehealth')}
          isSelected={filters.isTelehealthOnly}
          onPress={() => onChange({ ...filters, isTelehealthOnly: !filters.isTelehealthOnly })}
        />
      </WrapRow>
    </>
  );
}

/** Selects one of `values` in a sheet. The empty string is the unset filter. */
function FilterChip({ title, unsetLabel, values, value, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Chip
        role="button"
        aria-label={t('explore.filters.description', { title, value: value || unsetLabel })}
        label={value || title}
        trailingIcon="expand-more"
        isSelected={value !== ''}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={['', ...values].map((option) => ({ value: option, label: option || unsetLabel }))}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
