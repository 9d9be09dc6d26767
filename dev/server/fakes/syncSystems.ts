import {randomUUID} from 'node:crypto';
import express, {type Router} from 'express';
import {createBusinessContext, type Runtime} from '../../../server/src/context.ts';
import {scheduleSync} from '../../../server/src/modules/integrations/jobs.ts';
import {upsertIntegration} from '../../../server/src/modules/integrations/queries.ts';
import {disconnectIntegration} from '../../../server/src/modules/integrations/service.ts';
import {encryptSecret} from '../../../server/src/security/secrets.ts';
import type {FakeService} from './fakeService.ts';
import {parseFault} from './faults.ts';
import {FakeSyncSystem} from './syncSystem.ts';
import {renderSyncSystemPage} from './syncSystemPage.ts';

export const DEMO_API_KEY = 'demo-api-key';
const TAX_RATE = 0.0825;

/** The fake starts empty and its port may have changed, so businesses that use it connect anew. */
function reconnectBusinesses(runtime: Runtime, {kind}: FakeSyncSystem, url: string): void {
  const rows = runtime.database.listRows<{businessId: string}>(
    'SELECT business_id AS businessId FROM integrations WHERE kind = ? AND url LIKE ?',
    [kind, `%/dev/${kind}`],
  );
  for (const {businessId} of rows) {
    const context = createBusinessContext(runtime, businessId);
    disconnectIntegration(context, kind);
    upsertIntegration(context, kind, url, encryptSecret(runtime.settings.secretKey, DEMO_API_KEY));
    scheduleSync(context, kind);
  }
}

/** Serves the contract under `/dev/<kind>`, and at that address a page that shows the records and sets faults. */
function createSystemRouter(runtime: Runtime, kind: FakeSyncSystem['kind']): Router {
  const system = new FakeSyncSystem(kind, DEMO_API_KEY);
  const path = `/dev/${kind}`;
  const url = runtime.settings.publicUrl + path;
  const parseForm = express.urlencoded({extended: false});
  reconnectBusinesses(runtime, system, url);

  return express
    .Router()
    .get(path, (_request, response) => void response.send(renderSyncSystemPage(system, url)))
    .post(`${path}/controls/fault`, parseForm, (request, response) => {
      system.fault = parseFault(request.body.fault);
      response.redirect(303, path);
    })
    .post(`${path}/controls/sale`, parseForm, (request, response) => {
      const [productId, locationId] = String(request.body.stockId).split(':');
      const qty = Number(request.body.qty);
      const price = system.listItems('products').find(product => product.id === productId)?.price;
      const amount = Number((qty * Number(price)).toFixed(2));
      const lines = [{productId, qty, amount, tax: Number((amount * TAX_RATE).toFixed(2))}];
      system.sales.push({id: `R-${randomUUID().slice(0, 8)}`, locationId, soldAt: new Date().toISOString(), lines});
      response.redirect(303, path);
    })
    .use(path, (request, response) => system.handleRequest(request, response));
}

export const createFakePos: FakeService = runtime => createSystemRouter(runtime, 'pos');

export const createFakeAccounting: FakeService = runtime => createSystemRouter(runtime, 'accounting');
