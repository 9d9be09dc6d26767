import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {TabDefinition} from './screenDefinition';

export function getTabRouteName(tabName: string): string {
  return `${tabName}Tab`;
}

/** Returns a function that switches to a tab's first screen. To push a detail screen, use `useNavigation`. */
export function useOpenTab(): (tabName: TabDefinition['name'], params?: object) => void {
  const navigation = useNavigation();
  return useCallback(
    (tabName, params) =>
      navigation.dispatch(CommonActions.navigate(getTabRouteName(tabName), {screen: tabName, params, pop: true})),
    [navigation],
  );
}
