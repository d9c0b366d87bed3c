import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { segmentedListStyle } from '../../components/CardSegment';
import { CaseloadRow } from '../../components/caseload/CaseloadRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCaseload } from '../../hooks/patient/useCaseload';

const STATUSES = ['active', 'invited', 'archived'];
const STATUS_ICONS = { active: 'groups', invited: 'mail', archived: 'inventory-2' };

function renderRow({ item }) {
  return <CaseloadRow {...item} />;
}

export function CaseloadScreen({ navigation, route }) {
  const { t } = useTranslation();
  const status = route.params?.status ?? 'active';
  const [search, setSearch] = useState('');
  const { query, rows, totalCount } = useCaseload({ status, search });

  function openPatientForm() {
    navigation.navigate('PatientForm');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          variant="root"
          title={t('tabs.caseload')}
          subtitle={totalCount > 0 && t(`caseload.${status}.count`, { count: totalCount })}
          trailing={
            <IconButton
              variant="primary"
              icon="person-add"
              label={t('caseload.addPatient')}
              onPress={openPatientForm}
            />
          }
        >
          <SearchField label={t('caseload.search')} value={search} onChangeText={setSearch} />
          <SegmentedControl
            label={t('caseload.statusLabel')}
            options={STATUSES.map((value) => ({ value, label: t(`caseload.${value}.label`) }))}
            value={status}
            onChange={(value) => navigation.setParams({ status: value })}
          />
        </ScreenHeader>
      }
    >
      <ScreenList
        key={status}
        query={query}
        data={rows}
        renderItem={renderRow}
        contentContainerStyle={segmentedListStyle}
        errorTitle={t('caseload.loadError')}
        emptyState={
          <EmptyCaseload
            status={status}
            isSearching={search.trim() !== ''}
            onAddPress={openPatientForm}
          />
        }
      />
    </Screen>
  );
}

function EmptyCaseload({ status, isSearching, onAddPress }) {
  const { t } = useTranslation();

  if (isSearching) {
    return (
      <EmptyState
        icon="person-search"
        title={t('caseload.noMatch')}
        message={t(`caseload.${status}.noMatchMessage`)}
      />
    );
  }
  return (
    <EmptyState
      icon={STATUS_ICONS[status]}
      title={t(`caseload.${status}.emptyTitle`)}
      message={t(`caseload.${status}.emptyMessage`)}
    >
      {status !== 'archived' && (
        <Button icon="person-add" label={t('patient.form.newTitle')} onPress={onAddPress} />
      )}
    </EmptyState>
  );
}
