import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon} from '../../components/Icon';
import {MenuSheet} from '../../components/MenuSheet';
import {Text} from '../../components/Text';
import {selectAssignedLocations, selectCurrentLocation} from '../../features/session/selectors';
import {switchLocation} from '../../features/session/thunks';
import {useRunAction} from '../../hooks/useAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';

export function LocationSwitcher({isCompact}: {isCompact?: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const locations = useAppSelector(selectAssignedLocations);
  const currentLocation = useAppSelector(selectCurrentLocation);
  const menu = useDisclosure();
  if (!currentLocation) {
    return null;
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('navigation.location', {name: currentLocation.name})}
        onPress={menu.open}
        hitSlop={isCompact ? 14 : 0}
        className={`flex-row items-center active:opacity-70 ${isCompact ? 'max-w-full gap-1 self-start' : 'min-h-11 max-w-64 gap-2 rounded-button border border-border bg-card px-3'}`}>
        {!isCompact && <Icon name="map-marker-outline" />}
        <Text variant={isCompact ? 'caption' : 'strong'} numberOfLines={1} className="shrink">
          {currentLocation.name}
        </Text>
        <Icon name="chevron-down" size={isCompact ? 16 : 20} color={isCompact ? 'secondary' : 'foreground'} />
      </Pressable>
      {menu.isOpen && (
        <MenuSheet
          title={t('navigation.switchLocation')}
          onClose={menu.close}
          items={locations.map(({id, name, address}) => ({
            label: name,
            hint: address,
            icon: 'map-marker-outline',
            isSelected: id === currentLocation.id,
            onPress: () => runAction(() => dispatch(switchLocation(id))),
          }))}
        />
      )}
    </>
  );
}
