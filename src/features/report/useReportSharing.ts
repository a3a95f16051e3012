import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { logError } from '../../shared/lib/logError';
import { useServices } from '../../shared/services/servicesContext';
import type { ReportFile } from './createReportFile';

/**
 * Deletes the file on unmount rather than after sharing, because Android resolves the share
 * before the receiving app has read the file, and the user may share it again.
 */
export const useReportSharing = ({
  uri,
  fileName,
}: ReportFile): UseMutationResult<void, Error, void> => {
  const { fileStore, shareSheet } = useServices();
  useEffect(
    () => () => {
      fileStore.deleteFile(uri).catch(error => logError('report deletion', error));
    },
    [fileStore, uri],
  );
  return useMutation({
    mutationFn: () => shareSheet.shareFile({ uri, fileName, mimeType: 'application/pdf' }),
    onError: error => logError('report sharing', error),
  });
};
