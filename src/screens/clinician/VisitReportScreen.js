import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { PatientLoader } from '../../components/patient/PatientLoader';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SummaryTiles } from '../../components/SummaryTiles';
import { ReportActions } from '../../components/visitReport/ReportActions';
import { ReportRangePicker } from '../../components/visitReport/ReportRangePicker';
import { ReportSummary } from '../../components/visitReport/ReportSummary';
import { colors } from '../../constants/theme';
import { useVisitReport } from '../../hooks/patient/useVisitReport';
import { buildReportTiles } from '../../utils/visitReport/labels';
import { buildRange } from '../../utils/visitReport/range';

const PRESET_DAY_COUNTS = [30, 90];

/** `preset` is 'default', one of PRESET_DAY_COUNTS, or null for dates from the picker. */
const DEFAULT_SELECTION = { preset: 'default', range: null };

export function VisitReportScreen({ route }) {
  const { t } = useTranslation();

  return (
    <PatientLoader profileId={route.params.profileId} title={t('report.title')}>
      {(profile) => <VisitReport profile={profile} />}
    </PatientLoader>
  );
}

function VisitReport({ profile }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const [hasNotes, setHasNotes] = useState(true);
  const defaultReport = useVisitReport(profile.id, null).data;
  const reportQuery = useVisitReport(profile.id, selection.range);
  const report = reportQuery.data;
  // The default range ends on the current day of the family's time zone.
  const currentDate = defaultReport?.endDate;

  function selectPreset(preset) {
    setSelection({ preset, range: preset === 'default' ? null : buildRange(currentDate, preset) });
  }

  const presetOptions = [
    {
      value: 'default',
      label: profile.activePlanVersion
        ? t('report.range.sincePublish')
        : t('report.range.sinceActivation'),
    },
    ...PRESET_DAY_COUNTS.map((count) => ({
      value: count,
      label: t('report.range.dayCount', { count }),
    })),
  ];

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('report.title')}
          subtitle={t('report.subtitle', { name: profile.displayName })}
        />
      }
      actions={
        <ReportActions
          reportQuery={reportQuery}
          clinicName={profile.clinic.name}
          hasNotes={hasNotes}
        />
      }
    >
      <ScreenScrollView onRefresh={reportQuery.refetch}>
        {defaultReport && (
          <>
            <SegmentedControl
              label={t('report.range.label')}
              options={presetOptions}
              value={selection.preset}
              onChange={selectPreset}
            />
            <ReportRangePicker
              range={selection.range ?? defaultReport}
              maxDate={currentDate}
              onChange={(range) => setSelection({ preset: null, range })}
            />
          </>
        )}
        {report ? (
          <>
            {reportQuery.isError && <Banner icon="cloud-off" message={t('report.staleNotice')} />}
            <SummaryTiles tiles={buildReportTiles(report)} />
            <NotesOption
              noteCount={report.notes.length}
              isSelected={hasNotes}
              onChange={setHasNotes}
            />
            <ReportSummary report={report} />
            <IconText icon="info-outline">{t('report.sourceNotice')}</IconText>
          </>
        ) : (
          <QueryFallback query={reportQuery} errorTitle={t('report.loadError')} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function NotesOption({ noteCount, isSelected, onChange }) {
  const { t } = useTranslation();

  if (noteCount === 0) {
    return null;
  }
  return (
    <Card>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        icon="sticky-note-2"
        tone="warning"
        title={t('report.notes.include', { count: noteCount })}
        subtitle={t('report.notes.includeHint')}
        trailing={
          <Icon
            name={isSelected ? 'check-box' : 'check-box-outline-blank'}
            color={colors.primary}
          />
        }
        onPress={() => onChange(!isSelected)}
      />
    </Card>
  );
}
