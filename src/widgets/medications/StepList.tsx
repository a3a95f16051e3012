import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../domain/dates';
import type { LocalDate, Medication, Plan } from '../../domain/records';
import { formatInlineDate, formatPeriod } from '../../features/medications/formatSchedule';
import {
  getStopDate,
  listUpcomingSteps,
  summarizeSchedule,
} from '../../features/medications/medicationSummary';
import { useNow } from '../../shared/services/useNow';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card, ListCard } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Inset, Screen } from '../../shared/ui/Screen';
import { Section } from '../../shared/ui/Section';
import { RegimenRow } from './RegimenRow';

type StepListProps = { plan: Plan; medication: Medication };

export const StepList = ({ plan, medication }: StepListProps) => {
  const { t } = useTranslation(['medications', 'common']);
  const navigation = useNavigation();
  const { now, today } = useNow();
  const { regimen, startDate } = summarizeSchedule(plan, medication, now, today);
  const stopDate = getStopDate(medication);
  const steps = [
    ...listUpcomingSteps(plan, medication, now),
    ...(stopDate === null ? [] : [{ date: stopDate, regimen: [] }]),
  ];
  const openStep = (stepDate?: LocalDate): void =>
    navigation.navigate('DoseStepEdit', { medicationId: medication.id, stepDate });

  if (regimen.length === 0) {
    return (
      <Screen title={t('steps.title')}>
        <EmptyState icon="bell-off" message={t('steps.stopped', { name: medication.name })}>
          <Button variant="tint" label={t('common:actions.back')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const openPeriod = steps[0]
    ? t('periods.until', { date: formatInlineDate(addDays(steps[0].date, -1), today) })
    : t('periods.now');

  return (
    <Screen
      title={t('steps.title')}
      footer={<Button icon="plus" label={t('steps.add')} onPress={openStep} />}
    >
      <Section title={medication.name}>
        <ListCard>
          <RegimenRow
            medication={medication}
            before={[]}
            after={regimen}
            tone="success"
            period={startDate ? formatPeriod(startDate, steps.at(0)?.date, today) : openPeriod}
          />
          {steps.map((step, index) => (
            <RegimenRow
              key={step.date}
              medication={medication}
              before={steps[index - 1]?.regimen ?? regimen}
              after={step.regimen}
              tone="accent"
              period={formatPeriod(step.date, steps.at(index + 1)?.date, today)}
              onPress={() => openStep(step.date)}
            />
          ))}
        </ListCard>
      </Section>
      {steps.length === 0 ? (
        <Card>
          <EmptyState icon="trending-up" title={t('steps.emptyTitle')} message={t('steps.empty')} />
        </Card>
      ) : (
        <Inset>
          <AppText variant="caption">{t('steps.note')}</AppText>
        </Inset>
      )}
    </Screen>
  );
};
