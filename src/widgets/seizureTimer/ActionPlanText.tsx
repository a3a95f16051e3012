import { useTranslation } from 'react-i18next';

import { useProfile } from '../../shared/database/databaseHooks';
import { AppText } from '../../shared/ui/AppText';
import { Divider } from '../../shared/ui/Card';
import { QueryView } from '../../shared/ui/QueryView';

/** The person's own plan, then the first aid that does not fit on the timer. */
export const ActionPlanText = () => {
  const { t } = useTranslation('timer');
  const profile = useProfile();
  return (
    <>
      <QueryView query={profile}>
        {({ actionPlan }) =>
          actionPlan ? (
            <AppText variant="row">{actionPlan}</AppText>
          ) : (
            <AppText color="textSecondary">{t('plan.none')}</AppText>
          )
        }
      </QueryView>
      <Divider />
      <AppText variant="strong" role="heading">
        {t('firstAid.moreTitle')}
      </AppText>
      <AppText>{t('firstAid.more')}</AppText>
    </>
  );
};
