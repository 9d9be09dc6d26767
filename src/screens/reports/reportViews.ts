import type {TFunction} from 'i18next';
import type {ReportName} from '../../../server/src/domain/reports';
import type {IconName} from '../../device/deviceServices';
import {formatShortCalendarDate} from '../../features/reports/periods';
import {en} from '../../locales/en';
import type {ReportGroup} from '../../services/api.generated';

interface ReportView {
  icon: IconName;
  /** The strings of its figures. */
  figures: keyof typeof en.reports.figures;
  /** Its groups have a natural order and are drawn as columns. Other reports draw a bar in each row. */
  hasColumns?: boolean;
  /** Reveals cost. */
  isInternal?: boolean;
}

export const REPORT_VIEWS: Record<ReportName, ReportView> = {
  salesByWeek: {icon: 'chart-bar', figures: 'sales', hasColumns: true},
  salesBySalesperson: {icon: 'account-star-outline', figures: 'sales'},
  salesByCategory: {icon: 'shape-outline', figures: 'sales'},
  salesByProduct: {icon: 'texture-box', figures: 'sales'},
  margin: {icon: 'trending-up', figures: 'margin', isInternal: true},
  winRate: {icon: 'trophy-outline', figures: 'winRate'},
  receivables: {icon: 'clock-alert-outline', figures: 'receivables', hasColumns: true},
  payments: {icon: 'credit-card-outline', figures: 'payments'},
  tax: {icon: 'percent-outline', figures: 'tax'},
  stockValue: {icon: 'warehouse', figures: 'stockValue', isInternal: true},
};

function isTranslatedGroup(name: string): name is keyof typeof en.reports.groups {
  return name in en.reports.groups;
}

/** The server prefixes the key of a built-in group with a colon. Other labels are names that users typed. */
export function getGroupLabel(
  name: ReportName,
  {key, label}: Pick<ReportGroup, 'key' | 'label'>,
  t: TFunction,
): string {
  if (name === 'salesByWeek') {
    return t('reports.weekOf', {date: formatShortCalendarDate(key)});
  }
  const groupName = key.slice(1);
  return key.startsWith(':') && isTranslatedGroup(groupName) ? t(`reports.groups.${groupName}`) : label;
}

function isAgeGroup(name: string): name is keyof typeof en.reports.ageColumns {
  return name in en.reports.ageColumns;
}

/** The short label under a column of the chart. */
export function getColumnLabel({key}: ReportGroup, t: TFunction): string {
  const groupName = key.slice(1);
  return isAgeGroup(groupName) ? t(`reports.ageColumns.${groupName}`) : formatShortCalendarDate(key);
}

export function formatRate(rate: number): string {
  return `${Math.round(rate * 1000) / 10}%`.replace('-', '−');
}
