import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeEntryScreen } from '../../screens/auth/CodeEntryScreen';
import { NewCredentialsScreen } from '../../screens/auth/NewCredentialsScreen';
import { SignInLinkScreen } from '../../screens/auth/SignInLinkScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { AuthParamList } from '../../shared/navigation/authRoutes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<AuthParamList>();

type AuthStackProps = {
  /** True when the session ended because its account was deleted. */
  isAccountDeleted?: boolean;
};

export const AuthStack = ({ isAccountDeleted = false }: AuthStackProps) => {
  const options = useStackOptions();
  return (
    <Stack.Navigator screenOptions={options.pushed}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} initialParams={{ isAccountDeleted }} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="NewCredentials" component={NewCredentialsScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen
        name="SignInLink"
        component={SignInLinkScreen}
        getId={({ params }) => params.code}
      />
    </Stack.Navigator>
  );
};
