import type {AuthenticatedUser, BusinessContext} from '../../context.ts';
import {buildJobMaterial} from '../../domain/appointments.ts';
import {getJobSiteId} from '../../domain/jobSites.ts';
import {hasPermission} from '../../domain/permissions.ts';
import {isAtUserLocation, type Collection} from '../../feed/collection.ts';
import {getCustomer} from '../customers/service.ts';
import {findJobSite} from '../jobSites/queries.ts';
import type {Order} from '../orders/schemas.ts';
import {getOrder} from '../orders/service.ts';
import {findProduct} from '../products/queries.ts';
import {
  findAppointmentHeader,
  listJobEvents,
  listJobPhotos,
  wasEverAssigned,
  type AppointmentHeader,
} from './queries.ts';
import {appointmentSchema, type Appointment, type JobMaterial} from './schemas.ts';

function listMaterials(context: BusinessContext, order: Order): JobMaterial[] {
  const deliveredLots = order.deliveries.flatMap(delivery => delivery.lines);
  return order.lines.map(line => {
    const lineDeliveries = deliveredLots.filter(({lineId}) => lineId === line.id);
    const lots = [...line.reservations, ...lineDeliveries].flatMap(({lot}) => lot ?? []);
    const product = line.productId ? findProduct(context, line.productId) : undefined;
    return buildJobMaterial(line, [...new Set(lots)], product?.imageUrls[0] ?? null);
  });
}

export function findAppointment(context: BusinessContext, id: string): Appointment | undefined {
  const header = findAppointmentHeader(context, id);
  if (!header) {
    return undefined;
  }
  const customer = getCustomer(context, header.customerId);
  const order = header.orderId ? getOrder(context, header.orderId) : undefined;
  const photos = listJobPhotos(context, id);
  return {
    ...header,
    customerName: customer.name,
    customerPhone: customer.phone,
    orderNumber: order?.number ?? null,
    isOrderCancelled: order?.fulfillment === 'cancelled',
    materials: order ? listMaterials(context, order) : [],
    siteRooms: findJobSite(context, getJobSiteId(header.customerId, header.address))?.rooms ?? [],
    events: listJobEvents(context, id),
    photos,
    photoUrls: photos.map(photo => photo.url),
  };
}

export function canReadAppointment(appointment: AppointmentHeader, user: AuthenticatedUser): boolean {
  const isPermitted = hasPermission(user.role, 'schedule.manage') || appointment.assigneeIds.includes(user.id);
  return isPermitted && isAtUserLocation(appointment, user);
}

export const appointmentCollection: Collection<Appointment> = {
  name: 'appointments',
  schema: appointmentSchema,
  views: {admin: appointmentSchema, sales: appointmentSchema, installer: appointmentSchema},
  findRecord: findAppointment,
  isVisible: canReadAppointment,
  wasVisible: (context, {id}) => wasEverAssigned(context, id, context.user.id),
  openCondition: `EXISTS (SELECT 1 FROM appointments WHERE id = record_id AND status NOT IN ('done', 'cancelled'))`,
};
