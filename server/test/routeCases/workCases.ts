import {ALL, expectLocationList, expectLocationRecord, FIELD, SALES, SIGNATURE, targetRecord} from './routeCase.ts';

const targetOwnTask = ({tasksByRole}, role) => ({params: {id: tasksByRole[role].id}});

function targetOwnNotification({server, clients}, role) {
  return {params: server.database.getRow('SELECT id FROM notifications WHERE user_id = ?', [clients[role].user.id])};
}

export const WORK_CASES = {
  listAppointments: expectLocationList(FIELD),
  getAppointment: expectLocationRecord(FIELD, targetRecord('job')),
  createAppointment: expectLocationRecord(SALES, ({jobInput}) => ({body: jobInput})),
  updateAppointment: expectLocationRecord(
    SALES,
    targetRecord('job', ({jobInput: {orderId, assigneeIds}}) => ({orderId, assigneeIds})),
  ),
  cancelAppointment: expectLocationRecord(SALES, targetRecord('job')),
  startJob: expectLocationRecord(FIELD, targetRecord('job')),
  completeJob: expectLocationRecord(FIELD, targetRecord('startedJob')),
  reportJobProblem: expectLocationRecord(FIELD, targetRecord('startedJob', {reason: 'Wet subfloor'})),
  addJobNote: expectLocationRecord(FIELD, targetRecord('job', {text: 'Gate code 4411'})),
  addJobPhoto: expectLocationRecord(FIELD, ({job, photo}) => ({
    params: {id: job.id},
    file: {content: photo, name: 'room.jpg'},
  })),
  signOffJob: expectLocationRecord(FIELD, targetRecord('startedJob', {signature: SIGNATURE})),

  listTasks: expectLocationList(ALL),
  getTask: expectLocationRecord(ALL, targetOwnTask),
  createTask: expectLocationRecord(SALES, ({locationId, clients, customer, order, job}) => ({
    body: {
      title: 'Call back',
      locationId,
      assigneeId: clients.installer.user.id,
      customerId: customer.id,
      orderId: order.id,
      appointmentId: job.id,
    },
  })),
  updateTask: expectLocationRecord(SALES, (fixture, role) => ({
    ...targetOwnTask(fixture, role),
    body: {assigneeId: fixture.clients.installer.user.id, customerId: fixture.customer.id, orderId: fixture.order.id},
  })),
  completeTask: expectLocationRecord(ALL, targetOwnTask),
  reopenTask: expectLocationRecord(ALL, targetOwnTask),

  listNotifications: expectLocationList(ALL),
  getNotification: expectLocationRecord(ALL, targetOwnNotification),
  readNotification: expectLocationRecord(ALL, targetOwnNotification),
};
