import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { WrapRow } from './WrapRow';

export type ScreenHeaderProps = {
  title: string;
  /** A tab has a large title, a pushed screen a back arrow, and a modal a close button. */
  kind?: 'tab' | 'pushed' | 'modal';
  action?: ReactNode;
};

export const ScreenHeader = ({ title, kind = 'pushed', action }: ScreenHeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (kind === 'tab') {
    return (
      <WrapRow style={styles.tabHeader}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {action}
      </WrapRow>
    );
  }
  return (
    <View style={styles.header}>
      <IconButton
        icon={kind === 'modal' ? 'x' : 'chevron-left'}
        accessibilityLabel={t(kind === 'modal' ? 'actions.close' : 'actions.back')}
        onPress={navigation.goBack}
      />
      <AppText variant="header" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  tabHeader: {
    justifyContent: 'space-between',
    minHeight: 68,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  title: { flex: 1 },
});
