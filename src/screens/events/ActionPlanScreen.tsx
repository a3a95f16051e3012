import { useTranslation } from 'react-i18next';

import { readActionPlan } from '../../features/seizureTimer/actionPlan';
import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import { ErrorState, LoadingState } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { ActionPlanForm } from '../../widgets/seizureTimer/ActionPlanForm';

export const ActionPlanScreen = () => {
  const { t } = useTranslation('timer');
  const query = useDatabaseQuery({ key: ['actionPlan'], tables: [], read: readActionPlan });

  return query.data ? (
    <ActionPlanForm defaultValues={query.data} />
  ) : (
    <Screen title={t('plan.title')}>
      {query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />}
    </Screen>
  );
};
