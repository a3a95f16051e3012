import { useWindowDimensions } from 'react-native';

const MAX_BADGE_FONT_SCALE = 1.5;

/** False at a text size where a medication's name needs the badge's width to stay unbroken. */
export const useIsBadgeVisible = (): boolean =>
  useWindowDimensions().fontScale <= MAX_BADGE_FONT_SCALE;
