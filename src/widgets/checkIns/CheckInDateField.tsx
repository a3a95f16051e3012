import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/records';
import { findDateError } from '../../features/checkIns/checkInForm';
import { useToday } from '../../shared/services/useNow';
import { useConfirm } from '../../shared/ui/ConfirmProvider';
import { DateField } from '../../shared/ui/fields/DateTimeFields';

type CheckInDateFieldProps = {
  date: LocalDate;
  hasChanges: boolean;
  onChange: (date: LocalDate) => void;
};

/** Switches the form to another day's check-in, and asks first while `hasChanges` is true. */
export const CheckInDateField = ({ date, hasChanges, onChange }: CheckInDateFieldProps) => {
  const { t } = useTranslation('checkIns');
  const today = useToday();
  const confirm = useConfirm();
  const [error, setError] = useState<string | null>(null);

  const confirmSwitch = (): Promise<boolean> =>
    confirm({
      title: t('switchDay.title'),
      message: t('switchDay.message'),
      confirmLabel: t('switchDay.confirm'),
      isDestructive: true,
    });

  const changeDate = async (newDate: LocalDate): Promise<void> => {
    const dateError = findDateError(newDate, today);
    setError(dateError);
    if (!dateError && newDate !== date && (!hasChanges || (await confirmSwitch()))) {
      onChange(newDate);
    }
  };

  return (
    <DateField
      isLabelHidden
      label={t('form.date')}
      value={date}
      error={error ?? undefined}
      onChange={changeDate}
    />
  );
};
