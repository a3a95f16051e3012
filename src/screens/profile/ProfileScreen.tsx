import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../domain/records';
import { useProfile } from '../../shared/database/databaseHooks';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { QueryView } from '../../shared/ui/QueryView';
import { Screen } from '../../shared/ui/Screen';
import { Section } from '../../shared/ui/Section';
import { useSignOut } from '../../widgets/auth/useSignOut';
import { DeviceSettings } from '../../widgets/devices/DeviceSettings';
import { PhoneSettings } from '../../widgets/profile/PhoneSettings';
import { ProfileCard } from '../../widgets/profile/ProfileCard';
import { SyncStatusRow } from '../../widgets/sync/SyncStatusRow';

const ProfileSections = ({ profile }: { profile: Profile }) => {
  const { t } = useTranslation(['profile', 'auth']);
  const { navigate } = useNavigation();
  const confirmSignOut = useSignOut();
  const { email } = profile;

  return (
    <>
      <ProfileCard profile={profile} onPress={() => navigate('PersonalDetails')} />
      <ListCard>
        <ListRow
          icon="clipboard-list"
          title={t('rows.actionPlan')}
          subtitle={t('rows.actionPlanHint')}
          onPress={() => navigate('ActionPlan')}
        />
        <ListRow
          icon="bell"
          title={t('rows.reminders')}
          subtitle={t('rows.remindersHint')}
          onPress={() => navigate('ReminderSettings')}
        />
      </ListCard>
      <DeviceSettings />
      <Section title={t('sections.data')}>
        <ListCard>
          <SyncStatusRow />
          <ListRow icon="download" title={t('export.title')} onPress={() => navigate('Export')} />
          <ListRow icon="upload" title={t('rows.import')} onPress={() => navigate('Import')} />
        </ListCard>
      </Section>
      <PhoneSettings />
      <Section title={t('sections.account')}>
        <ListCard>
          <ListRow
            icon="mail"
            title={t('email.title')}
            subtitle={email}
            onPress={() => navigate('ChangeEmail', { email })}
          />
          <ListRow
            icon="key-round"
            title={t('password.title')}
            onPress={() => navigate('ChangePassword', { email })}
          />
          <ListRow
            icon="users"
            title={t('devices.title')}
            onPress={() => navigate('SignedInDevices')}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon="message-square"
          title={t('feedback.title')}
          onPress={() => navigate('Feedback')}
        />
        <ListRow icon="info" title={t('about.title')} onPress={() => navigate('About')} />
      </ListCard>
      <ListCard>
        <ListRow
          icon="log-out"
          title={t('auth:signOut.action')}
          endIcon={null}
          onPress={confirmSignOut}
        />
        <ListRow
          isDestructive
          icon="trash"
          title={t('deletion.title')}
          onPress={() => navigate('DeleteAccount', { email })}
        />
      </ListCard>
    </>
  );
};

export const ProfileScreen = () => {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  return (
    <Screen kind="tab" title={t('tabs.Profile')}>
      <QueryView query={profileQuery}>{profile => <ProfileSections profile={profile} />}</QueryView>
    </Screen>
  );
};
