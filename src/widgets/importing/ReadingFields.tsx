import moment from 'moment-timezone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CsvSettings } from '../../features/importing/csv/csvSettings';
import type { CsvTable } from '../../features/importing/csv/csvTable';
import {
  findDateQuestion,
  findDurationQuestion,
  type ReadingQuestion,
} from '../../features/importing/csv/readingQuestions';
import { formatDate } from '../../shared/localization/formatDates';
import { formatDuration } from '../../shared/localization/formatValues';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { Field } from '../../shared/ui/fields/Field';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { Section } from '../../shared/ui/Section';
import { WrapRow } from '../../shared/ui/WrapRow';

const TIMEZONE_OPTIONS = moment.tz
  .names()
  .map(name => ({ value: name, label: name.replaceAll('_', ' ') }));

type QuestionFieldProps<Setting, Meaning> = {
  label: string;
  question: ReadingQuestion<Setting, Meaning>;
  formatMeaning: (meaning: Meaning) => string;
  value: Setting | null;
  onChange: (setting: Setting) => void;
};

const QuestionField = <Setting extends string, Meaning>({
  label,
  question,
  formatMeaning,
  value,
  onChange,
}: QuestionFieldProps<Setting, Meaning>) => {
  const { t } = useTranslation('importing');
  return (
    <Field label={label} hint={value === null ? t('reading.required') : undefined}>
      <WrapRow role="radiogroup" aria-label={label}>
        {question.readings.map(({ setting, meaning }) => (
          <Chip
            key={setting}
            role="radio"
            label={formatMeaning(meaning)}
            isSelected={setting === value}
            onPress={() => onChange(setting)}
          />
        ))}
      </WrapRow>
    </Field>
  );
};

type ReadingFieldsProps = {
  table: CsvTable;
  settings: CsvSettings;
  onChange: (settings: CsvSettings) => void;
};

export const ReadingFields = ({ table, settings, onChange }: ReadingFieldsProps) => {
  const { t } = useTranslation('importing');
  const { columns } = settings;
  const dateQuestion = useMemo(() => findDateQuestion(table, columns), [table, columns]);
  const durationQuestion = useMemo(() => findDurationQuestion(table, columns), [table, columns]);

  return (
    <Section title={t('reading.title')}>
      <Card>
        {dateQuestion && (
          <QuestionField
            label={t('reading.dateQuestion', { text: dateQuestion.cell })}
            question={dateQuestion}
            formatMeaning={date => formatDate(date, 'long')}
            value={settings.dateOrder}
            onChange={dateOrder => onChange({ ...settings, dateOrder })}
          />
        )}
        {durationQuestion && (
          <QuestionField
            label={t('reading.durationQuestion', { text: durationQuestion.cell })}
            question={durationQuestion}
            formatMeaning={formatDuration}
            value={settings.durationUnit}
            onChange={durationUnit => onChange({ ...settings, durationUnit })}
          />
        )}
        <SelectField
          label={t('reading.timezone')}
          options={TIMEZONE_OPTIONS}
          value={settings.timezone}
          onChange={timezone => onChange({ ...settings, timezone })}
        />
      </Card>
    </Section>
  );
};
