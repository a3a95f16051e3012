import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  formatExpiry,
  formatInlineDate,
  getUnitLabel,
} from '../../features/medications/formatSchedule';
import type { MedicationValues } from '../../features/medications/medicationForm';
import { joinDetails } from '../../shared/localization/formatValues';
import { useToday } from '../../shared/services/useNow';
import { WrapRow } from '../../shared/ui/WrapRow';
import { CollapsibleCard } from './CollapsibleCard';
import { FormDateField } from './FormDateField';
import { LinkFields } from './LinkFields';
import { SupplyFields } from './SupplyFields';

export const DatesCard = () => {
  const { t } = useTranslation('medications');
  const today = useToday();
  const { watch, formState } = useFormContext<MedicationValues>();
  const [startDate, endDate] = watch(['startDate', 'endDate']);
  return (
    <CollapsibleCard
      icon="calendar-days"
      title={t('form.datesSection')}
      summary={t(endDate === null ? 'form.openDates' : 'form.closedDates', {
        start: formatInlineDate(startDate, today),
        end: endDate && formatInlineDate(endDate, today),
      })}
      hasError={Boolean(formState.errors.startDate ?? formState.errors.endDate)}
    >
      <WrapRow>
        <FormDateField name="startDate" label={t('form.startDate')} />
        <FormDateField name="endDate" label={t('form.endDate')} placeholder={t('form.noEndDate')} />
      </WrapRow>
    </CollapsibleCard>
  );
};

export const SupplyCard = ({ isInitiallyExpanded }: { isInitiallyExpanded: boolean }) => {
  const { t } = useTranslation('medications');
  const today = useToday();
  const { watch, formState } = useFormContext<MedicationValues>();
  const [supply, unit, expiryDate] = watch(['supply', 'unit', 'expiryDate']);
  const summary = joinDetails([
    supply && t('pills.amountLeft', { amount: `${supply} ${getUnitLabel(unit)}` }),
    expiryDate && formatExpiry(expiryDate, today),
  ]);
  return (
    <CollapsibleCard
      icon="package"
      title={t('form.supplySection')}
      summary={summary || t('form.supplySummary')}
      isInitiallyExpanded={isInitiallyExpanded}
      hasError={Boolean(formState.errors.supply ?? formState.errors.expiryDate)}
    >
      <SupplyFields />
    </CollapsibleCard>
  );
};

export const LinkCard = () => {
  const { t } = useTranslation('medications');
  const { watch, formState } = useFormContext<MedicationValues>();
  return (
    <CollapsibleCard
      icon="link"
      title={t('form.linkSection')}
      summary={t('form.linkSummary')}
      isInitiallyExpanded={watch('articleUrl') !== ''}
      hasError={Boolean(formState.errors.articleUrl)}
    >
      <LinkFields />
    </CollapsibleCard>
  );
};
