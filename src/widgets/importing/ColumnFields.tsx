import { useTranslation } from 'react-i18next';

import { COLUMN_ROLES, type Columns } from '../../features/importing/csv/columnRoles';
import { type CsvTable, getCell } from '../../features/importing/csv/csvTable';
import { Card } from '../../shared/ui/Card';
import { SelectField } from '../../shared/ui/fields/SelectField';
import { Section } from '../../shared/ui/Section';

const NO_COLUMN = 'none';
const EXAMPLE_LENGTH = 60;

type ColumnFieldsProps = {
  table: CsvTable;
  columns: Columns;
  onChange: (columns: Columns) => void;
};

export const ColumnFields = ({ table, columns, onChange }: ColumnFieldsProps) => {
  const { t } = useTranslation('importing');
  const options = [
    { value: NO_COLUMN, label: t('columns.none') },
    ...table.headers.map((header, index) => ({
      value: String(index),
      label: header || t('columns.unnamed', { position: index + 1 }),
    })),
  ];
  const getExample = (columnIndex: number | undefined): string | undefined => {
    const row = table.rows.find(candidate => getCell(candidate, columnIndex) !== '');
    return (
      row && t('columns.example', { text: getCell(row, columnIndex).slice(0, EXAMPLE_LENGTH) })
    );
  };

  return (
    <Section title={t('columns.title')}>
      <Card>
        {COLUMN_ROLES.map(role => (
          <SelectField
            key={role}
            label={t(`columns.roles.${role}`)}
            options={options}
            value={String(columns[role] ?? NO_COLUMN)}
            hint={getExample(columns[role])}
            error={
              role === 'date' && columns.date === undefined ? t('columns.dateRequired') : undefined
            }
            onChange={value =>
              onChange({ ...columns, [role]: value === NO_COLUMN ? undefined : Number(value) })
            }
          />
        ))}
      </Card>
    </Section>
  );
};
