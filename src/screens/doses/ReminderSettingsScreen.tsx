import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useReminderAccess } from '../../features/reminders/reminderAccess';
import { sendTestReminder } from '../../features/reminders/sendTestReminder';
import { useDatabase, useSetting, useWriteSetting } from '../../shared/database/databaseHooks';
import { REMINDER_SETTINGS, type ReminderSettings } from '../../shared/database/sharedSettings';
import { useServices } from '../../shared/services/servicesContext';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { ListCard } from '../../shared/ui/Card';
import type { IconName } from '../../shared/ui/icons';
import { Notice } from '../../shared/ui/Notice';
import { LoadingState, QueryView } from '../../shared/ui/QueryView';
import { Inset, Screen } from '../../shared/ui/Screen';
import { Section } from '../../shared/ui/Section';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { useToast } from '../../shared/ui/ToastProvider';
import { ReminderAccessNotice } from '../../widgets/doses/ReminderAccessNotice';

const OPTIONS: { name: keyof ReminderSettings; icon: IconName }[] = [
  { name: 'hasFollowUp', icon: 'repeat' },
  { name: 'hasSound', icon: 'volume-2' },
  { name: 'showsNames', icon: 'eye' },
];

export const ReminderSettingsScreen = () => {
  const { t } = useTranslation(['reminders', 'common']);
  const services = useServices();
  const database = useDatabase();
  const showToast = useToast();
  const accessQuery = useReminderAccess();
  const settings = useSetting(REMINDER_SETTINGS);
  const writeSettings = useWriteSetting(REMINDER_SETTINGS);
  const testReminder = useMutation({
    mutationFn: () => sendTestReminder(services, database),
    onSuccess: isSent =>
      showToast({
        message: t(isSent ? 'settings.testSent' : 'settings.testBlocked'),
        isError: !isSent,
      }),
    onError: () => showToast({ message: t('common:errors.unexpected'), isError: true }),
  });

  return (
    <Screen
      title={t('settings.title')}
      footer={
        <Button
          variant="tint"
          icon="bell"
          label={t('settings.test')}
          onPress={testReminder.mutate}
        />
      }
    >
      <QueryView query={accessQuery}>
        {access =>
          access === 'granted' ? (
            <Notice
              tone="success"
              icon="circle-check"
              title={t('settings.statusOn')}
              message={t('settings.statusOnHint')}
            />
          ) : (
            <ReminderAccessNotice access={access} onRequested={accessQuery.refetch} />
          )
        }
      </QueryView>
      <Section title={t('settings.options')}>
        {settings ? (
          <ListCard>
            {OPTIONS.map(({ name, icon }) => (
              <SwitchRow
                key={name}
                icon={icon}
                title={t(`settings.${name}.title`)}
                subtitle={t(`settings.${name}.hint`)}
                value={settings[name]}
                onChange={value => writeSettings.mutate({ ...settings, [name]: value })}
              />
            ))}
          </ListCard>
        ) : (
          <LoadingState />
        )}
      </Section>
      <Inset>
        <AppText variant="caption">{t('settings.footnote')}</AppText>
      </Inset>
    </Screen>
  );
};
