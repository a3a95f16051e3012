import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { sortBy } from '../../domain/collections';
import {
  type DoseLog,
  type Medication,
  MEDICATION_CATEGORIES,
  type Plan,
} from '../../domain/records';
import { listSupplies, type Supply } from '../../domain/supply';
import { formatInlineDate } from '../../features/medications/formatSchedule';
import { summarizeSchedule } from '../../features/medications/medicationSummary';
import type { OverviewRecords } from '../../features/medications/planQueries';
import { formatRegimen } from '../../shared/localization/formatPlan';
import { formatAmount, joinDetails } from '../../shared/localization/formatValues';
import { useNow, useToday } from '../../shared/services/useNow';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card, ListCard } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';
import { MedicationPills } from './MedicationPills';
import { MedicationRow } from './MedicationRow';

type RowProps = { medication: Medication; supply: Supply | undefined; onPress: () => void };

const ScheduledRow = ({ medication, supply, onPress, plan }: RowProps & { plan: Plan }) => {
  const { t } = useTranslation('medications');
  const { now, today } = useNow();
  const schedule = summarizeSchedule(plan, medication, now, today);
  return (
    <MedicationRow
      medication={medication}
      subtitle={formatRegimen(schedule.regimen, medication) || t('list.noDoses')}
      onPress={onPress}
    >
      <MedicationPills medication={medication} schedule={schedule} supply={supply} />
    </MedicationRow>
  );
};

const UnscheduledRow = ({
  medication,
  supply,
  onPress,
  lastLog,
}: RowProps & { lastLog?: DoseLog | null }) => {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const today = useToday();
  const { id: medicationId, name, strength, category } = medication;
  return (
    <MedicationRow
      medication={medication}
      subtitle={joinDetails([
        strength !== null && formatAmount(strength, medication),
        lastLog &&
          t(category === 'emergency' ? 'list.lastGiven' : 'list.lastTaken', {
            date: formatInlineDate(lastLog.localDate, today),
          }),
      ])}
      onPress={onPress}
      button={
        <Button
          variant="tint"
          size="small"
          label={t('list.logDose')}
          accessibilityLabel={t('list.logDoseLabel', { name })}
          onPress={() => navigation.navigate('UnscheduledDose', { medicationId })}
        />
      }
    >
      <MedicationPills medication={medication} schedule={null} supply={supply} />
    </MedicationRow>
  );
};

export const MedicationList = ({ records }: { records: OverviewRecords }) => {
  const { t } = useTranslation(['medications', 'common']);
  const navigation = useNavigation();
  const { now, today } = useNow();
  const { plan, lastTakenLogs } = records;
  const supplies = listSupplies(records, now, today);
  const medications = sortBy(plan.medications, ({ name }) => name.toLowerCase()).filter(
    ({ archived }) => !archived,
  );
  const archivedCount = plan.medications.length - medications.length;

  const renderRow = (medication: Medication) => {
    const { id } = medication;
    const rowProps = {
      medication,
      supply: supplies.find(supply => supply.medication === medication),
      onPress: () => navigation.navigate('MedicationEdit', { medicationId: id }),
    };
    return medication.category === 'scheduled' ? (
      <ScheduledRow key={id} {...rowProps} plan={plan} />
    ) : (
      <UnscheduledRow key={id} {...rowProps} lastLog={lastTakenLogs.get(id)} />
    );
  };

  return (
    <>
      {medications.length === 0 && (
        <Card>
          <EmptyState
            icon="pill"
            title={t(archivedCount === 0 ? 'list.emptyTitle' : 'list.allArchivedTitle')}
            message={t('list.empty')}
          >
            <Button
              icon="plus"
              label={t(archivedCount === 0 ? 'list.addFirst' : 'list.add')}
              onPress={() => navigation.navigate('MedicationEdit')}
            />
          </EmptyState>
        </Card>
      )}
      {MEDICATION_CATEGORIES.map(category => {
        const group = medications.filter(medication => medication.category === category);
        return group.length === 0 ? null : (
          <Section key={category} title={t(`common:medicationCategories.${category}`)}>
            <ListCard>{group.map(renderRow)}</ListCard>
          </Section>
        );
      })}
      {archivedCount > 0 && (
        <ListCard>
          <ListRow
            icon="archive"
            title={t('archive.title')}
            trailing={<AppText variant="caption">{archivedCount}</AppText>}
            onPress={() => navigation.navigate('ArchivedMedications')}
          />
        </ListCard>
      )}
    </>
  );
};
