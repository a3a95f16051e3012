import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';
import { WrapRow } from './WrapRow';

const MIN_TEXT_WIDTH = 112;

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A badge or similar, in place of `icon`. */
  leading?: ReactNode;
  /** A value or pill. It moves below the title when both do not fit. Never a second control in a pressable row. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** The default is a chevron on a pressable row. */
  endIcon?: IconName | null;
  isExpanded?: boolean;
  isDestructive?: boolean;
};

export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  onPress,
  endIcon = onPress ? 'chevron-right' : null,
  isExpanded,
  isDestructive = false,
}: ListRowProps) => {
  const fontScale = useFontScale();
  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} /> : leading}
      <WrapRow style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="row" color={isDestructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          {children}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </WrapRow>
      {endIcon && <Icon name={endIcon} size={20} />}
    </>
  );

  return onPress ? (
    <Touchable aria-expanded={isExpanded} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, rowGap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  trailing: { maxWidth: '100%' },
});
