import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ImportError } from '../../features/importing/ImportError';
import { type ImportFile, pickImportFile } from '../../features/importing/parseImportFile';
import { useServices } from '../../shared/services/servicesContext';
import { AppText } from '../../shared/ui/AppText';
import { Badge } from '../../shared/ui/Badge';
import { Button } from '../../shared/ui/Button';
import { ListCard } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { Inset, Screen } from '../../shared/ui/Screen';

export const ChooseFileStep = ({ onChoose }: { onChoose: (file: ImportFile | null) => void }) => {
  const { t } = useTranslation('importing');
  const { fileStore } = useServices();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => pickImportFile(fileStore),
    onSuccess: file => onChoose(file),
  });

  return (
    <Screen
      title={t('title')}
      footer={
        <Button icon="upload" label={t('start.action')} isBusy={isPending} onPress={mutate} />
      }
    >
      {error ? (
        <Notice
          isAlert
          tone="error"
          icon="circle-alert"
          title={t('errors.title')}
          message={
            error instanceof ImportError
              ? t(`errors.${error.code}`, error.details)
              : t('errors.unreadable')
          }
        />
      ) : (
        <EmptyState icon="upload" title={t('start.title')} message={t('start.message')} />
      )}
      <ListCard>
        <ListRow
          leading={<Badge tone="success" icon="file-spreadsheet" />}
          title={t('start.csvTitle')}
          subtitle={t('start.csvMessage')}
        />
        <ListRow
          leading={<Badge tone="seizure" icon="archive-restore" />}
          title={t('start.exportTitle')}
          subtitle={t('start.exportMessage')}
        />
      </ListCard>
      <Inset>
        <AppText variant="caption" isCentered>
          {t('start.limits')}
        </AppText>
      </Inset>
    </Screen>
  );
};
