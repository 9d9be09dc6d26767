import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {Provider} from 'react-redux';
import {useSessionManager} from '../context/SessionContext';
import {CreateBusinessScreen} from '../screens/auth/CreateBusinessScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {createStore} from '../store';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      CreateBusiness: undefined;
    }
  }
}

const Stack = createNativeStackNavigator();

export function SignedOutApp({serverUrl}: {serverUrl: string}) {
  const sessionManager = useSessionManager();
  const store = useMemo(
    () => createStore({client: sessionManager.createPublicClient(serverUrl)}),
    [sessionManager, serverUrl],
  );
  return (
    <Provider store={store}>
      <ThemedNavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </Provider>
  );
}
