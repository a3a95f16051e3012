import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = ScreenHeaderProps & {
  children: ReactNode;
  /** The main action. It stays within thumb reach, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a list does. It then handles the bottom inset. */
  isScrollable?: boolean;
  /** `card` is a padded white page for a single form or text; `page` holds full-width cards. */
  surface?: 'page' | 'card';
};

export const Screen = ({
  children,
  footer,
  isScrollable = true,
  surface = 'page',
  ...header
}: ScreenProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const backgroundColor = surface === 'page' ? colors.background : colors.card;
  const bottomInset = header.kind === 'tab' ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: insets.top }]}>
      <ScreenHeader {...header} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxl}
          extraKeyboardSpace={footer ? -bottomInset : 0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            surface === 'card' && styles.paddedContent,
            { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor, paddingBottom: SPACING.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
};

/** Keeps text or a control that sits directly on the page off the screen's edges. */
export const Inset = ({ children }: { children: ReactNode }) => (
  <View style={styles.inset}>{children}</View>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
  paddedContent: { gap: SPACING.lg, paddingTop: SPACING.sm, paddingHorizontal: SPACING.xl },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  inset: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
