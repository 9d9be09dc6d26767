import type {BusinessContext} from '../../context.ts';
import {isOpenAppointmentStatus} from '../../domain/appointments.ts';
import {recordChange} from '../../feed/changes.ts';
import {listCustomerAppointments, listOrderAppointments, type AppointmentHeader} from './queries.ts';

/** An appointment holds copies of its customer's and order's fields. */
function publishOpenAppointments(context: BusinessContext, appointments: AppointmentHeader[]): void {
  for (const appointment of appointments.filter(({status}) => isOpenAppointmentStatus(status))) {
    recordChange(context, 'appointments', appointment.id);
  }
}

export function handleOrderChange(context: BusinessContext, orderId: string): void {
  publishOpenAppointments(context, listOrderAppointments(context, orderId));
}

export function handleCustomerChange(context: BusinessContext, customerId: string): void {
  publishOpenAppointments(context, listCustomerAppointments(context, customerId));
}
