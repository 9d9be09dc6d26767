import {CommonActions} from '@react-navigation/native';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect, useState} from 'react';
import {selectIsCacheComplete} from '../features/sync/selectors';
import {useAppSelector} from '../hooks/useStore';
import type {TabDefinition} from './screenDefinition';
import {getTabRouteName} from './useOpenTab';

/** Once the cache is complete, mounts one hidden tab in each idle period, so that a first visit is as fast as a return. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation'], tabs: readonly TabDefinition[]): void {
  const isCacheReady = useAppSelector(state => state.syncStatus.isCacheLoaded && selectIsCacheComplete(state));
  const [preloadedCount, setPreloadedCount] = useState(0);
  const nextTabName = tabs.filter(tab => !tab.isOnlineOnly)[preloadedCount]?.name;

  useEffect(() => {
    if (!isCacheReady || !nextTabName) {
      return undefined;
    }
    const callbackId = requestIdleCallback(() => {
      navigation.dispatch(CommonActions.preload(getTabRouteName(nextTabName)));
      setPreloadedCount(count => count + 1);
    });
    return () => cancelIdleCallback(callbackId);
  }, [isCacheReady, nextTabName, navigation]);
}
