import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, TRANSITION_MS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useHiddenBackground } from './SheetBackground';
import { useAnnouncement } from './useAnnouncement';

export const IsInsideSheetContext = createContext(false);

const ANIMATION = { duration: TRANSITION_MS };

const Backdrop = ({ style }: BottomSheetBackdropProps) => {
  const { colors } = useTheme();
  const { close } = useBottomSheet();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => close()}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
};

const Handle = () => {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.track }]} />;
};

type SheetProps = {
  title: string;
  isOpen: boolean;
  /** Called when the user closes the sheet. */
  onClose: () => void;
  children: ReactNode;
};

/** Closes on Android's back button, and when another screen opens, as the seizure timer can. */
const useCloseOnLeave = (onClose: () => void): void => {
  const navigation = useNavigation();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => navigation.addListener('blur', () => closeSheet()), [navigation]);
  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        closeSheet();
        return true;
      }).remove;
    }
  }, []);
};

const OpenSheet = ({ title, onClose, children }: Omit<SheetProps, 'isOpen'>) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  useHiddenBackground();
  useAnnouncement(title);
  useCloseOnLeave(onClose);

  useEffect(() => {
    isMounted.current = true;
    // The keyboard of a field on the screen would cover the sheet.
    Keyboard.dismiss();
    sheetRef.current?.present();
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The library's default makes the sheet one element and hides its content from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + SPACING.md}
      // The library also calls this after an unmount, when `onClose` could close the next sheet.
      onDismiss={() => isMounted.current && onClose()}
      style={[styles.sheet, { backgroundColor: colors.card }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.header}>
            <AppText variant="header" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              variant="field"
              icon="x"
              accessibilityLabel={t('actions.close')}
              onPress={() => sheetRef.current?.dismiss()}
            />
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

/**
 * The content is drawn at the app's root: it has the app's providers, but not a context that the
 * screen itself provides.
 */
export const Sheet = ({ isOpen, ...props }: SheetProps) =>
  isOpen ? <OpenSheet {...props} /> : null;

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: 2 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
