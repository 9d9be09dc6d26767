import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createSaleFixture} from './support/business.ts';

const createRoom = (name, lengthInches = 120) => ({
  id: randomUUID(),
  name,
  rectangles: [{lengthInches, widthInches: 96, isSubtracted: false}],
});

async function createJobSiteFixture() {
  const {salesClient, customer} = await createSaleFixture();
  const saveJobSite = body =>
    salesClient.create(`/customers/${customer.id}/job-sites`, {address: '418 Larkspur Lane', ...body});
  return {saveJobSite, jobSite: await saveJobSite({rooms: [createRoom('Hall')]})};
}

test('adds rooms to the job site with the same address, however it is typed', async () => {
  const {saveJobSite} = await createJobSiteFixture();

  const jobSite = await saveJobSite({address: '418  larkspur lane', rooms: [createRoom('Bath')]});

  expect(jobSite.rooms.map(room => room.name)).toEqual(['Hall', 'Bath']);
});

test('replaces a room that is measured again', async () => {
  const {saveJobSite} = await createJobSiteFixture();

  const jobSite = await saveJobSite({rooms: [createRoom('Hall', 150)]});

  expect(jobSite.rooms).toMatchObject([{rectangles: [{lengthInches: 150}]}]);
});

test('removes a room', async () => {
  const {saveJobSite, jobSite} = await createJobSiteFixture();

  expect((await saveJobSite({removedRoomIds: [jobSite.rooms[0].id]})).rooms).toEqual([]);
});
