import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {CalendarScreen} from './CalendarScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Calendar: undefined;
    }
  }
}

export const calendarScreens: ScreenDefinition[] = [
  {name: 'Calendar', component: CalendarScreen, permission: 'jobs.work'},
];
