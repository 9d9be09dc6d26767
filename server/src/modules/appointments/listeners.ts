import type {BusinessContext} from '../../context.ts';
import {recordChange} from '../../feed/changes.ts';
import {findJobSite} from '../jobSites/queries.ts';
import {markOrderInstalled} from '../orders/service.ts';
import {listCustomerAppointments, listOrderAppointments, type AppointmentHeader} from './queries.ts';
import {areInstallationsDone, getAppointmentHeader} from './service.ts';

/** An appointment holds copies of fields of its customer, job site and order. */
function publishAppointments(context: BusinessContext, appointments: AppointmentHeader[]): void {
  for (const appointment of appointments) {
    recordChange(context, 'appointments', appointment.id);
  }
}

function finishInstalledOrder(context: BusinessContext, orderId: string): void {
  if (areInstallationsDone(context, orderId)) {
    markOrderInstalled(context, orderId);
  }
}

export function handleAppointmentChange(context: BusinessContext, appointmentId: string): void {
  const {orderId} = getAppointmentHeader(context, appointmentId);
  if (orderId !== null) {
    finishInstalledOrder(context, orderId);
  }
}

/** The delivery may be recorded after the installation. */
export function handleOrderChange(context: BusinessContext, orderId: string): void {
  publishAppointments(context, listOrderAppointments(context, orderId));
  finishInstalledOrder(context, orderId);
}

export function handleCustomerChange(context: BusinessContext, customerId: string): void {
  publishAppointments(context, listCustomerAppointments(context, customerId));
}

export function handleJobSiteChange(context: BusinessContext, jobSiteId: string): void {
  const jobSite = findJobSite(context, jobSiteId);
  if (jobSite) {
    handleCustomerChange(context, jobSite.customerId);
  }
}
