import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useDatabase } from '../../shared/database/databaseHooks';
import { logError } from '../../shared/lib/logError';
import { useServices } from '../../shared/services/servicesContext';
import { createReportFile, type ReportFile } from './createReportFile';
import type { ReportOptions } from './reportOptions';

type ReportBuild = {
  startBuild: (options: ReportOptions) => void;
  /** From 0 to 1. Null unless a build is running. */
  progress: number | null;
  hasFailed: boolean;
};

/** A timer, unlike a resolved promise, lets the pending render and touch events run. */
const yieldToEventLoop = (): Promise<void> => new Promise(resolve => setTimeout(resolve, 0));

/** Unmounting cancels the build and leaves no file. */
export const useReportBuild = (onBuilt: (file: ReportFile) => void): ReportBuild => {
  const database = useDatabase();
  const services = useServices();
  const [fraction, setFraction] = useState(0);
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const updateProgress = async (newFraction: number): Promise<void> => {
    setFraction(newFraction);
    await yieldToEventLoop();
    if (!isMounted.current) {
      throw new Error('the report screen was unmounted during the build');
    }
  };

  const { mutate, isPending, isError } = useMutation({
    mutationFn: (options: ReportOptions) =>
      createReportFile(database, services, options, updateProgress),
    onSuccess: file =>
      isMounted.current ? onBuilt(file) : services.fileStore.deleteFile(file.uri),
    onError: error => logError('report build', error),
  });

  return { startBuild: mutate, progress: isPending ? fraction : null, hasFailed: isError };
};
