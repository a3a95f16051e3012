import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DoseFormValues } from '../../features/doses/doseForm';
import type { LogChange } from '../../features/doses/doseLogActions';
import { useLogChange } from '../../features/doses/useLogChange';
import { useDiscardGuard } from '../../shared/forms/useDiscardGuard';
import { Button } from '../../shared/ui/Button';
import { Inset, Screen } from '../../shared/ui/Screen';
import type { ScreenHeaderProps } from '../../shared/ui/ScreenHeader';

type DoseFormScreenProps = ScreenHeaderProps & {
  form: UseFormReturn<DoseFormValues>;
  /** Resolves to the change that undoes the save. */
  saveDose: (values: DoseFormValues) => Promise<LogChange>;
  /** The logs that Delete removes. The button is hidden without any. */
  logIds: string[];
  children: ReactNode;
};

/** The frame of both dose forms: Save and Delete, each with Undo, and the discard question. */
export const DoseFormScreen = ({
  form,
  saveDose,
  logIds,
  children,
  ...header
}: DoseFormScreenProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const { isDirty, isSubmitting } = form.formState;
  const closeScreen = useDiscardGuard(isDirty);
  const { offerUndo, deleteLogs } = useLogChange();

  const submitForm = form.handleSubmit(async values => {
    // The action has already shown its error.
    const undoChange = await saveDose(values).catch(() => null);
    if (undoChange) {
      offerUndo(t('form.saved'), undoChange);
      closeScreen();
    }
  });

  return (
    <Screen
      {...header}
      footer={
        <Button label={t('common:actions.save')} isBusy={isSubmitting} onPress={submitForm} />
      }
    >
      {children}
      {logIds.length > 0 && (
        <Inset>
          <Button
            variant="danger"
            icon="trash"
            label={t('form.delete')}
            onPress={() => deleteLogs(logIds, closeScreen)}
          />
        </Inset>
      )}
    </Screen>
  );
};
