import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import request from 'supertest';
import {onTestFinished} from 'vitest';
import {PASSWORD} from './business.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the production build without the type check, which `npm run typecheck` covers. */
export function buildServer() {
  const result = spawnSync('npm', ['run', 'build', '--', '--noCheck'], {cwd: SERVER_DIRECTORY, encoding: 'utf8'});
  if (result.status !== 0) {
    throw new Error(`The build failed: ${result.stdout}`);
  }
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'floorwright-test-'));
  onTestFinished(() => rmSync(directory, {recursive: true, force: true}));
  return directory;
}

export function createEnvironment(overrides = {}) {
  return {
    PORT: '0',
    SECRET_KEY: 'a-secret-key-for-tests-of-32-characters',
    DATA_DIRECTORY: createTemporaryDirectory(),
    ...overrides,
  };
}

/** Runs a file of the build to its end. */
export function runBuiltScript(fileName, commandArguments, environment) {
  return spawnSync(process.execPath, [`dist/${fileName}`, ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    encoding: 'utf8',
  });
}

/** Starts the production build as a child process and resolves when it listens. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logEntries = [];
  const stop = signal => {
    child.kill(signal);
    return exitCode;
  };
  onTestFinished(() => stop('SIGKILL'));
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Listening') {
        resolve(entry.address.port);
      }
    });
    exitCode.then(code => reject(new Error(`The server exited with code=${code}: ${JSON.stringify(logEntries)}`)));
  });
  return {url: `http://127.0.0.1:${port}`, logEntries, stop};
}

/** Registers a business with a customer and a stocked product. `post` throws unless the request succeeds. */
export async function seedBusiness(url) {
  const {body: tokens} = await request(url).post('/auth/register-business').send({
    businessName: 'Test Floors',
    locationName: 'Showroom',
    name: 'Ada Admin',
    email: 'ada@example.com',
    password: PASSWORD,
    timeZone: 'America/New_York',
  });
  async function post(serverUrl, routePath, body = {}) {
    const response = await request(serverUrl).post(routePath).auth(tokens.accessToken, {type: 'bearer'}).send(body);
    if (!response.ok) {
      throw new Error(`POST ${routePath} answered status=${response.status}: ${response.text}`, {cause: response});
    }
    return response.body;
  }
  const [locationId] = tokens.user.locationIds;
  const customer = await post(url, '/customers', {name: 'Maya Okafor'});
  const product = await post(url, '/products', {
    sku: 'FL-100',
    name: 'Oak Plank',
    manufacturer: 'Mill',
    category: 'Hardwood',
    unit: 'sqft',
    price: 5,
  });
  const movementInput = {productId: product.id, locationId, delta: 5, note: 'Count'};
  await post(url, '/stock/movements', {...movementInput, delta: 500_000});
  const orderInput = {customerId: customer.id, locationId, lines: [{productId: product.id, requestedQty: 10}]};
  return {tokens, post, orderInput, movementInput};
}
