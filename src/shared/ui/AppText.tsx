import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { type TextVariant, TYPOGRAPHY } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE } from './useFontScale';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for times and columns of figures. */
  isTabular?: boolean;
};

export const AppText = memo(
  ({
    variant = 'body',
    color = variant === 'caption' || variant === 'label' ? 'textSecondary' : 'text',
    isCentered = false,
    isTabular = false,
    style,
    ...textProps
  }: AppTextProps) => {
    const { colors } = useTheme();
    return (
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...textProps}
        style={[
          variantStyles[variant],
          styles.text,
          isCentered && styles.centered,
          isTabular && styles.tabular,
          { color: colors[color] },
          style,
        ]}
      />
    );
  },
);

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
