import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseLog } from '../../domain/records';
import { type DoseFeeling, saveDoseFeeling } from '../../features/doses/doseLogActions';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { FieldError } from '../../shared/ui/fields/Field';
import { Sheet } from '../../shared/ui/Sheet';
import { FeelingFields } from './FeelingFields';

type DoseFeelingSheetProps = { log: DoseLog; medicationName: string; onClose: () => void };

/** Each choice is saved at once, so closing the sheet in any way loses nothing. */
export const DoseFeelingSheet = ({ log, medicationName, onClose }: DoseFeelingSheetProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const saveAction = useDatabaseAction(saveDoseFeeling);
  const [value, setValue] = useState<DoseFeeling>({
    feeling: log.feeling,
    sideEffects: log.sideEffects,
  });

  const changeValue = (newValue: DoseFeeling): void => {
    setValue(newValue);
    saveAction.mutate({ ...newValue, logId: log.id });
  };

  return (
    <Sheet isOpen title={t('feeling.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('feeling.intro', { name: medicationName })}</AppText>
      <FeelingFields value={value} onChange={changeValue} />
      {saveAction.isError ? (
        <>
          <FieldError message={t('common:errors.saveFailed')} />
          <Button label={t('common:actions.retry')} onPress={() => changeValue(value)} />
        </>
      ) : (
        <Button label={t('common:actions.done')} onPress={onClose} />
      )}
    </Sheet>
  );
};
