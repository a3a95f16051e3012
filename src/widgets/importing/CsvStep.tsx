import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../shared/ui/AppText';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { Inset, Screen } from '../../shared/ui/Screen';

const STEP_COUNT = 3;

type CsvStepProps = { step: number; fileName: string; footer: ReactNode; children: ReactNode };

export const CsvStep = ({ step, fileName, footer, children }: CsvStepProps) => {
  const { t } = useTranslation('importing');
  return (
    <Screen title={t('title')} footer={footer}>
      <Inset>
        <ProgressBar fraction={step / STEP_COUNT} />
        <AppText variant="caption">{t('step', { step, fileName })}</AppText>
      </Inset>
      {children}
    </Screen>
  );
};
