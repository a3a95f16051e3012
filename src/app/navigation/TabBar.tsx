import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { TabParamList } from '../../shared/navigation/routes';
import { SPACING } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import type { IconName } from '../../shared/ui/icons';
import { Touchable } from '../../shared/ui/Touchable';
import { OfflineBanner } from '../../widgets/sync/OfflineBanner';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'house',
  Medications: 'pill',
  Insights: 'chart-column',
  Learn: 'book-open',
  Profile: 'user',
};

/** VoiceOver has no `tab` role. It reads a button inside a `tabbar` as a tab. */
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: { accessibilityRole: 'tabbar' }, tab: 'button' } as const)
    : ({ bar: { role: 'tablist' }, tab: 'tab' } as const);

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={{ backgroundColor: colors.card, paddingBottom: insets.bottom }}>
      <OfflineBanner />
      <View
        {...ROLES.bar}
        collapsable={false}
        style={[styles.tabs, { borderTopColor: colors.field }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role={ROLES.tab}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              <AppText
                color={color}
                maxFontSizeMultiplier={1}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  selectedLabel: { fontWeight: '700' },
});
