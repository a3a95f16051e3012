import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

export const Card = ({ children, style }: CardProps) => {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.card }, style]}>{children}</View>;
};

export const Divider = () => {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.field }]} />;
};

/** A card of rows with a divider between each two. */
export const ListCard = ({ children, style }: CardProps) => (
  <Card style={[styles.listCard, style]}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
  },
  listCard: { gap: 0, paddingVertical: SPACING.xs },
  divider: { height: 1 },
});
