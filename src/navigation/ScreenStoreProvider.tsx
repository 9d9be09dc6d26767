import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {useAppStore} from '../hooks/useStore';
import type {AppStore} from '../store';

type FocusSource = Pick<NavigationProp<ReactNavigation.RootParamList>, 'isFocused' | 'addListener'>;

function subscribeScreen(store: AppStore, navigation: FocusSource, listener: () => void): () => void {
  let idleCallbackId: number | undefined;

  function cancelPendingUpdate(): void {
    if (idleCallbackId !== undefined) {
      cancelIdleCallback(idleCallbackId);
      idleCallbackId = undefined;
    }
  }

  function updateScreen(): void {
    cancelPendingUpdate();
    listener();
  }

  const unsubscribeFromStore = store.subscribe(() => {
    if (navigation.isFocused()) {
      updateScreen();
    } else {
      idleCallbackId ??= requestIdleCallback(updateScreen);
    }
  });
  const unsubscribeFromFocus = navigation.addListener('focus', updateScreen);
  return () => {
    cancelPendingUpdate();
    unsubscribeFromStore();
    unsubscribeFromFocus();
  };
}

/** A hidden screen receives store updates when the JavaScript thread is idle, so that it never delays the visible one. */
export function ScreenStoreProvider({children}: {children: ReactNode}) {
  const store = useAppStore();
  const navigation = useNavigation();
  const screenStore = useMemo(
    () => ({...store, subscribe: (listener: () => void) => subscribeScreen(store, navigation, listener)}),
    [store, navigation],
  );
  return <Provider store={screenStore}>{children}</Provider>;
}
