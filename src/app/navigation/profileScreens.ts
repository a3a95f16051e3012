import { AboutScreen } from '../../screens/profile/AboutScreen';
import { ChangeEmailScreen } from '../../screens/profile/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../../screens/profile/ConfirmEmailScreen';
import { ConfirmPasswordScreen } from '../../screens/profile/ConfirmPasswordScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { ExportScreen } from '../../screens/profile/ExportScreen';
import { FeedbackScreen } from '../../screens/profile/FeedbackScreen';
import { PersonalDetailsScreen } from '../../screens/profile/PersonalDetailsScreen';
import { SignedInDevicesScreen } from '../../screens/profile/SignedInDevicesScreen';

export const PROFILE_SCREENS = {
  PersonalDetails: PersonalDetailsScreen,
  ChangeEmail: ChangeEmailScreen,
  ConfirmEmail: ConfirmEmailScreen,
  ChangePassword: ChangePasswordScreen,
  ConfirmPassword: ConfirmPasswordScreen,
  SignedInDevices: SignedInDevicesScreen,
  Export: ExportScreen,
  Feedback: FeedbackScreen,
  About: AboutScreen,
  DeleteAccount: DeleteAccountScreen,
};
