import {expect, test} from 'vitest';
import {createJobFixture} from './support/jobs.ts';

/** A job and a task of `installerClient`, whose device has pulled both. */
async function createSyncedInstallerFixture() {
  const fixture = await createJobFixture();
  const {salesClient, installerClient, locationId, job} = fixture;
  const taskInput = {title: 'Call back', locationId, assigneeId: installerClient.user.id};
  const task = await salesClient.create('/tasks', taskInput);
  const checklistItem = await salesClient.create('/tasks', {title: 'Sweep', locationId, appointmentId: job.id});
  const otherInstallerId = (await fixture.addUser('installer')).user.id;
  const {cursors} = await installerClient.create('/sync/pull', {cursors: {}});
  const pullChanges = async () => (await installerClient.create('/sync/pull', {cursors})).changes;
  return {...fixture, taskInput, task, checklistItem, otherInstallerId, pullChanges};
}

test("sends an installer no id of another installer's job, task or notification", async () => {
  const {salesClient, jobInput, taskInput, otherInstallerId, pullChanges} = await createSyncedInstallerFixture();
  await salesClient.create('/appointments', {...jobInput, assigneeIds: [otherInstallerId]});
  await salesClient.create('/tasks', {...taskInput, assigneeId: otherInstallerId});

  const emptyPage = {records: [], deletedIds: []};
  expect(await pullChanges()).toMatchObject({appointments: emptyPage, tasks: emptyPage, notifications: emptyPage});
});

test('sends the tombstone of a reassigned task to its former assignee', async () => {
  const {salesClient, task, otherInstallerId, pullChanges} = await createSyncedInstallerFixture();
  await salesClient.patch(`/tasks/${task.id}`, {assigneeId: otherInstallerId});

  expect((await pullChanges()).tasks.deletedIds).toEqual([task.id]);
});

test("sends the tombstones of a reassigned job's checklist to its former assignee", async () => {
  const {salesClient, job, checklistItem, otherInstallerId, pullChanges} = await createSyncedInstallerFixture();
  await salesClient.patch(`/appointments/${job.id}`, {assigneeIds: [otherInstallerId]});

  expect((await pullChanges()).tasks.deletedIds).toEqual([checklistItem.id]);
});
