export type ProfileParamList = {
  PersonalDetails: undefined;
  ChangeEmail: { email: string };
  ConfirmEmail: { email: string };
  ChangePassword: { email: string };
  ConfirmPassword: { email: string; password: string };
  SignedInDevices: undefined;
  Export: undefined;
  Feedback: undefined;
  About: undefined;
  DeleteAccount: { email: string };
};
