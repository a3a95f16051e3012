import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../shared/theme/colors';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Badge } from '../../shared/ui/Badge';
import type { IconName } from '../../shared/ui/icons';

export type IntroductionProps = { icon: IconName; tone?: Tone; title: string; message: string };

/** Opens an account form and says what it is for. */
export const Introduction = ({ icon, tone = 'seizure', title, message }: IntroductionProps) => (
  <View style={styles.introduction}>
    <Badge icon={icon} tone={tone} />
    <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
      {title}
    </AppText>
    <AppText color="textSecondary">{message}</AppText>
  </View>
);

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  title: { paddingTop: SPACING.sm },
});
