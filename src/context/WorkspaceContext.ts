import {createContext} from 'react';
import {useRequiredContext} from '../hooks/useRequiredContext';
import type {Workspace} from '../workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}
