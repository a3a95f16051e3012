import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetting, useWriteSetting } from '../../shared/database/databaseHooks';
import { DEVICE_LABEL, THEME_PREFERENCE } from '../../shared/database/sharedSettings';
import type { ThemePreference } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/metrics';
import { ListCard } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { Sheet } from '../../shared/ui/Sheet';
import { DeviceLabelForm } from './DeviceLabelForm';

const THEME_PREFERENCES: readonly ThemePreference[] = ['system', 'light', 'dark'];

export const PhoneSettings = () => {
  const { t } = useTranslation('profile');
  const deviceLabel = useSetting(DEVICE_LABEL) ?? '';
  const themePreference = useSetting(THEME_PREFERENCE) ?? THEME_PREFERENCE.defaultValue;
  const themeSetting = useWriteSetting(THEME_PREFERENCE);
  const [isRenaming, setIsRenaming] = useState(false);
  const stopRenaming = (): void => setIsRenaming(false);

  return (
    <Section title={t('sections.phone')}>
      <ListCard>
        <ListRow
          icon="smartphone"
          title={t('deviceLabel.title')}
          subtitle={deviceLabel}
          onPress={() => setIsRenaming(true)}
        />
        <View style={styles.theme}>
          <ListRow icon="palette" title={t('theme.title')} />
          <SegmentedControl
            accessibilityLabel={t('theme.title')}
            options={THEME_PREFERENCES.map(value => ({ value, label: t(`theme.${value}`) }))}
            value={themePreference}
            onChange={themeSetting.mutate}
          />
        </View>
      </ListCard>
      <Sheet title={t('deviceLabel.title')} isOpen={isRenaming} onClose={stopRenaming}>
        <DeviceLabelForm initialLabel={deviceLabel} onSaved={stopRenaming} />
      </Sheet>
    </Section>
  );
};

const styles = StyleSheet.create({
  theme: { paddingBottom: SPACING.md },
});
