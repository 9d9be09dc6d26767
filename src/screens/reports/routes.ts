import type {ReportName} from '../../../server/src/domain/reports';
import type {ScreenDefinition} from '../../navigation/screenDefinition';
import type {ReportGroup} from '../../services/api.generated';
import {ExportScreen} from './ExportScreen';
import {ReportRecordsScreen} from './ReportRecordsScreen';
import {ReportsScreen} from './ReportsScreen';
import type {ReportQuery} from './useReportFilters';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reports: undefined;
      ReportRecords: {name: ReportName; query: ReportQuery; group?: Pick<ReportGroup, 'key' | 'label'>};
      Export: undefined;
    }
  }
}

export const reportScreens: ScreenDefinition[] = [
  {name: 'Reports', component: ReportsScreen, permission: 'reports.read'},
  {name: 'ReportRecords', component: ReportRecordsScreen, permission: 'reports.read'},
  {name: 'Export', component: ExportScreen, permission: 'business.manage'},
];
