import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {JobScreen} from './JobScreen';
import {MyJobsScreen} from './MyJobsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyJobs: undefined;
      Job: {appointmentId: string};
    }
  }
}

export const jobScreens: ScreenDefinition[] = [
  {name: 'MyJobs', component: MyJobsScreen, permission: 'jobs.work'},
  {name: 'Job', component: JobScreen, permission: 'jobs.work'},
];
