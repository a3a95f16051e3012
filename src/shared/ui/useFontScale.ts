import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** The scale at which `AppText` draws. iOS's own setting goes above 3.5. */
export const useFontScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
