import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '../../domain/records';
import { AppText } from '../../shared/ui/AppText';
import { ListCard } from '../../shared/ui/Card';
import { Gradient } from '../../shared/ui/Gradient';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';

const getInitials = (name: string): string =>
  name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

const Avatar = ({ name }: { name: string }) => (
  <View aria-hidden style={styles.avatar}>
    <Gradient variant="page" />
    {name ? (
      <AppText variant="header" color="onGradient" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    ) : (
      <Icon name="user" size={26} color="onGradient" />
    )}
  </View>
);

type ProfileCardProps = { profile: Profile; onPress: () => void };

export const ProfileCard = ({ profile, onPress }: ProfileCardProps) => {
  const { t } = useTranslation('profile');
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={profile.displayName} />}
        title={profile.displayName || t('details.addName')}
        subtitle={profile.diagnosis ?? undefined}
        onPress={onPress}
      >
        <AppText variant="label" color="accent">
          {t('details.title')}
        </AppText>
      </ListRow>
    </ListCard>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: 60,
    height: 60,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
