import { useTranslation } from 'react-i18next';

import { useCheckInToEdit } from '../../features/checkIns/checkInQueries';
import { useSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState, LoadingState } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { CheckInForm } from '../../widgets/checkIns/CheckInForm';

const CheckInEditor = ({ navigation, route }: AppScreenProps<'CheckIn'>) => {
  const { t } = useTranslation('checkIns');
  const { date } = route.params;
  const query = useCheckInToEdit(date);

  return query.data ? (
    <CheckInForm
      key={date}
      {...query.data}
      date={date}
      onChangeDate={newDate => navigation.setParams({ date: newDate })}
    />
  ) : (
    <Screen kind="modal" title={t('title')}>
      {query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />}
    </Screen>
  );
};

/** Waits for a restore, because a new check-in would replace one that has not arrived yet. */
export const CheckInScreen = (props: AppScreenProps<'CheckIn'>) => {
  const { t } = useTranslation('checkIns');
  const isRestoring = useSetting(IS_RESTORING);
  return isRestoring ? (
    <Screen kind="modal" title={t('title')}>
      <EmptyState icon="download" title={t('restoring.title')} message={t('restoring.message')} />
    </Screen>
  ) : (
    <CheckInEditor {...props} />
  );
};
