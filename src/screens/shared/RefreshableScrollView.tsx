import type {ReactNode} from 'react';
import {RefreshControl, ScrollView} from 'react-native';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useAction} from '../../hooks/useAction';

/** A column of cards with pull to refresh. */
export function RefreshableScrollView({children}: {children: ReactNode}) {
  const {engine} = useWorkspace();
  const {runAction, isRunning} = useAction();
  return (
    <ScrollView
      contentContainerClassName="grow gap-3 pb-4"
      refreshControl={
        <RefreshControl refreshing={isRunning} onRefresh={() => void runAction(() => engine.synchronize())} />
      }>
      {children}
    </ScrollView>
  );
}
