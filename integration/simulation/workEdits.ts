import {randomUUID} from 'node:crypto';
import {addJobNote, addJobPhoto} from '../../src/features/appointments/commands.ts';
import {createLead, moveLead} from '../../src/features/leads/commands.ts';
import {createTask, setTaskCompletion, updateTask} from '../../src/features/tasks/commands.ts';
import {createFieldUpdate} from '../../src/sync/fieldUpdate.ts';

export const WORK_EDITS = {
  addJobNote: ({dealer, marker}) => ({
    command: addJobNote({id: randomUUID(), appointmentId: dealer.job.id, text: marker}),
    effect: ['appointment_events', 'text', marker],
  }),

  async addJobPhoto({dealer, device}) {
    const id = randomUUID();
    return {
      command: addJobPhoto({id, appointmentId: dealer.job.id, photoPath: await device.takePhoto()}),
      effect: ['appointment_photos', 'id', id],
    };
  },

  createLead({dealer, marker, pickRecord}) {
    const customerId = (pickRecord('customers') ?? dealer.customer).id;
    const lead = {id: randomUUID(), customerId, locationId: dealer.locationId, source: 'Walk-in', value: 500};
    return {command: createLead({...lead, notes: marker}), effect: ['leads', 'notes', marker]};
  },

  loseLead({marker, pickRecord}) {
    const lead = pickRecord('leads', ({stage}) => stage !== 'lost');
    return (
      lead && {
        command: moveLead({id: lead.id, stage: 'lost', lostReason: marker}),
        effect: ['update_log', 'value', marker],
      }
    );
  },

  createTask({dealer, random, marker}) {
    const id = randomUUID();
    const {admin, sales, inventory} = dealer.userIds;
    const links = {locationId: dealer.locationId, customerId: null, orderId: null, appointmentId: null};
    const assigneeId = random.pickItem([admin, sales, inventory]);
    return {command: createTask({...links, id, title: marker, assigneeId, dueDate: null}), effect: ['tasks', 'id', id]};
  },

  renameTask({marker, pickRecord}) {
    const task = pickRecord('tasks');
    return (
      task && {command: updateTask(createFieldUpdate(task, {title: marker})), effect: ['update_log', 'value', marker]}
    );
  },

  completeTask({pickRecord}) {
    const task = pickRecord('tasks', ({completedAt}) => completedAt === null);
    return (
      task && {
        command: setTaskCompletion({id: task.id, isCompleted: true}),
        effect: ['tasks', 'completed_at IS NOT NULL AND id', task.id],
        isShared: true,
      }
    );
  },
};
