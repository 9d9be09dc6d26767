import sharp from 'sharp';
import {createOrderFixture} from './business.ts';

export const JOB_SIGNATURE = {signerName: 'Maya Okafor', path: 'M10 10L90 40'};

export function createPhoto() {
  return sharp({create: {width: 8, height: 8, channels: 3, background: 'tan'}})
    .jpeg()
    .toBuffer();
}

/** An order with one installation, assigned to `installerClient`. */
export async function createJobFixture(options = {}) {
  const fixture = await createOrderFixture(options);
  const installerClient = await fixture.addUser('installer');
  const jobInput = {
    type: 'installation',
    customerId: fixture.customer.id,
    locationId: fixture.locationId,
    orderId: fixture.order.id,
    address: '92 Quarry Road',
    start: '2027-03-15T13:00:00.000Z',
    end: '2027-03-15T19:00:00.000Z',
    assigneeIds: [installerClient.user.id],
  };
  return {...fixture, installerClient, jobInput, job: await fixture.salesClient.create('/appointments', jobInput)};
}
