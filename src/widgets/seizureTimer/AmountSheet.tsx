import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { readAmount } from '../../domain/amounts';
import type { Medication } from '../../domain/records';
import { createAmountSchema } from '../../shared/forms/fieldSchemas';
import { Button } from '../../shared/ui/Button';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { Sheet } from '../../shared/ui/Sheet';

const amountSchema = object({ amount: createAmountSchema() });

type AmountSheetProps = {
  medication: Medication;
  onSubmit: (amount: number) => void;
  onClose: () => void;
};

/** Asks for the amount of a medication that has no strength, since the app never suggests one. */
export const AmountSheet = ({ medication, onSubmit, onClose }: AmountSheetProps) => {
  const { t } = useTranslation(['events', 'common']);
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: yupResolver(amountSchema),
  });
  const submitAmount = handleSubmit(({ amount }) => onSubmit(Number(readAmount(amount))));

  return (
    <Sheet isOpen title={medication.name} onClose={onClose}>
      <FormTextField
        control={control}
        name="amount"
        label={t('emergency.amount')}
        suffix={medication.unit ?? t('emergency.defaultUnit')}
        inputMode="decimal"
      />
      <Button label={t('common:actions.save')} onPress={submitAmount} />
    </Sheet>
  );
};
