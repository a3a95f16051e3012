import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../lib/createRequiredContext';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 10_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

const [Provider, useToast] = createRequiredContext<(toast: Toast) => void>('toast');

const [PlacementProvider, useSetIsAtTop] =
  createRequiredContext<(isAtTop: boolean) => void>('toast placement');

export { useToast };

/** Wraps a screen whose lower buttons a toast must never cover. */
export const TopToastLayout = ({ children }: { children: ReactNode }) => {
  const setIsAtTop = useSetIsAtTop();
  useFocusEffect(
    useCallback(() => {
      setIsAtTop(true);
      return () => setIsAtTop(false);
    }, [setIsAtTop]),
  );
  return <>{children}</>;
};

type ToastViewProps = { toast: Toast; isAtTop: boolean; onHide: (toast: null) => void };

const ToastView = ({ toast, isAtTop, onHide }: ToastViewProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { message, isError, action } = toast;
  useAnnouncement(message);

  useEffect(() => {
    const timeoutMs = toast.action || toast.isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => onHide(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      style={[
        styles.position,
        isAtTop ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <View
        role={isError ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.toast, { backgroundColor: colors.toast }]}
      >
        <Icon name={isError ? 'circle-alert' : 'circle-check'} size={20} color="onGradient" />
        <AppText variant="control" color="onGradient" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={() => {
              onHide(null);
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="strong" color="toastAction">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
};

export const ToastProvider = ({ children }: { children: ReactNode }) => {
  const [toast, setToast] = useState<Toast | null>(null);
  const [isAtTop, setIsAtTop] = useState(false);
  return (
    <Provider value={setToast}>
      <PlacementProvider value={setIsAtTop}>{children}</PlacementProvider>
      {toast && <ToastView toast={toast} isAtTop={isAtTop} onHide={setToast} />}
    </Provider>
  );
};

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.md, right: SPACING.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
