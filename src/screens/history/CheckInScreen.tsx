import { useTranslation } from 'react-i18next';

import { useCheckInToEdit } from '../../features/checkIns/checkInQueries';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { ErrorState, LoadingState } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { CheckInForm } from '../../widgets/checkIns/CheckInForm';

export const CheckInScreen = ({ navigation, route }: AppScreenProps<'CheckIn'>) => {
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
