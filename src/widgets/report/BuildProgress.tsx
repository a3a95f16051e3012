import { useTranslation } from 'react-i18next';

import { formatPercent } from '../../shared/localization/formatStatistics';
import { AppText } from '../../shared/ui/AppText';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

type BuildProgressProps = { fraction: number };

export const BuildProgress = ({ fraction }: BuildProgressProps) => {
  const { t } = useTranslation('report');
  const title = t('form.building');
  useAnnouncement(title);
  return (
    <EmptyState icon="file-text" title={title} message={t('form.buildingHint')}>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
      <AppText variant="label">{formatPercent(Math.round(fraction * 100))}</AppText>
    </EmptyState>
  );
};
