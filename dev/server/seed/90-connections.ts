import {DEMO_API_KEY} from '../fakes/syncSystems.ts';
import type {SeedStep} from './demoDealer.ts';

/** Runs after the steps that create records, so that the first sync covers them all. */
export const seedConnections: SeedStep = async ({server, clients}) => {
  server.setClockOffset(0);
  for (const kind of ['pos', 'accounting']) {
    await clients.admin.send('PUT', `/integrations/${kind}`, {url: `${server.url}/dev/${kind}`, apiKey: DEMO_API_KEY});
  }
  await server.app.jobRunner.runDueJobs();
};
