import {pino} from 'pino';
import {serverModules} from '../../src/modules/index.ts';
import {startTestServer} from '../support/testServer.ts';

export const ROUTES = serverModules.flatMap(serverModule => serverModule.routes ?? []);

/** A server that makes no outbound call: it runs no background job, and no host name resolves. */
export async function startIsolatedServer() {
  const loggedErrors = [];
  const server = await startTestServer({
    logger: pino({level: 'error'}, {write: line => loggedErrors.push(JSON.parse(line))}),
    outboundOptions: {resolveHost: async () => []},
    settings: {trustProxy: 1},
  });
  await server.app.jobRunner.stop();
  return {...server, loggedErrors};
}

function encodeValue(value) {
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

function buildUrl(server, route, {params = {}, query = {}}) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(encodeValue(params[name]).toWellFormed()),
  );
  return `${server.url}${path}?${encodeFields(query)}`;
}

/** An array becomes a repeated field. */
function encodeFields(fields) {
  const entries = Object.entries(fields).flatMap(([name, value]) =>
    [value ?? []].flat().map(item => [name, encodeValue(item)]),
  );
  return new URLSearchParams(entries);
}

function encodeBody(route, {body = {}, file, signBody}) {
  if (route.bodyEncoding === 'multipart') {
    const formData = new FormData();
    encodeFields(body).forEach((value, name) => formData.append(name, value));
    formData.append('file', new Blob([file.content]), file.name);
    return {body: formData};
  }
  if (route.bodyEncoding === 'form') {
    return {body: encodeFields(body)};
  }
  const json = JSON.stringify(body);
  return {body: json, headers: {'content-type': 'application/json', ...signBody?.(json)}};
}

/** Sends `input` to `route` as `client`, then rolls the database back, so that every request meets the same data. */
export async function sendAndRollBack(server, route, input, client) {
  const {body, headers} = route.method === 'get' ? {} : encodeBody(route, input);
  const authorization = client && {authorization: `Bearer ${await client.getAccessToken()}`};
  server.database.connection.exec('BEGIN');
  try {
    const response = await fetch(buildUrl(server, route, input), {
      method: route.method.toUpperCase(),
      headers: {...headers, ...authorization, ...input.headers},
      body: route.method === 'get' ? undefined : (input.rawBody ?? body),
      redirect: 'manual',
    });
    return {status: response.status, text: await response.text()};
  } finally {
    server.database.connection.exec('ROLLBACK');
  }
}

/** Lists the key path of every value in `value`, at any depth. */
export function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.keys(value).flatMap(key => [[key], ...listKeyPaths(value[key]).map(keyPath => [key, ...keyPath])]);
}

export function getValueAt(value, keyPath) {
  return keyPath.reduce((parent, key) => parent?.[key], value);
}

/** Returns a copy of `value` with `replacement` at `keyPath`. A missing parent is created. */
export function replaceValueAt(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = key === '0' ? [...(value ?? [])] : {...value};
  copy[key] = replaceValueAt(value?.[key], remainingKeys, replacement);
  return copy;
}
