import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportSharing } from '../../features/report/useReportSharing';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { usePlatformComponents } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FieldError } from '../../shared/ui/fields/Field';
import { Screen } from '../../shared/ui/Screen';

export const ReportPreviewScreen = ({ route }: AppScreenProps<'ReportPreview'>) => {
  const { t } = useTranslation('report');
  const { PdfPreview } = usePlatformComponents();
  const { mutate: shareReport, isPending, isError } = useReportSharing(route.params);
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const showPreviewError = useCallback(() => setHasPreviewFailed(true), []);

  const footer = (
    <>
      <FieldError message={isError ? t('preview.shareFailed') : undefined} />
      <Button icon="share" label={t('preview.share')} isBusy={isPending} onPress={shareReport} />
    </>
  );
  return (
    <Screen title={t('preview.title')} footer={footer} isScrollable={hasPreviewFailed}>
      {hasPreviewFailed ? (
        <Card>
          <EmptyState
            icon="circle-alert"
            tone="warning"
            title={t('preview.failedTitle')}
            message={t('preview.failed')}
          />
        </Card>
      ) : (
        <PdfPreview uri={route.params.uri} onError={showPreviewError} />
      )}
    </Screen>
  );
};
