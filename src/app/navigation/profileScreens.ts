import { AboutScreen } from '../../screens/profile/AboutScreen';

export const PROFILE_SCREENS = {
  About: AboutScreen,
};
