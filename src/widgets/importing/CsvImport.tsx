import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ConvertedRows, convertRows } from '../../features/importing/csv/convertRows';
import { guessColumns, guessSettings } from '../../features/importing/csv/csvSettings';
import type { CsvTable } from '../../features/importing/csv/csvTable';
import { useServices } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { ColumnFields } from './ColumnFields';
import { CsvPreviewStep } from './CsvPreviewStep';
import { CsvStep } from './CsvStep';
import { MeaningFields } from './MeaningFields';
import { ReadingFields } from './ReadingFields';

type Step = { name: 'columns' | 'values' } | { name: 'preview'; rows: ConvertedRows };

type CsvImportProps = {
  fileName: string;
  table: CsvTable;
  onImport: (eventIds: string[]) => void;
  onCancel: () => void;
};

export const CsvImport = ({ fileName, table, onImport, onCancel }: CsvImportProps) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [step, setStep] = useState<Step>({ name: 'columns' });
  const [settings, setSettings] = useState(() =>
    guessSettings(table, guessColumns(table), clock.getTimezone()),
  );
  const { dateOrder, durationUnit } = settings;

  // Back goes one step back, and keeps the answers.
  usePreventRemove(true, () =>
    step.name === 'columns'
      ? onCancel()
      : setStep({ name: step.name === 'preview' ? 'values' : 'columns' }),
  );

  if (step.name === 'preview') {
    return (
      <CsvPreviewStep
        fileName={fileName}
        rows={step.rows}
        onImport={onImport}
        onCancel={onCancel}
      />
    );
  }

  if (step.name === 'columns') {
    return (
      <CsvStep
        key={step.name}
        step={1}
        fileName={fileName}
        footer={
          <Button
            label={t('actions.continue')}
            isDisabled={settings.columns.date === undefined}
            onPress={() => setStep({ name: 'values' })}
          />
        }
      >
        <ColumnFields
          table={table}
          columns={settings.columns}
          onChange={columns => setSettings(guessSettings(table, columns, settings.timezone))}
        />
      </CsvStep>
    );
  }

  const isAnswered = dateOrder && durationUnit && [...settings.meanings.values()].every(Boolean);
  const showPreview = (): void => {
    if (isAnswered) {
      const rows = convertRows(table, { ...settings, dateOrder, durationUnit }, clock.getTime());
      setStep({ name: 'preview', rows });
    }
  };
  return (
    <CsvStep
      key={step.name}
      step={2}
      fileName={fileName}
      footer={
        <Button label={t('actions.continue')} isDisabled={!isAnswered} onPress={showPreview} />
      }
    >
      <ReadingFields table={table} settings={settings} onChange={setSettings} />
      <MeaningFields table={table} settings={settings} onChange={setSettings} />
    </CsvStep>
  );
};
