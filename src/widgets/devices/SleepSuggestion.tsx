import { useTranslation } from 'react-i18next';

import { writeAmount } from '../../domain/amounts';
import type { LocalDate } from '../../domain/records';
import { useSleepHours } from '../../features/health/healthHooks';
import { Button } from '../../shared/ui/Button';

type SleepSuggestionProps = { date: LocalDate; onAccept: (hours: number) => void };

export const SleepSuggestion = ({ date, onAccept }: SleepSuggestionProps) => {
  const { t } = useTranslation('health');
  const hours = useSleepHours(date);
  return hours === null ? null : (
    <Button
      variant="tint"
      size="small"
      icon="heart-pulse"
      label={t('useSleep', { count: hours, hours: writeAmount(hours) })}
      onPress={() => onAccept(hours)}
    />
  );
};
