import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  type ReminderAccess,
  requestReminderAccess,
} from '../../features/reminders/reminderAccess';
import { useServices } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { useToast } from '../../shared/ui/ToastProvider';

type ReminderAccessNoticeProps = {
  access: Exclude<ReminderAccess, 'granted'>;
  onRequested: () => void;
};

export const ReminderAccessNotice = ({ access, onRequested }: ReminderAccessNoticeProps) => {
  const { t } = useTranslation(['reminders', 'common']);
  const { notifier } = useServices();
  const showToast = useToast();
  const request = useMutation({
    mutationFn: () => requestReminderAccess(notifier, access),
    onSuccess: () => onRequested(),
    onError: () => showToast({ message: t('common:errors.unexpected'), isError: true }),
  });

  return (
    <Notice
      tone="warning"
      icon={access === 'inexact' ? 'alarm-clock' : 'bell-off'}
      title={t(`access.${access}.title`)}
      message={t(`access.${access}.message`)}
    >
      <Button size="small" label={t(`access.${access}.action`)} onPress={request.mutate} />
    </Notice>
  );
};
