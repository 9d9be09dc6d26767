import {expect, test} from 'vitest';
import {ROLES} from '../src/domain/permissions.ts';
import {ROUTE_CASES} from './routeCases/index.ts';
import {createRouteFixture} from './routeCases/routeFixture.ts';
import {
  getValueAt,
  listKeyPaths,
  replaceValueAt,
  ROUTES,
  sendAndRollBack,
  startIsolatedServer,
} from './routeCases/routeRequests.ts';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const CASES = ROUTES.filter(route => ROUTE_CASES[route.operationId]).map(route => ({
  route,
  ...ROUTE_CASES[route.operationId],
}));
const AUTHENTICATED_CASES = CASES.filter(({scope}) => scope !== 'public');

async function createMatrixFixture() {
  const server = await startIsolatedServer();
  const fixture = await createRouteFixture(server);
  return {
    fixture,
    addOtherBusiness: () => createRouteFixture(server),
    /** The outcome is 'success' or the error status. `label` names the request in a failed assertion. */
    async send(route, input, client) {
      const {status, text} = await sendAndRollBack(server, route, input, client);
      const label = `${route.operationId} as ${client?.user.role}: ${text.slice(0, 200)}`;
      return {outcome: status < 400 ? 'success' : status, text, label};
    },
  };
}

test('every declared route has an expectation in test/routeCases', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(ROUTES.map(route => route.operationId).sort());
});

test('without a token only public routes succeed', async () => {
  const {fixture, send} = await createMatrixFixture();

  for (const {route, scope, buildInput} of CASES) {
    const {outcome, label} = await send(route, buildInput(fixture, 'admin'));
    expect.soft(outcome, label).toBe(scope === 'public' ? 'success' : 401);
  }
});

test.each(ROLES)('%s succeeds on the expected routes and gets 403 on all others', async role => {
  const {fixture, send} = await createMatrixFixture();

  for (const {route, roles, buildInput} of AUTHENTICATED_CASES) {
    const {outcome, label} = await send(route, buildInput(fixture, role), fixture.clients[role]);
    expect.soft(outcome, label).toBe(roles.includes(role) ? 'success' : 403);
  }
});

test('staff of another location reach only what the whole business shares', async () => {
  const {fixture, send} = await createMatrixFixture();

  for (const {route, roles, scope, buildInput} of AUTHENTICATED_CASES) {
    for (const role of roles.filter(candidate => candidate !== 'admin')) {
      const {outcome, text, label} = await send(route, buildInput(fixture, role), fixture.remoteClients[role]);
      expect.soft(outcome, label).toBeOneOf(scope === 'locationRecord' ? [403, 404] : ['success']);
      if (scope === 'locationList') {
        expect.soft(JSON.parse(text).items, label).toEqual([]);
      }
    }
  }
});

test("another business's Admin gets 404 for a record, and no id of this business from any other route", async () => {
  const {fixture, addOtherBusiness, send} = await createMatrixFixture();
  const ownIds = new Set((await fixture.adminClient.post('/sync/pull', {cursors: {}})).text.match(UUID_PATTERN));
  const {adminClient: otherAdminClient} = await addOtherBusiness();

  for (const {route, scope, buildInput} of AUTHENTICATED_CASES) {
    const {outcome, text, label} = await send(route, buildInput(fixture, 'admin'), otherAdminClient);
    expect.soft(outcome, label).toBe(scope.endsWith('Record') ? 404 : 'success');
    if (outcome === 'success') {
      expect.soft(text.match(UUID_PATTERN)?.filter(id => ownIds.has(id)) ?? [], label).toEqual([]);
    }
  }
});

test('a request is refused when any one of its ids belongs to another business', async () => {
  const {fixture, addOtherBusiness, send} = await createMatrixFixture();
  const otherFixture = await addOtherBusiness();

  for (const {route, buildInput} of AUTHENTICATED_CASES.filter(({scope}) => scope.endsWith('Record'))) {
    const {params, query, body} = buildInput(fixture, 'admin');
    const idKeyPaths = listKeyPaths({params, query, body}).filter(keyPath => {
      const value = getValueAt({params, query, body}, keyPath);
      return typeof value === 'string' && value.match(UUID_PATTERN);
    });
    for (const keyPath of idKeyPaths) {
      const otherId = getValueAt(buildInput(otherFixture, 'admin'), keyPath);
      const input = replaceValueAt(buildInput(fixture, 'admin'), keyPath, otherId);
      const {outcome, label} = await send(route, input, fixture.adminClient);
      expect.soft(outcome, `${keyPath.join('.')} of ${label}`).toBeOneOf([404, 422]);
    }
  }
});
