import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, useMemo, type ComponentType} from 'react';
import {hasPermission, type Role} from '../../server/src/domain/permissions';
import {selectCurrentUser} from '../features/session/selectors';
import {useLayout} from '../hooks/useLayout';
import {useAppSelector} from '../hooks/useStore';
import {screenDefinitions} from '../screens';
import {NotPermittedScreen} from '../screens/shared/NotPermittedScreen';
import {ScreenStoreProvider} from './ScreenStoreProvider';
import {TabBar} from './TabBar';
import {listTabs} from './tabs';
import {getTabRouteName} from './useOpenTab';
import {useRoleChangeToast} from './useRoleChangeToast';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

/** Every tab has its own stack of all screens, so a detail screen opens without leaving the tab. */
const TabStack = memo(function TabStack({firstScreenName, role}: {firstScreenName: string; role: Role}) {
  return (
    <Stack.Navigator
      initialRouteName={firstScreenName}
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => <ScreenStoreProvider>{children}</ScreenStoreProvider>}>
      {screenDefinitions.map(({name, component, permission}) => (
        <Stack.Screen
          key={name}
          name={name}
          component={hasPermission(role, permission) ? (component as ComponentType) : NotPermittedScreen}
        />
      ))}
    </Stack.Navigator>
  );
});

export function MainTabs() {
  const {isPhone} = useLayout();
  const role = useAppSelector(state => selectCurrentUser(state).role);
  const tabs = useMemo(() => listTabs(role), [role]);
  useRoleChangeToast(role);
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} tabs={tabs} />}
      screenOptions={{headerShown: false, tabBarPosition: isPhone ? 'bottom' : 'left'}}>
      {tabs.map(tab => (
        <Tab.Screen key={tab.name} name={getTabRouteName(tab.name)}>
          {() => <TabStack firstScreenName={tab.name} role={role} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
