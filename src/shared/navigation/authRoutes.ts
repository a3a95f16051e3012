import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type CodePurpose = 'signIn' | 'createAccount' | 'resetPassword';

export type AuthParamList = {
  Welcome: { isAccountDeleted: boolean };
  SignIn: { email: string };
  NewCredentials: { purpose: Exclude<CodePurpose, 'signIn'>; email: string };
  /** `password` is set together with the proof of the address. */
  CodeEntry: { purpose: CodePurpose; email: string; password?: string };
  SignInLink: { email: string; code: string };
};

export type AuthScreenProps<Route extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Route
>;
