import i18next from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CsvSettings } from '../../features/importing/csv/csvSettings';
import type { CsvTable } from '../../features/importing/csv/csvTable';
import {
  getEventClass,
  listRowValues,
  ROW_MEANINGS,
  type RowMeaning,
} from '../../features/importing/csv/rowMeanings';
import { getSeizureTypeLabel } from '../../shared/localization/formatValues';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { Notice } from '../../shared/ui/Notice';
import { Section } from '../../shared/ui/Section';
import { WrapRow } from '../../shared/ui/WrapRow';

const UNDECIDED = 'undecided';
const MAX_VALUE_COUNT = 100;

const getMeaningLabel = (meaning: RowMeaning): string => {
  if (meaning === 'skip') {
    return i18next.t('importing:values.skip');
  }
  const { kind, seizureType } = getEventClass(meaning);
  if (kind !== 'seizure') {
    return i18next.t(`eventKinds.${kind}`);
  }
  return seizureType
    ? i18next.t('importing:values.typedSeizure', { type: getSeizureTypeLabel(seizureType) })
    : i18next.t('importing:values.untypedSeizure');
};

type MeaningFieldsProps = {
  table: CsvTable;
  settings: CsvSettings;
  onChange: (settings: CsvSettings) => void;
};

export const MeaningFields = ({ table, settings, onChange }: MeaningFieldsProps) => {
  const { t } = useTranslation('importing');
  const { columns, meanings } = settings;
  const values = useMemo(() => listRowValues(table, columns), [table, columns]);
  const undecidedKeys = values.map(value => value.key).filter(key => !meanings.get(key));
  const options = [
    { value: UNDECIDED, label: t('values.choose') } as const,
    ...ROW_MEANINGS.map(value => ({ value, label: getMeaningLabel(value) })),
  ];

  const setMeaning = (keys: string[], meaning: RowMeaning | null): void =>
    onChange({
      ...settings,
      meanings: new Map([...meanings, ...keys.map(key => [key, meaning] as const)]),
    });

  if (values.length > MAX_VALUE_COUNT) {
    const message = t('values.tooMany', { valueCount: values.length, limit: MAX_VALUE_COUNT });
    return <Notice tone="warning" icon="circle-alert" message={message} />;
  }
  return (
    <Section title={t('values.title')}>
      <Card>
        {values.map(({ key, label, rowCount }) => (
          <SelectField
            key={key}
            label={t('values.label', { value: label || t('values.blank'), count: rowCount })}
            options={options}
            value={meanings.get(key) ?? UNDECIDED}
            hint={meanings.get(key) ? undefined : t('values.required')}
            onChange={meaning => setMeaning([key], meaning === UNDECIDED ? null : meaning)}
          />
        ))}
      </Card>
      {undecidedKeys.length > 1 && (
        <Notice
          tone="accent"
          icon="info"
          title={t('values.undecided', { count: undecidedKeys.length })}
        >
          <WrapRow>
            <Button
              size="small"
              variant="onGradient"
              label={t('values.restAsSeizures')}
              onPress={() => setMeaning(undecidedKeys, 'seizure')}
            />
            <Button
              size="small"
              variant="onGradient"
              label={t('values.skipRest')}
              onPress={() => setMeaning(undecidedKeys, 'skip')}
            />
          </WrapRow>
        </Notice>
      )}
    </Section>
  );
};
