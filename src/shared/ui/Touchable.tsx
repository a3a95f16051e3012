import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button that shows when it is pressed or disabled. */
export const Touchable = ({ style, ...pressableProps }: TouchableProps) => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
