import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isBackdatedStart, listMedicationChanges } from '../../domain/doseChanges';
import type { Medication, Plan } from '../../domain/records';
import { formatPeriod } from '../../features/medications/formatSchedule';
import { formatDate } from '../../shared/localization/formatDates';
import { useToday } from '../../shared/services/useNow';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { ListCard } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Inset } from '../../shared/ui/Screen';
import { Section } from '../../shared/ui/Section';
import { RegimenRow } from './RegimenRow';

const PERIODS = [
  { name: 'planned', tone: 'accent' },
  { name: 'current', tone: 'success' },
  { name: 'earlier', tone: 'neutral' },
] as const;

export const ChangeList = ({ plan, medication }: { plan: Plan; medication: Medication }) => {
  const { t } = useTranslation(['medications', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const changes = listMedicationChanges(plan, medication);
  const pastChanges = changes.filter(change => change.date <= today);
  const changesByPeriod = {
    planned: changes.slice(pastChanges.length),
    current: pastChanges.slice(-1),
    earlier: pastChanges.slice(0, -1),
  };

  if (changes.length === 0) {
    return (
      <EmptyState icon="rotate-ccw-clock" message={t('history.empty', { name: medication.name })}>
        <Button variant="tint" label={t('common:actions.back')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <Inset>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5}>
          {medication.name}
        </AppText>
      </Inset>
      {PERIODS.filter(({ name }) => changesByPeriod[name].length > 0).map(({ name, tone }) => (
        <Section key={name} title={t(`history.${name}`)}>
          <ListCard>
            {[...changesByPeriod[name]].reverse().map(({ date, before, after }) => (
              <RegimenRow
                key={date}
                medication={medication}
                before={before}
                after={after}
                tone={tone}
                period={formatPeriod(date, changes.find(next => next.date > date)?.date, today)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      {isBackdatedStart(changes[0]) && (
        <Inset>
          <AppText variant="caption">
            {t('history.backdated', { date: formatDate(medication.startDate, 'medium') })}
          </AppText>
        </Inset>
      )}
    </>
  );
};
