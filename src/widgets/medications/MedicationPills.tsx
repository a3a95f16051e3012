import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DoseStep } from '../../domain/planEdits/doseSteps';
import type { Medication } from '../../domain/records';
import { getAverageDailyAmount, getFrequencyKey, type Regimen } from '../../domain/regimens';
import { isExpiryNear, isSupplyLow, type Supply } from '../../domain/supply';
import {
  formatExpiry,
  formatInlineDate,
  formatSupply,
} from '../../features/medications/formatSchedule';
import { hasEnded, type ScheduleSummary } from '../../features/medications/medicationSummary';
import { formatDosage } from '../../shared/localization/formatPlan';
import { formatAmount } from '../../shared/localization/formatValues';
import { useToday } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { StatusPill } from '../../shared/ui/StatusPill';
import { WrapRow } from '../../shared/ui/WrapRow';

type StepPillProps = { medication: Medication; regimen: Regimen; step: DoseStep };

const StepPill = ({ medication, regimen, step }: StepPillProps) => {
  const { t } = useTranslation('medications');
  const today = useToday();
  const [firstSlot] = step.regimen;
  const isOneAmountOnSameDays =
    step.regimen.length === regimen.length &&
    step.regimen.every(
      (slot, index) =>
        slot.doseAmount === firstSlot.doseAmount &&
        getFrequencyKey(slot) === getFrequencyKey(regimen[index]),
    );
  const isLower = getAverageDailyAmount(step.regimen) < getAverageDailyAmount(regimen);
  return (
    <StatusPill
      tone="accent"
      icon={isLower ? 'trending-down' : 'trending-up'}
      label={t('pills.step', {
        dosage: isOneAmountOnSameDays
          ? formatAmount(firstSlot.doseAmount, medication)
          : formatDosage(step.regimen, medication) || t('steps.noDoses'),
        date: formatInlineDate(step.date, today),
      })}
    />
  );
};

type MedicationPillsProps = {
  medication: Medication;
  schedule: ScheduleSummary | null;
  supply: Supply | undefined;
};

export const MedicationPills = ({ medication, schedule, supply }: MedicationPillsProps) => {
  const { t } = useTranslation('medications');
  const today = useToday();
  const { endDate, expiryDate } = medication;

  const pills = [
    schedule?.startDate && (
      <StatusPill
        key="start"
        tone="accent"
        icon="calendar-days"
        label={t('pills.starts', { date: formatInlineDate(schedule.startDate, today) })}
      />
    ),
    schedule?.nextStep && (
      <StepPill
        key="step"
        medication={medication}
        regimen={schedule.regimen}
        step={schedule.nextStep}
      />
    ),
    endDate && (
      <StatusPill
        key="end"
        tone="neutral"
        icon="calendar-days"
        label={t(hasEnded(medication, today) ? 'pills.ended' : 'pills.ends', {
          date: formatInlineDate(endDate, today),
        })}
      />
    ),
    supply && (
      <StatusPill
        key="supply"
        tone={isSupplyLow(supply) ? 'warning' : 'neutral'}
        icon="package"
        label={formatSupply(supply)}
      />
    ),
    expiryDate && isExpiryNear(medication, today) && (
      <StatusPill
        key="expiry"
        tone={expiryDate < today ? 'error' : 'warning'}
        icon="triangle-alert"
        label={formatExpiry(expiryDate, today)}
      />
    ),
  ].filter(Boolean);

  return pills.length === 0 ? null : <WrapRow style={styles.pills}>{pills}</WrapRow>;
};

const styles = StyleSheet.create({
  pills: { gap: SPACING.xs, marginTop: SPACING.xs },
});
