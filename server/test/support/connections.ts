import {once} from 'node:events';
import {createServer} from 'node:http';
import {onTestFinished} from 'vitest';
import {FakeSyncSystem} from '../../../dev/server/fakes/syncSystem.ts';
import {createOrderFixture} from './business.ts';
import {startTestServer} from './testServer.ts';

export const API_KEY = 'test-api-key';

export async function resolveToLoopback() {
  return [{address: '127.0.0.1', family: 4}];
}

export async function startFakeSystem(kind) {
  const system = new FakeSyncSystem(kind, API_KEY);
  const httpServer = createServer((request, response) => system.handleRequest(request, response));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return {system, port: httpServer.address().port};
}

/** A $972 order and 500 sq ft of stock, with a fake system of `kind`. `connect` applies `fault`, connects and syncs. */
export async function createConnectionFixture(kind) {
  const outboundOptions = {resolveHost: resolveToLoopback, timeoutMs: 10_000};
  const server = await startTestServer({settings: {allowedPrivateHosts: ['system.test']}, outboundOptions});
  const fixture = await createOrderFixture({server, onHand: 500});
  const {system, port} = await startFakeSystem(kind);
  const {adminClient} = fixture;
  const url = `http://system.test:${port}`;

  function setFault(fault) {
    system.fault = fault;
    outboundOptions.timeoutMs = fault === 'timeout' ? 50 : 10_000;
  }

  return {
    ...fixture,
    system,
    url,
    setFault,
    async connect(fault = null) {
      setFault(fault);
      await adminClient.put(`/integrations/${kind}`, {url, apiKey: API_KEY});
      await server.runDueJobs();
    },
    async syncNow() {
      await adminClient.create(`/integrations/${kind}/sync`);
      await server.runDueJobs();
    },
    async getIntegration() {
      return (await adminClient.get('/integrations')).body.items.find(item => item.kind === kind);
    },
    async listLog(status) {
      return (await adminClient.get(`/integrations/${kind}/log?status=${status}`)).body.items;
    },
  };
}
