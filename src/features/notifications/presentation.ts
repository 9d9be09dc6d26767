import type {TFunction} from 'i18next';
import type {IconName} from '../../device/deviceServices';
import type {Notification, NotificationKind} from '../../services/api.generated';
import type {Tone} from '../../theme/tones';
import type {Formatters} from '../../utils/formatters';

const LINK_PREFIX = 'floorwright://';

/** The screen and its id parameter, by the first segment of a link. */
const LINK_TARGETS = {
  jobs: {screenName: 'Job', parameterName: 'appointmentId'},
  quotes: {screenName: 'Quote', parameterName: 'quoteId'},
  orders: {screenName: 'Order', parameterName: 'orderId'},
  transfers: {screenName: 'Transfer', parameterName: 'transferId'},
  'purchase-orders': {screenName: 'PurchaseOrder', parameterName: 'purchaseOrderId'},
  stock: {screenName: 'ProductStock', parameterName: 'productId'},
  customers: {screenName: 'Customer', parameterName: 'customerId'},
};

export const NOTIFICATION_APPEARANCES: Record<
  NotificationKind,
  {icon: IconName; tone: Tone; linkSegment: keyof typeof LINK_TARGETS}
> = {
  jobAssigned: {icon: 'calendar-plus', tone: 'primary', linkSegment: 'jobs'},
  jobMoved: {icon: 'calendar-clock-outline', tone: 'info', linkSegment: 'jobs'},
  jobCancelled: {icon: 'calendar-remove-outline', tone: 'warning', linkSegment: 'jobs'},
  jobUnassigned: {icon: 'account-switch-outline', tone: 'neutral', linkSegment: 'jobs'},
  jobProblem: {icon: 'alert-outline', tone: 'danger', linkSegment: 'jobs'},
  quoteViewed: {icon: 'eye-outline', tone: 'info', linkSegment: 'quotes'},
  quoteAccepted: {icon: 'draw', tone: 'success', linkSegment: 'quotes'},
  quoteDeclined: {icon: 'close-circle-outline', tone: 'danger', linkSegment: 'quotes'},
  quoteRevised: {icon: 'file-document-edit-outline', tone: 'info', linkSegment: 'quotes'},
  quoteSuperseded: {icon: 'file-replace-outline', tone: 'warning', linkSegment: 'quotes'},
  paymentReceived: {icon: 'cash-check', tone: 'success', linkSegment: 'orders'},
  transferArrived: {icon: 'truck-check-outline', tone: 'primary', linkSegment: 'transfers'},
  purchaseOrderArrived: {icon: 'package-variant-closed-check', tone: 'primary', linkSegment: 'purchase-orders'},
  lowStock: {icon: 'package-variant-minus', tone: 'warning', linkSegment: 'stock'},
  messageFailed: {icon: 'email-alert-outline', tone: 'danger', linkSegment: 'customers'},
};

export function describeNotification(
  {kind, details}: Pick<Notification, 'kind' | 'details'>,
  locationName: string | undefined,
  formatters: Pick<Formatters, 'formatMoney' | 'formatDayAndTime'>,
  t: TFunction,
): {title: string; body: string} {
  const values = {
    ...details,
    location: locationName,
    amount: details.amount === undefined ? '' : formatters.formatMoney(details.amount),
    start: details.start && formatters.formatDayAndTime(details.start),
  };
  return {title: t(`notifications.kinds.${kind}.title`, values), body: t(`notifications.kinds.${kind}.body`, values)};
}

export function getNotificationLink({kind, recordId}: Pick<Notification, 'kind' | 'recordId'>): string | undefined {
  return recordId === null ? undefined : `${LINK_PREFIX}${NOTIFICATION_APPEARANCES[kind].linkSegment}/${recordId}`;
}

/** The screen that a notification's or a reminder's link opens, or `undefined` for an unknown link. */
export function parseNotificationLink(link: string): {screenName: string; params: Record<string, string>} | undefined {
  const [segment, id] = link.replace(LINK_PREFIX, '').split('/');
  const target = Object.entries(LINK_TARGETS).find(([name]) => name === segment)?.[1];
  return target && id ? {screenName: target.screenName, params: {[target.parameterName]: id}} : undefined;
}
