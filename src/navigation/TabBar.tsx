import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {Avatar} from '../components/Avatar';
import {Logo} from '../components/Logo';
import {selectCurrentUser} from '../features/session/selectors';
import {useDisclosure} from '../hooks/useDisclosure';
import {useLayout} from '../hooks/useLayout';
import {useAppSelector} from '../hooks/useStore';
import {AccountSheet} from './AccountSheet';
import type {TabDefinition} from './screenDefinition';
import {TabButton} from './TabButton';
import {getTabRouteName} from './useOpenTab';
import {usePreloadedTabs} from './usePreloadedTabs';

const PHONE_TAB_COUNT = 4;
const RAIL_WIDTH = 84;

/** A rail on tablets. On phones, a bottom bar with the remaining tabs under More, hidden on detail screens. */
export function TabBar({state, navigation, insets, tabs}: BottomTabBarProps & {tabs: TabDefinition[]}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const user = useAppSelector(selectCurrentUser);
  const accountSheet = useDisclosure();
  const visibleTabs = isPhone ? tabs.slice(0, PHONE_TAB_COUNT) : tabs;
  const isDetailOpen = (state.routes[state.index]?.state?.index ?? 0) > 0;

  usePreloadedTabs(navigation, tabs);

  const openTab = useCallback(
    (tabName: string) => {
      const routeName = getTabRouteName(tabName);
      const routeKey = navigation.getState().routes.find(route => route.name === routeName)?.key;
      navigation.emit({type: 'tabPress', target: routeKey, canPreventDefault: true});
      navigation.navigate(routeName);
    },
    [navigation],
  );

  const buttons = visibleTabs.map((tab, index) => (
    <TabButton
      key={tab.name}
      name={tab.name}
      label={t(`navigation.tabs.${tab.name}`)}
      icon={tab.icon}
      isSelected={index === state.index}
      onPress={openTab}
    />
  ));
  const sheet = accountSheet.isOpen && (
    <AccountSheet
      tabs={tabs.slice(visibleTabs.length)}
      onOpenTab={tab => openTab(tab.name)}
      onOpenScreen={screen => navigation.navigate(state.routes[state.index]?.name ?? '', {screen})}
      onClose={accountSheet.close}
    />
  );

  if (isPhone) {
    return isDetailOpen ? null : (
      <View role="tablist" className="flex-row border-t border-border bg-card" style={{paddingBottom: insets.bottom}}>
        {buttons}
        <TabButton
          name="More"
          label={t('navigation.more')}
          icon="dots-horizontal"
          isSelected={state.index >= visibleTabs.length}
          onPress={accountSheet.open}
        />
        {sheet}
      </View>
    );
  }
  return (
    <View
      className="items-center gap-3 bg-rail"
      style={{
        width: RAIL_WIDTH + insets.left,
        paddingLeft: insets.left,
        paddingTop: insets.top + 18,
        paddingBottom: insets.bottom + 10,
      }}>
      <Logo />
      <ScrollView className="w-full" showsVerticalScrollIndicator={false}>
        <View role="tablist">{buttons}</View>
      </ScrollView>
      <Pressable
        role="button"
        aria-label={t('navigation.account')}
        onPress={accountSheet.open}
        className="p-1 active:opacity-70">
        <Avatar name={user.name} />
      </Pressable>
      {sheet}
    </View>
  );
}
