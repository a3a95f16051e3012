import { StyleSheet, View } from 'react-native';

import type { Marker } from '../../features/history/historyDays';
import type { ColorName } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';

export const MARKER_SIZE = 9;

type Appearance = {
  color: ColorName;
  colorProperty: 'backgroundColor' | 'borderColor' | 'borderBottomColor';
};

const APPEARANCES: Record<Marker, Appearance> = {
  seizure: { color: 'seizure', colorProperty: 'backgroundColor' },
  otherEvent: { color: 'accent', colorProperty: 'borderBottomColor' },
  doseTaken: { color: 'success', colorProperty: 'backgroundColor' },
  doseNotTaken: { color: 'warning', colorProperty: 'borderColor' },
  checkIn: { color: 'outline', colorProperty: 'backgroundColor' },
};

type MarkerShapeProps = { marker: Marker; color?: ColorName };

/** A plain view, because a month has about 80 markers and an SVG costs several times as much. */
export const MarkerShape = ({ marker, color = APPEARANCES[marker].color }: MarkerShapeProps) => {
  const { colors } = useTheme();
  const { colorProperty } = APPEARANCES[marker];
  return (
    <View
      style={[shapes[marker], { borderColor: colors.transparent, [colorProperty]: colors[color] }]}
    />
  );
};

/** A diamond, a triangle, a dot, a ring and a bar, so that no marker relies on its colour. */
const shapes = StyleSheet.create({
  seizure: { width: 6.5, height: 6.5, marginHorizontal: 1.25, transform: [{ rotate: '45deg' }] },
  otherEvent: { borderLeftWidth: 4, borderRightWidth: 4, borderBottomWidth: 7 },
  doseTaken: { width: 6, height: 6, marginHorizontal: 1.5, borderRadius: 3 },
  doseNotTaken: { width: 8, height: 8, marginHorizontal: 0.5, borderRadius: 4, borderWidth: 2 },
  checkIn: { width: 6, height: 2, marginHorizontal: 1.5 },
});
