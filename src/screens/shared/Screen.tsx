import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/Button';
import {Text} from '../../components/Text';
import {useLayout} from '../../hooks/useLayout';
import {ConnectionBadge} from './ConnectionBadge';
import {LocationSwitcher} from './LocationSwitcher';
import {NotificationBell} from './NotificationBell';

interface ScreenProps {
  title: string;
  /** Buttons in the header, before the location switcher. */
  actions?: ReactNode;
  /** A full-height pane to the right of the header and the content. */
  sidePane?: ReactNode;
  children: ReactNode;
}

/** The header, padding and safe areas of a signed-in screen. The content fills the rest and scrolls by itself. */
export function Screen({title, actions, sidePane, children}: ScreenProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(state => state.routes[0]?.key !== route.key);
  const {isPhone, hasTwoPanes} = useLayout();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = isPhone && !isPushed;

  return (
    <View className="flex-1 flex-row bg-background" style={{paddingRight: insets.right}}>
      <View
        className={`flex-1 ${isPhone ? 'px-4' : 'px-5'}`}
        style={{paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : Math.max(insets.bottom, isPhone ? 12 : 20)}}>
        <View className="min-h-[72px] flex-row items-center gap-3">
          {isPushed && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
          <View className="flex-1">
            <Text role="heading" variant="title" numberOfLines={isAboveTabBar ? 1 : 2}>
              {title}
            </Text>
            {isAboveTabBar && <LocationSwitcher isCompact />}
          </View>
          {actions}
          {!isPhone && (hasTwoPanes || !isPushed) && <LocationSwitcher />}
          <ConnectionBadge />
          {!(isPhone && isPushed) && <NotificationBell />}
        </View>
        {children}
      </View>
      {sidePane}
    </View>
  );
}
