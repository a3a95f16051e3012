import Svg, { Path } from 'react-native-svg';

import type { Marker } from '../../features/history/historyDays';
import type { ColorName } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';

export const MARKER_SIZE = 9;

/** Paths in a 10 by 10 box. The shapes differ, so that no marker relies on its colour. */
const SHAPES: Record<Marker, { path: string; color: ColorName }> = {
  seizure: { path: 'M5 0 10 5 5 10 0 5Z', color: 'seizure' },
  otherEvent: { path: 'M5 1 9.5 9H.5Z', color: 'accent' },
  doseTaken: { path: 'M2 5a3 3 0 1 0 6 0 3 3 0 1 0-6 0Z', color: 'success' },
  doseNotTaken: {
    path: 'M.5 5a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0ZM2.5 5a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0Z',
    color: 'warning',
  },
  checkIn: { path: 'M1.5 3.8h7v2.4h-7Z', color: 'outline' },
};

type MarkerShapeProps = { marker: Marker; color?: ColorName };

export const MarkerShape = ({ marker, color = SHAPES[marker].color }: MarkerShapeProps) => {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={MARKER_SIZE} height={MARKER_SIZE} viewBox="0 0 10 10">
      <Path d={SHAPES[marker].path} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
};
