import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getElapsedSec,
  isElapsedTimeReliable,
  type SeizureTimer,
} from '../../features/seizureTimer/seizureTimer';
import { stopTimer } from '../../features/seizureTimer/timerActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useServices } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { useToast } from '../../shared/ui/ToastProvider';
import { DurationSheet } from './DurationSheet';

type StopButtonProps = { timer: SeizureTimer; thresholdSec: number };

/** Saves the seizure, then opens its details. */
export const StopButton = ({ timer, thresholdSec }: StopButtonProps) => {
  const { t } = useTranslation('timer');
  const { clock } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const stopping = useDatabaseAction(stopTimer);
  // The reading that the user is asked to confirm or correct.
  const [unconfirmedSec, setUnconfirmedSec] = useState<number | null>(null);

  const saveSeizure = (durationSec: number | null): void =>
    stopping.mutate(
      { timer, durationSec },
      {
        onSuccess: () => {
          navigation.dispatch(StackActions.replace('LogEvent', { eventId: timer.eventId }));
          showToast({ message: t('saved') });
        },
      },
    );

  const stopTiming = (): void => {
    const elapsedSec = getElapsedSec(timer.startTime, clock.getTime());
    if (stopping.isError) {
      // A retry keeps the duration of the first attempt, not the time spent freeing storage.
      saveSeizure(stopping.variables.durationSec);
    } else if (isElapsedTimeReliable(elapsedSec, thresholdSec)) {
      saveSeizure(elapsedSec);
    } else {
      setUnconfirmedSec(elapsedSec);
    }
  };

  return (
    <>
      <Button
        variant="onGradient"
        size="large"
        icon="square"
        label={t('stop')}
        isBusy={stopping.isPending || stopping.isSuccess}
        onPress={stopTiming}
      />
      {unconfirmedSec !== null && !stopping.isSuccess && (
        <DurationSheet
          timer={timer}
          elapsedSec={unconfirmedSec}
          onSubmit={saveSeizure}
          onClose={() => setUnconfirmedSec(null)}
        />
      )}
    </>
  );
};
