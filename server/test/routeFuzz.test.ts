import fc from 'fast-check';
import {expect, test} from 'vitest';
import {z} from 'zod';
import {LIMITS} from '../src/domain/limits.ts';
import {ROUTE_CASES} from './routeCases/index.ts';
import {createRouteFixture} from './routeCases/routeFixture.ts';
import {
  listKeyPaths,
  replaceValueAt,
  ROUTES,
  sendAndRollBack,
  startIsolatedServer,
} from './routeCases/routeRequests.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const MUTATIONS_PER_ROUTE = Number(process.env.FUZZ_MUTATION_COUNT ?? 30);
const TIMEOUT_MS = 10_000 * MUTATIONS_PER_ROUTE;

const NUMBERS = [0, -1, 0.0001, 1e-9, 0.3, 100, 999_999.9999, 1e6, -1e6, 1e9, 2 ** 53, 1e308];
const TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '🪵'.repeat(99),
  `"'%_*\\`,
  '<b>',
  '../..',
  '__proto__',
  'constructor',
  'NaN',
  '1e999',
  'x'.repeat(6000),
];
const TIMES = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '2027-02-20T00:00:00+23:59',
];
const OTHER_VALUES = [
  undefined,
  null,
  true,
  [],
  [null],
  [[]],
  ['a', 'b'],
  {},
  {toString: 1},
  '00000000-0000-4000-8000-000000000000',
];
const FIELD_VALUE = fc.constantFrom(...NUMBERS, ...TEXTS, ...TIMES, ...OTHER_VALUES);

const JSON_HEADERS = {'content-type': 'application/json'};
const MALFORMED_ENVELOPES = [
  ...['', '{"name":', 'null', '[]', '{"__proto__":{"role":"admin"}}'].map(rawBody => ({
    rawBody,
    headers: JSON_HEADERS,
  })),
  {
    rawBody: `{"base":{"name":${'['.repeat(20_000)}${']'.repeat(20_000)}}}`,
    headers: {...JSON_HEADERS, 'idempotency-key': 'key'},
  },
  {rawBody: 'text', headers: {'content-type': 'text/plain'}},
  {rawBody: '{}', headers: {'content-type': 'application/json; charset=unknown'}},
  {rawBody: 'not gzip', headers: {...JSON_HEADERS, 'content-encoding': 'gzip'}},
  {rawBody: '--a\r\ntruncated', headers: {'content-type': 'multipart/form-data; boundary=a'}},
  {rawBody: 'no boundary', headers: {'content-type': 'multipart/form-data'}},
  {headers: {'idempotency-key': 'k'.repeat(1000)}},
];
const MALFORMED_FILES = ['', '\xff\xd8\xff\xe0 truncated', 'PK\x03\x04 truncated', 'name,"unclosed\n\0'].map(text =>
  Buffer.from(text, 'latin1'),
);

/** Lists the key path of every field that `jsonSchema` declares, optional ones included. */
function listDeclaredKeyPaths(jsonSchema, definitions = jsonSchema.$defs) {
  const schema = jsonSchema.$ref ? definitions[jsonSchema.$ref.split('/').at(-1)] : jsonSchema;
  const children = Object.entries(schema.items ? {0: schema.items} : (schema.properties ?? {}));
  return [
    ...(schema.anyOf ?? []).flatMap(option => listDeclaredKeyPaths(option, definitions)),
    ...children.flatMap(([key, child]) => [
      [key],
      ...listDeclaredKeyPaths(child, definitions).map(keyPath => [key, ...keyPath]),
    ]),
  ];
}

function listFieldKeyPaths(route, input) {
  return ['params', 'query', 'body'].flatMap(part => {
    const jsonSchema = route[part] ? z.toJSONSchema(route[part], {io: 'input', unrepresentable: 'any'}) : {};
    return [...listKeyPaths(input[part]), ...listDeclaredKeyPaths(jsonSchema)].map(keyPath => [part, ...keyPath]);
  });
}

/** Calls `listInputs(route, validInput, routeIndex)` for every route and returns the responses to those inputs. */
async function sendToEveryRoute(listInputs) {
  const server = await startIsolatedServer();
  const fixture = await createRouteFixture(server);
  const results = [];
  for (const [routeIndex, route] of ROUTES.entries()) {
    const validInput = ROUTE_CASES[route.operationId]?.buildInput(fixture, 'admin') ?? {};
    for (const input of listInputs(route, validInput, routeIndex)) {
      // A new client address and token for each request keep the rate limiters from answering instead of the route.
      const headers = {
        ...input.headers,
        'x-forwarded-for': `10.0.${(results.length >> 8) % 256}.${results.length % 256}`,
      };
      server.setTime(Date.parse('2027-02-20T15:00:00Z') + results.length * 1000);
      const {status} = await sendAndRollBack(server, route, {...input, headers}, fixture.adminClient);
      const error = server.loggedErrors.splice(0)[0]?.err.stack.split('\n', 3).join();
      results.push({operationId: route.operationId, status, error, mutation: input.mutation});
    }
  }
  return results;
}

function listServerErrors(results) {
  return results.filter(({status}) => status >= 500);
}

test('no route answers 5xx when one field has an extreme value or a wrong type', {timeout: TIMEOUT_MS}, async () => {
  const results = await sendToEveryRoute((route, validInput, routeIndex) => {
    const keyPaths = listFieldKeyPaths(route, validInput);
    if (keyPaths.length === 0) {
      return [];
    }
    const mutations = fc.tuple(fc.constantFrom(...keyPaths), FIELD_VALUE);
    return fc
      .sample(mutations, {seed: SEED + routeIndex, numRuns: MUTATIONS_PER_ROUTE, unbiased: true})
      .map(([keyPath, value]) => ({
        ...replaceValueAt(validInput, keyPath, value),
        mutation: `${keyPath.join('.')}=${JSON.stringify(value)?.slice(0, 40)}`,
      }));
  });

  expect(listServerErrors(results)).toEqual([]);
});

test('no route answers 5xx to a malformed body', {timeout: TIMEOUT_MS}, async () => {
  const results = await sendToEveryRoute((route, validInput) =>
    (route.method === 'get' ? [] : MALFORMED_ENVELOPES).map((envelope, index) => ({
      ...validInput,
      ...envelope,
      mutation: `envelope ${index}`,
    })),
  );

  expect(listServerErrors(results)).toEqual([]);
});

test('no route answers 5xx to a malformed file', async () => {
  const results = await sendToEveryRoute((_route, validInput) =>
    (validInput.file ? MALFORMED_FILES : []).map((content, index) => ({
      ...validInput,
      file: {...validInput.file, content},
      mutation: `file ${index}`,
    })),
  );

  expect(listServerErrors(results)).toEqual([]);
});

test('every route that reads a body answers 413 past the size limit', async () => {
  const oversizedFile = {content: Buffer.alloc(LIMITS.uploadBytes + 1), name: 'large.bin'};
  const oversizedBody = {notes: 'x'.repeat(1024 * 1024)};

  const results = await sendToEveryRoute((route, validInput) =>
    route.method === 'get'
      ? []
      : [validInput.file ? {...validInput, file: oversizedFile} : {...validInput, body: oversizedBody}],
  );

  expect(results.filter(({status}) => status !== 413)).toEqual([]);
});
