import {rmSync} from 'node:fs';
import {startDevServer} from '../../dev/server/devServer.ts';
import {seedDemoDealer} from '../../dev/server/seed/seedDemoDealer.ts';

export const DEMO_DATA_DIRECTORY = 'dev/.build/demo-data';

/** Seeds the demo dealer once. Each test starts from a copy. */
export default async function seedDemoData() {
  rmSync(DEMO_DATA_DIRECTORY, {recursive: true, force: true});
  const server = await startDevServer({dataDirectory: DEMO_DATA_DIRECTORY});
  try {
    await seedDemoDealer(server);
  } finally {
    await server.stop();
  }
}
