import {useWorkspace} from '../context/WorkspaceContext';
import {useAction} from './useAction';

/** A sync that the user starts, as the props of a `RefreshControl` or a list. */
export function useRefresh(): {refreshing: boolean; onRefresh(): void} {
  const {engine} = useWorkspace();
  const {runAction, isRunning} = useAction();
  return {refreshing: isRunning, onRefresh: () => void runAction(() => engine.synchronize())};
}
