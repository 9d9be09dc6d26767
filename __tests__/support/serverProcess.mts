// Runs the dev server with no data in a child process, and prints its address.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startDevServer} from '../../dev/server/devServer.ts';

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'floorwright-jest-'));
const server = await startDevServer({dataDirectory});
process.on('disconnect', () => {
  rmSync(dataDirectory, {recursive: true});
  process.exit();
});
process.send(server.url);
