import { useTranslation } from 'react-i18next';

import type { Medication } from '../../domain/records';
import { getAverageDailyAmount, type Regimen } from '../../domain/regimens';
import { formatRegimen } from '../../shared/localization/formatPlan';
import type { Tone } from '../../shared/theme/colors';
import { Badge } from '../../shared/ui/Badge';
import type { IconName } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';

const getChangeIcon = (before: Regimen, after: Regimen): IconName => {
  if (after.length === 0) {
    return 'ban';
  }
  if (before.length === 0) {
    return 'pill';
  }
  const difference = getAverageDailyAmount(after) - getAverageDailyAmount(before);
  if (difference === 0) {
    return 'repeat';
  }
  return difference > 0 ? 'trending-up' : 'trending-down';
};

type RegimenRowProps = {
  medication: Medication;
  before: Regimen;
  after: Regimen;
  /** When the regimen applies. */
  period: string;
  tone: Tone;
  onPress?: () => void;
};

/** One entry of a medication's past or planned timeline. */
export const RegimenRow = ({
  medication,
  before,
  after,
  period,
  tone,
  onPress,
}: RegimenRowProps) => {
  const { t } = useTranslation('medications');
  return (
    <ListRow
      leading={<Badge tone={tone} icon={getChangeIcon(before, after)} />}
      title={formatRegimen(after, medication) || t('steps.noDoses')}
      subtitle={period}
      onPress={onPress}
    />
  );
};
