import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReportValues } from '../../features/report/reportForm';
import {
  findMissingParent,
  REPORT_SECTIONS,
  type ReportSection,
} from '../../features/report/reportOptions';
import { ListCard } from '../../shared/ui/Card';
import type { IconName } from '../../shared/ui/icons';
import { Section } from '../../shared/ui/Section';
import { SwitchRow } from '../../shared/ui/SwitchRow';

const SECTION_ICONS: Record<ReportSection, IconName> = {
  seizures: 'activity',
  medications: 'pill',
  emergency: 'syringe',
  sideEffects: 'face-slightly-frowning',
  triggers: 'zap',
  timeline: 'calendar-days',
  notes: 'notebook-pen',
};

type SectionSwitchesProps = { control: Control<ReportValues> };

export const SectionSwitches = ({ control }: SectionSwitchesProps) => {
  const { t } = useTranslation('report');
  const { field } = useController({ control, name: 'sections' });

  return (
    <Section title={t('form.sections')}>
      <ListCard>
        {REPORT_SECTIONS.map(section => {
          const missingParent = findMissingParent(field.value, section);
          return (
            <SwitchRow
              key={section}
              icon={SECTION_ICONS[section]}
              title={t(`sections.${section}.title`)}
              subtitle={
                missingParent
                  ? t('form.requires', { section: t(`sections.${missingParent}.title`) })
                  : t(`sections.${section}.subtitle`)
              }
              value={field.value[section] && missingParent === null}
              isDisabled={missingParent !== null}
              onChange={isSelected => field.onChange({ ...field.value, [section]: isSelected })}
            />
          );
        })}
      </ListCard>
    </Section>
  );
};
