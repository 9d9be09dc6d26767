import {expect, test} from 'vitest';
import {createJobFixture} from './support/jobs.ts';

async function createChecklistFixture() {
  const fixture = await createJobFixture();
  const {salesClient, locationId, job} = fixture;
  return {
    ...fixture,
    task: await salesClient.create('/tasks', {title: 'Test moisture', locationId, appointmentId: job.id}),
  };
}

test('shows an inventory user only their own tasks', async () => {
  const {salesClient, locationId, addUser} = await createChecklistFixture();
  const inventoryClient = await addUser('inventory');
  await salesClient.create('/tasks', {
    title: 'Count tile',
    locationId,
    assigneeId: inventoryClient.user.id,
    dueDate: '2027-03-01',
  });

  const {body} = await inventoryClient.get('/tasks');

  expect(body.items).toMatchObject([{title: 'Count tile', dueDate: '2027-03-01'}]);
});

test("lets a job's assignee complete its checklist item", async () => {
  const {installerClient, task} = await createChecklistFixture();

  const {completedAt} = await installerClient.create(`/tasks/${task.id}/complete`, {
    occurredAt: '2027-02-20T14:00:00Z',
  });

  expect(completedAt).toBe('2027-02-20T14:00:00.000Z');
});

test('reopens a completed task', async () => {
  const {installerClient, task} = await createChecklistFixture();
  await installerClient.create(`/tasks/${task.id}/complete`);

  const {completedAt} = await installerClient.create(`/tasks/${task.id}/reopen`);

  expect(completedAt).toBeNull();
});

test("refuses to complete another installer's task", async () => {
  const {addUser, task} = await createChecklistFixture();
  const otherInstaller = await addUser('installer');

  const response = await otherInstaller.post(`/tasks/${task.id}/complete`);

  expect(response.status).toBe(403);
});

test('sends the checklist to a new assignee of the job', async () => {
  const {salesClient, addUser, job, task} = await createChecklistFixture();
  const newInstaller = await addUser('installer');
  const {cursors} = await newInstaller.create('/sync/pull', {cursors: {}});
  await salesClient.patch(`/appointments/${job.id}`, {assigneeIds: [newInstaller.user.id]});

  const {changes} = await newInstaller.create('/sync/pull', {cursors});

  expect(changes.tasks.records).toMatchObject([{id: task.id}]);
});

test('rejects a task with neither an assignee nor a job', async () => {
  const {salesClient, locationId} = await createJobFixture();

  const response = await salesClient.post('/tasks', {title: 'Call back', locationId});

  expect(response.body.errors).toHaveProperty('assigneeId');
});
