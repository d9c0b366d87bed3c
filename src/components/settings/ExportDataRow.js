import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../constants/theme';
import { useActiveProfile } from '../../context/ActiveProfileContext';
import { useExportData } from '../../hooks/account/usePrivacy';
import { getErrorMessage } from '../../utils/errorMessages';
import { ErrorBanner } from '../ErrorBanner';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function ExportDataRow() {
  const { t } = useTranslation();
  const { profile } = useActiveProfile();
  const { mutate: exportData, isPending, error } = useExportData();

  return (
    <>
      <ListRow
        aria-busy={isPending}
        disabled={isPending}
        icon="table-view"
        tone="success"
        title={t('settings.export.title')}
        subtitle={profile ? t('settings.export.withEntries') : t('settings.export.accountOnly')}
        trailing={
          isPending ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="file-download" color={colors.outline} />
          )
        }
        onPress={() => exportData()}
      />
      <ErrorBanner
        message={error && t('settings.export.error', { reason: getErrorMessage(error) })}
      />
    </>
  );
}
