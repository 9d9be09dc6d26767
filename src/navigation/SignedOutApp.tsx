import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {Provider} from 'react-redux';
import {useSessionManager} from '../context/SessionContext';
import {usePendingAccountLink} from '../features/account/pendingAccountLink';
import {AcceptInviteScreen} from '../screens/account/AcceptInviteScreen';
import {ForgotPasswordScreen} from '../screens/account/ForgotPasswordScreen';
import {ResetPasswordScreen} from '../screens/account/ResetPasswordScreen';
import {CreateBusinessScreen} from '../screens/auth/CreateBusinessScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {createStore} from '../store';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      CreateBusiness: undefined;
      ForgotPassword: {email: string};
    }
  }
}

const Stack = createNativeStackNavigator<ReactNavigation.RootParamList & Record<string, undefined | object>>();

export function SignedOutApp({serverUrl}: {serverUrl: string}) {
  const sessionManager = useSessionManager();
  const link = usePendingAccountLink();
  const requestServerUrl = link?.serverUrl ?? serverUrl;
  const store = useMemo(
    () => createStore({client: sessionManager.createPublicClient(requestServerUrl)}),
    [sessionManager, requestServerUrl],
  );
  // The key keeps a form that was filled in for one server from being sent to another.
  return (
    <Provider key={link?.token} store={store}>
      <ThemedNavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {link?.kind === 'invite' && (
            <Stack.Screen name="AcceptInvite">{() => <AcceptInviteScreen link={link} />}</Stack.Screen>
          )}
          {link?.kind === 'reset-password' && (
            <Stack.Screen name="ResetPassword">{() => <ResetPasswordScreen link={link} />}</Stack.Screen>
          )}
          {!link && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
              <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            </>
          )}
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </Provider>
  );
}
