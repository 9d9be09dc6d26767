import {buildJobMaterial, canChangeAppointmentStatus} from '../../../server/src/domain/appointments';
import type {Appointment, JobEvent, Signature} from '../../services/api.generated';
import {defineCommand, type RecordReader} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';

declare module '../../sync/records' {
  interface RecordTypes {
    appointments: Appointment;
  }
}

export type AppointmentFields = Pick<
  Appointment,
  'type' | 'orderId' | 'address' | 'start' | 'end' | 'assigneeIds' | 'notes'
>;

export type JobStatusChange = Exclude<JobEvent['kind'], 'note'>;

const STATUS_ACTIONS: Record<JobStatusChange, string> = {
  in_progress: 'start',
  done: 'complete',
  problem: 'problem',
  cancelled: 'cancel',
};

function getOrderFields(records: RecordReader, orderId: string | null) {
  const order = orderId ? records.find('orders', orderId) : undefined;
  const materials = order?.lines.map(line => {
    const product = line.productId ? records.find('products', line.productId) : undefined;
    const lots = line.reservations.flatMap(({lot}) => lot ?? []);
    return buildJobMaterial(line, lots, product?.imageUrls[0] ?? null);
  });
  return {
    orderNumber: order?.number ?? null,
    isOrderCancelled: order?.fulfillment === 'cancelled',
    materials: materials ?? [],
  };
}

/** The name is missing once a reassignment has removed the job from this device. */
function getNameOptions(records: RecordReader, appointmentId: string) {
  const name = records.find('appointments', appointmentId)?.customerName;
  return {name, context: name ? undefined : 'removed'};
}

function appendOnce<Item extends {id: string}>(items: Item[], item: Item): Item[] {
  return items.some(({id}) => id === item.id) ? items : [...items, item];
}

export const createAppointment = defineCommand<
  AppointmentFields & Pick<Appointment, 'id' | 'customerId' | 'locationId'>
>({
  type: 'appointment.create',
  buildRequest: (appointment, {occurredAt}) => ({
    method: 'POST',
    url: '/appointments',
    body: {...appointment, occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  apply(view, appointment, {userId, occurredAt}) {
    const customer = view.find('customers', appointment.customerId);
    view.insert('appointments', {
      ...appointment,
      ...getOrderFields(view, appointment.orderId),
      status: 'scheduled',
      customerName: customer?.name ?? '',
      customerPhone: customer?.phone ?? null,
      siteRooms: [],
      events: [],
      photos: [],
      photoUrls: [],
      signOff: null,
      createdBy: userId,
      createdAt: occurredAt,
    });
  },
  describe: ({customerId}, records, t) => ({
    icon: 'calendar-plus',
    title: t('jobs.commands.create', {name: records.find('customers', customerId)?.name}),
  }),
});

export const updateAppointment = defineCommand<FieldUpdate<AppointmentFields>>({
  type: 'appointment.update',
  buildRequest: ({id, fields, base}) => ({method: 'PATCH', url: `/appointments/${id}`, body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) =>
    view.update('appointments', id, () => ({
      ...fields,
      ...(fields.orderId === undefined ? {} : getOrderFields(view, fields.orderId)),
    })),
  describe: ({id}, records, t) => ({
    icon: 'calendar-edit',
    title: t('jobs.commands.update', getNameOptions(records, id)),
  }),
});

/**
 * It writes its event and not the appointment, so that a refusal after a reassignment does not
 * block the notes and photos that were queued after it.
 */
export const changeJobStatus = defineCommand<{
  id: string;
  appointmentId: string;
  status: JobStatusChange;
  reason?: string;
}>({
  type: 'appointment.changeStatus',
  buildRequest: ({id, appointmentId, status, reason}, {occurredAt}) => ({
    method: 'POST',
    url: `/appointments/${appointmentId}/${STATUS_ACTIONS[status]}`,
    body: {id, reason, occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, appointmentId, status, reason = ''}, {userId, occurredAt}) =>
    view.update('appointments', appointmentId, appointment =>
      canChangeAppointmentStatus(appointment.status, status)
        ? {status, events: appendOnce(appointment.events, {id, kind: status, text: reason, at: occurredAt, by: userId})}
        : {},
    ),
  describe: ({appointmentId, status}, records, t) => ({
    icon: 'hammer-wrench',
    title: t('jobs.commands.changeStatus', {
      ...getNameOptions(records, appointmentId),
      change: t(`jobs.events.${status}`),
    }),
  }),
});

export const addJobNote = defineCommand<{id: string; appointmentId: string; text: string}>({
  type: 'appointment.addNote',
  buildRequest: ({id, appointmentId, text}, {occurredAt}) => ({
    method: 'POST',
    url: `/appointments/${appointmentId}/notes`,
    body: {id, text, occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, appointmentId, text}, {userId, occurredAt}) =>
    view.update('appointments', appointmentId, ({events}) => ({
      events: appendOnce(events, {id, kind: 'note', text, at: occurredAt, by: userId}),
    })),
  describe: ({appointmentId}, records, t) => ({
    icon: 'note-text-outline',
    title: t('jobs.commands.addNote', getNameOptions(records, appointmentId)),
  }),
});

/** Until the upload ends, the photo's `url` is its path on the device. */
export const addJobPhoto = defineCommand<{id: string; appointmentId: string; photoPath: string}>({
  type: 'appointment.addPhoto',
  buildRequest: ({id, appointmentId, photoPath}, {occurredAt}) => ({
    method: 'POST',
    url: `/appointments/${appointmentId}/photos`,
    body: {id, occurredAt},
    attachmentPath: photoPath,
  }),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, appointmentId, photoPath}, {userId, occurredAt}) =>
    view.update('appointments', appointmentId, ({photos}) => ({
      photos: appendOnce(photos, {id, url: photoPath, at: occurredAt, by: userId}),
    })),
  describe: ({appointmentId}, records, t) => ({
    icon: 'image-outline',
    title: t('jobs.commands.addPhoto', getNameOptions(records, appointmentId)),
  }),
});

export const signOffJob = defineCommand<{appointmentId: string; signature: Signature}>({
  type: 'appointment.signOff',
  buildRequest: ({appointmentId, signature}, {occurredAt}) => ({
    method: 'POST',
    url: `/appointments/${appointmentId}/sign-off`,
    body: {signature, occurredAt},
  }),
  getWrittenIds: ({appointmentId}) => [appointmentId],
  apply: (view, {appointmentId, signature}, {occurredAt}) =>
    view.update('appointments', appointmentId, ({signOff}) => ({signOff: signOff ?? {signature, at: occurredAt}})),
  describe: ({signature}, _records, t) => ({
    icon: 'draw',
    title: t('jobs.commands.signOff', {name: signature.signerName}),
  }),
});
