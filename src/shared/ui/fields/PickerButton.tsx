import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Touchable } from '../Touchable';
import { useFieldBoxStyle } from './Field';

type PickerButtonProps = {
  label: string;
  text: string;
  icon?: IconName;
  /** Leaves out the pill, for a button that shares one with another. */
  isSegment?: boolean;
  isPlaceholder?: boolean;
  hasError: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A field's pill that shows its value and opens a picker. */
export const PickerButton = ({
  label,
  text,
  icon,
  isSegment = false,
  isPlaceholder = false,
  hasError,
  onPress,
  style,
}: PickerButtonProps) => {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle(hasError);
  return (
    <Touchable
      aria-label={t('fields.valueLabel', { label, value: text })}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[isSegment ? styles.segment : boxStyle, style]}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText color={isPlaceholder ? 'textSecondary' : 'text'} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { fontSize: 16 },
});
