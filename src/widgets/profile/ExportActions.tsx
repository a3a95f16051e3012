import { useTranslation } from 'react-i18next';

import { EXPORT_STEPS } from '../../features/profile/downloadExport';
import { useExport } from '../../features/profile/useExport';
import { RejectedRecordsError } from '../../features/sync/syncEngine';
import { useSync } from '../../features/sync/useSync';
import { ApiError } from '../../shared/api/ApiError';
import { describeApiError } from '../../shared/api/describeApiError';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { ProgressBar } from '../../shared/ui/ProgressBar';

/** The export's progress or outcome, with the button for what to do next. */
export const ExportActions = () => {
  const { t } = useTranslation(['profile', 'common']);
  const { syncNow } = useSync();
  const { state, startExport, shareFile } = useExport();

  if (state.status === 'idle') {
    return (
      <Button icon="download" label={t('export.start')} onPress={() => startExport(syncNow)} />
    );
  }

  if (state.status === 'running') {
    const stepLabel = t(`export.steps.${state.step}`);
    return (
      <Notice isAlert tone="accent" icon="refresh-cw" title={stepLabel} message={t('export.wait')}>
        <ProgressBar
          accessibilityLabel={stepLabel}
          fraction={(EXPORT_STEPS.indexOf(state.step) + 1) / (EXPORT_STEPS.length + 1)}
        />
      </Notice>
    );
  }

  if (state.status === 'ready') {
    return (
      <>
        <Notice
          isAlert
          tone="success"
          icon="circle-check"
          title={t('export.readyTitle')}
          message={t('export.readyMessage')}
        />
        <Button icon="share" label={t('export.share')} onPress={() => shareFile(state.file)} />
      </>
    );
  }

  if (state.error instanceof RejectedRecordsError) {
    return (
      <>
        <Notice
          isAlert
          tone="warning"
          icon="triangle-alert"
          message={t('export.rejected', { count: state.error.failedCount })}
        />
        <Button label={t('export.startAnyway')} onPress={() => startExport(async () => {})} />
      </>
    );
  }

  return (
    <>
      <Notice
        isAlert
        tone="error"
        icon="circle-alert"
        title={t(`export.failures.${state.step}`)}
        message={
          state.error instanceof ApiError ? describeApiError(state.error) : t('export.retry')
        }
      />
      <Button label={t('common:actions.retry')} onPress={() => startExport(syncNow)} />
    </>
  );
};
