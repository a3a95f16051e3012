import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../shared/database/databaseHooks';
import { logError } from '../../shared/lib/logError';
import { useServices } from '../../shared/services/servicesContext';
import type { SharedFile } from '../../shared/services/ShareSheet';
import { useToast } from '../../shared/ui/ToastProvider';
import { downloadExport, type ExportStep } from './downloadExport';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; step: ExportStep }
  | { status: 'failed'; step: ExportStep; error: Error }
  | { status: 'ready'; file: SharedFile };

type ExportControls = {
  state: ExportState;
  startExport(syncChanges: () => Promise<void>): void;
  shareFile(file: SharedFile): void;
};

/**
 * Unmounting aborts the export and deletes its file. The file outlives the share sheet because
 * on Android the receiving app reads it after the sheet has closed.
 */
export const useExport = (): ExportControls => {
  const { t } = useTranslation('profile');
  const services = useServices();
  const { userId } = useDatabase();
  const showToast = useToast();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortController = useRef<AbortController>(null);
  const fileUri = state.status === 'ready' ? state.file.uri : null;

  useEffect(() => () => abortController.current?.abort(), []);
  useEffect(
    () => () => {
      if (fileUri) {
        services.fileStore.deleteFile(fileUri).catch(error => logError('deleting export', error));
      }
    },
    [services, fileUri],
  );

  const { mutate: shareFile } = useMutation({
    mutationFn: (file: SharedFile) => services.shareSheet.shareFile(file),
    onError: () => showToast({ message: t('export.shareFailed'), isError: true }),
  });

  const startExport = async (syncChanges: () => Promise<void>): Promise<void> => {
    let step: ExportStep = 'syncing';
    abortController.current = new AbortController();
    try {
      const file = await downloadExport(services, {
        userId,
        syncChanges,
        signal: abortController.current.signal,
        onStep: newStep => {
          step = newStep;
          setState({ status: 'running', step });
        },
      });
      setState({ status: 'ready', file });
      shareFile(file);
    } catch (error) {
      setState({ status: 'failed', step, error: error as Error });
    }
  };

  return { state, startExport, shareFile };
};
