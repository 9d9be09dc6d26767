import type {ScreenDefinition} from '../../navigation/screenDefinition';
import type {IntegrationKind} from '../../services/api.generated';
import {ConnectionScreen} from './ConnectionScreen';
import {ConnectionsScreen} from './ConnectionsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Connections: undefined;
      Connection: {kind: IntegrationKind};
    }
  }
}

export const connectionScreens: ScreenDefinition[] = [
  {name: 'Connections', component: ConnectionsScreen, permission: 'business.manage'},
  {name: 'Connection', component: ConnectionScreen, permission: 'business.manage'},
];
