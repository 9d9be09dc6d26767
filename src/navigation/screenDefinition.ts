import type {ComponentType} from 'react';
import type {Permission, Role} from '../../server/src/domain/permissions';
import type {IconName} from '../device/deviceServices';
import type {en} from '../locales/en';

export type ScreenName = keyof ReactNavigation.RootParamList;

/** The props of a screen. Each area declares its parameters in `ReactNavigation.RootParamList`. */
export interface ScreenProps<Name extends ScreenName> {
  route: {params: ReactNavigation.RootParamList[Name]};
}

export interface ScreenDefinition {
  name: ScreenName;
  component: ComponentType<never>;
  permission: Permission;
}

export interface TabDefinition {
  /** Also the name of the tab's first screen. */
  name: keyof typeof en.navigation.tabs;
  icon: IconName;
  roles: readonly Role[];
  /** The tab requests its data when it mounts, so it is not preloaded. */
  isOnlineOnly?: boolean;
}
