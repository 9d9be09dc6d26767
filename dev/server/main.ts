import {existsSync, rmSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {startDevServer} from './devServer.ts';
import {seedDemoDealer} from './seed/seedDemoDealer.ts';

const PREVIEW_URL = 'http://localhost:8081/';
const dataDirectory = fileURLToPath(new URL('../.data', import.meta.url));
// Written last, so that an interrupted seed starts again from nothing.
const seededMarkerPath = `${dataDirectory}/seeded`;

const isSeeded = existsSync(seededMarkerPath);
if (!isSeeded) {
  rmSync(dataDirectory, {recursive: true, force: true});
}
const server = await startDevServer({
  dataDirectory,
  appUrl: PREVIEW_URL,
  host: process.env.HOST,
  port: Number(process.env.PORT ?? 4000),
});
if (!isSeeded) {
  console.log('Creating the demo dealer…');
  await seedDemoDealer(server);
  writeFileSync(seededMarkerPath, '');
}
console.log(`
Preview:      ${PREVIEW_URL}preview
API:          ${server.url}
Inbox:        ${server.url}/dev/inbox
Test logins:  dev/server/logins.ts
To reset the demo data, stop the server and delete dev/.data.
`);
