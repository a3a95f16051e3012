import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countTodayDoses, getTodayRange, listTodayDoses } from '../../domain/todayDoses';
import { useDoseRecords } from '../../features/doses/doseQueries';
import { useTouchGuard } from '../../features/doses/useTouchGuard';
import { useNow } from '../../shared/services/useNow';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { QueryView } from '../../shared/ui/QueryView';
import { Section } from '../../shared/ui/Section';
import { DoseList } from '../doses/DoseList';
import { RestoringDoses } from '../doses/DosePlaceholders';
import { DataAgeNotice } from '../sync/DataAgeNotice';

const NoMedications = ({ isFirst }: { isFirst: boolean }) => {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState icon="pill" message={t('today.emptyMessage')}>
        <Button
          icon="plus"
          label={t(isFirst ? 'today.addFirstMedication' : 'today.addMedication')}
          onPress={() => navigation.navigate('MedicationEdit')}
        />
      </EmptyState>
    </Card>
  );
};

/** A notice that comes or goes above the doses moves their buttons. */
const LayoutTouchGuard = ({ children }: { children: ReactNode }) => {
  const [layoutKey, setLayoutKey] = useState('');
  return (
    <View
      style={useTouchGuard(layoutKey)}
      onLayout={({ nativeEvent: { layout } }) => setLayoutKey(`${layout.y}:${layout.height}`)}
    >
      {children}
    </View>
  );
};

export const TodayDoses = () => {
  const { t } = useTranslation('doses');
  const clock = useNow();
  const query = useDoseRecords(getTodayRange(clock.today));
  const doses =
    query.isSuccess && !query.data.isRestoring
      ? listTodayDoses(query.data, clock.now, clock.timezone)
      : [];
  const progress = countTodayDoses(doses, clock);

  return (
    <LayoutTouchGuard>
      <Section
        title={t('today.title')}
        detail={progress.total > 0 ? t('today.progress', progress) : undefined}
      >
        <QueryView query={query}>
          {({ plan, isRestoring }) => {
            const medications = plan.medications.filter(medication => !medication.archived);
            if (isRestoring) {
              return <RestoringDoses />;
            }
            if (medications.length === 0 && doses.length === 0) {
              return <NoMedications isFirst={plan.medications.length === 0} />;
            }
            return (
              <>
                <DataAgeNotice />
                <DoseList doses={doses} medications={medications} clock={clock} />
              </>
            );
          }}
        </QueryView>
      </Section>
    </LayoutTouchGuard>
  );
};
