import {DEMO_API_KEY} from '../fakes/syncSystems.ts';
import type {SeedStep} from './demoDealer.ts';

/** Runs last, so that the first sync covers all of the demo data. */
export const seedConnections: SeedStep = async ({server, clients}) => {
  server.setClockOffset(0);
  for (const kind of ['pos', 'accounting']) {
    await clients.admin.send('PUT', `/integrations/${kind}`, {url: `${server.url}/dev/${kind}`, apiKey: DEMO_API_KEY});
  }
  await server.app.jobRunner.runDueJobs();
};
