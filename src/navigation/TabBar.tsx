import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {Avatar} from '../components/Avatar';
import {Icon} from '../components/Icon';
import {Logo} from '../components/Logo';
import {Text} from '../components/Text';
import type {IconName} from '../device/deviceServices';
import {selectCurrentUser} from '../features/session/selectors';
import {useDisclosure} from '../hooks/useDisclosure';
import {useLayout} from '../hooks/useLayout';
import {useAppSelector} from '../hooks/useStore';
import {AccountSheet} from './AccountSheet';
import type {TabDefinition} from './screenDefinition';
import {getTabRouteName} from './useOpenTab';

const PHONE_TAB_COUNT = 4;
const RAIL_WIDTH = 84;

function TabButton({
  label,
  icon,
  isSelected,
  onPress,
}: {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress(): void;
}) {
  const {isPhone} = useLayout();
  const selectedColor = isPhone ? 'primary-text' : 'on-primary';
  const color = isSelected ? selectedColor : isPhone ? 'secondary' : 'rail-text';
  const selectedClassName = isPhone ? 'bg-primary-tint' : 'bg-primary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={`items-center gap-1 py-[7px] active:opacity-70 ${isPhone ? 'flex-1' : ''}`}>
      <View className={`h-8 w-[52px] items-center justify-center rounded-field ${isSelected ? selectedClassName : ''}`}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A rail on tablets. On phones, a bottom bar with the remaining tabs under More, hidden on detail screens. */
export function TabBar({state, navigation, insets, tabs}: BottomTabBarProps & {tabs: TabDefinition[]}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const user = useAppSelector(selectCurrentUser);
  const accountSheet = useDisclosure();
  const visibleTabs = isPhone ? tabs.slice(0, PHONE_TAB_COUNT) : tabs;
  const isDetailOpen = (state.routes[state.index]?.state?.index ?? 0) > 0;

  function openTab(tab: TabDefinition): void {
    navigation.emit({type: 'tabPress', target: state.routes[tabs.indexOf(tab)]?.key, canPreventDefault: true});
    navigation.navigate(getTabRouteName(tab.name));
  }

  const buttons = visibleTabs.map((tab, index) => (
    <TabButton
      key={tab.name}
      label={t(`navigation.tabs.${tab.name}`)}
      icon={tab.icon}
      isSelected={index === state.index}
      onPress={() => openTab(tab)}
    />
  ));
  const sheet = accountSheet.isOpen && (
    <AccountSheet
      tabs={tabs.slice(visibleTabs.length)}
      onOpenTab={openTab}
      onOpenScreen={screen => navigation.navigate(state.routes[state.index]?.name ?? '', {screen})}
      onClose={accountSheet.close}
    />
  );

  if (isPhone) {
    return isDetailOpen ? null : (
      <View role="tablist" className="flex-row border-t border-border bg-card" style={{paddingBottom: insets.bottom}}>
        {buttons}
        <TabButton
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
