import { useTranslation } from 'react-i18next';

import { Notice } from '../../shared/ui/Notice';

type HealthProblemNoticeProps = {
  problem: 'denied' | 'unsupported' | 'sleepOnly' | 'failed';
  isAlert?: boolean;
  onDismiss?: () => void;
};

export const HealthProblemNotice = ({ problem, ...notice }: HealthProblemNoticeProps) => {
  const { t } = useTranslation('health');
  return (
    <Notice
      tone={problem === 'denied' || problem === 'failed' ? 'warning' : 'accent'}
      icon="info"
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      {...notice}
    />
  );
};
