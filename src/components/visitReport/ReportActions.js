import { useTranslation } from 'react-i18next';

import { useCopyText, useSharePdf } from '../../hooks/patient/useSharing';
import { getDeviceDate } from '../../utils/deviceTime';
import { buildReportDocument } from '../../utils/visitReport/document';
import { buildReportFileName } from '../../utils/visitReport/labels';
import { buildReportParagraph } from '../../utils/visitReport/paragraph';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

export function ReportActions({ reportQuery, clinicName, hasNotes }) {
  const { t } = useTranslation();
  const copyMutation = useCopyText(t('report.copied'));
  const shareMutation = useSharePdf();
  const { data: report, isFetching, isFetchedAfterMount } = reportQuery;
  // A cached report can be weeks old, so it is not exported while its replacement loads.
  const isDisabled = !report || (isFetching && !isFetchedAfterMount);

  function sharePdf() {
    shareMutation.mutate({
      html: buildReportDocument({ report, clinicName, creationDate: getDeviceDate(), hasNotes }),
      fileName: buildReportFileName(report),
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="surface"
        icon="content-copy"
        label={t('report.copy')}
        isDisabled={isDisabled}
        onPress={() => copyMutation.mutate(buildReportParagraph(report))}
      />
      <Button
        icon="ios-share"
        label={t('report.sharePdf')}
        isDisabled={isDisabled}
        isLoading={shareMutation.isPending}
        onPress={sharePdf}
      />
    </ButtonRow>
  );
}
