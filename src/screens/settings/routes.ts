import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {SettingsScreen, SettingsSectionScreen, type SettingsSection} from './SettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      SettingsSection: {section: SettingsSection};
    }
  }
}

export const settingsScreens: ScreenDefinition[] = [
  {name: 'Settings', component: SettingsScreen, permission: 'business.manage'},
  {name: 'SettingsSection', component: SettingsSectionScreen, permission: 'business.manage'},
];
