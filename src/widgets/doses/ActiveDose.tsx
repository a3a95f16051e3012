import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Dose, isDoseOpen } from '../../domain/doses';
import { formatDayTime } from '../../features/doses/doseText';
import type { ClockReading } from '../../shared/services/useNow';
import { DoseButtons } from './DoseButtons';
import { DoseFeelingSheet } from './DoseFeelingSheet';
import { DoseRow } from './DoseRow';

type ActiveDoseProps = { dose: Dose; clock: ClockReading; onOpenDetails: () => void };

/** A dose with its buttons. An answer never shrinks it, so no row below moves up into its area. */
export const ActiveDose = ({ dose, clock, onOpenDetails }: ActiveDoseProps) => {
  const { t } = useTranslation('doses');
  const [openHeight, setOpenHeight] = useState(0);
  const [isFeelingOpen, setIsFeelingOpen] = useState(false);
  const isOpen = isDoseOpen(dose);
  const doseName = t('today.doseName', {
    name: dose.medication.name,
    time: formatDayTime(dose.scheduledTime, clock),
  });

  return (
    <View
      role="group"
      aria-label={doseName}
      onLayout={event => isOpen && setOpenHeight(event.nativeEvent.layout.height)}
      style={!isOpen && { minHeight: openHeight }}
    >
      <DoseRow isActive dose={dose} clock={clock} onPress={onOpenDetails} />
      <DoseButtons
        dose={dose}
        doseName={doseName}
        clock={clock}
        onOpenDetails={onOpenDetails}
        onOpenFeeling={() => setIsFeelingOpen(true)}
      />
      {isFeelingOpen && dose.decidingLog?.status === 'taken' && (
        <DoseFeelingSheet
          log={dose.decidingLog}
          medicationName={dose.medication.name}
          onClose={() => setIsFeelingOpen(false)}
        />
      )}
    </View>
  );
};
