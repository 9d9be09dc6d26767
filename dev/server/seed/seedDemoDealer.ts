import {ROLES, type Role} from '../../../server/src/domain/permissions.ts';
import {addDaysToDate, getLocalDate, getStartOfDay, MILLISECONDS_PER_DAY} from '../../../server/src/domain/time.ts';
import type {SessionTokens} from '../../../server/src/modules/sessions/schemas.ts';
import {createApiClient, type ApiClient} from '../apiClient.ts';
import type {DevServer} from '../devServer.ts';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../logins.ts';
import {DEMO_TIME_ZONE, type DemoDealer} from './demoDealer.ts';
import {seedSteps} from './index.ts';

const BUSINESS_AGE_DAYS = 100;
const MILLISECONDS_PER_HOUR = 3_600_000;

function getTime(dayOffset: number, hour: number): string {
  const date = addDaysToDate(getLocalDate(new Date().toISOString(), DEMO_TIME_ZONE), dayOffset);
  return new Date(Date.parse(getStartOfDay(date, DEMO_TIME_ZONE)) + hour * MILLISECONDS_PER_HOUR).toISOString();
}

function findOrThrow<Item>(items: Item[], field: keyof Item, value: string): Item {
  const item = items.find(candidate => candidate[field] === value);
  if (!item) {
    throw new Error(`The demo data has no record with ${String(field)}=${value}`);
  }
  return item;
}

async function createBusiness(server: DevServer): Promise<Pick<DemoDealer, 'clients' | 'userIds' | 'locationIds'>> {
  const publicClient = createApiClient(server.url);
  const clients = Object.fromEntries(
    ROLES.map(role => [role, createApiClient(server.url, DEMO_LOGINS[role].email)]),
  ) as Record<Role, ApiClient>;
  const {user} = await publicClient.post<SessionTokens>('/auth/register-business', {
    ...DEMO_LOGINS.admin,
    businessName: 'Riverside Floors',
    locationName: 'Riverside Showroom',
    password: DEMO_PASSWORD,
    timeZone: DEMO_TIME_ZONE,
    taxRate: 0.0825,
  });
  const addLocation = async (name: string, address: string, taxRate: number) =>
    (await clients.admin.post('/locations', {name, address, taxRate, timeZone: DEMO_TIME_ZONE})).id;
  const locationIds = {
    showroom: user.locationIds[0] ?? '',
    warehouse: await addLocation('North Warehouse', '88 Depot Way, Fairview', 0.0825),
    outlet: await addLocation('Oak Hill Outlet', '2140 Ridge Road, Oak Hill', 0.0775),
  };
  const addUser = async (role: Role) => {
    const {name, email} = DEMO_LOGINS[role];
    const {link} = await clients.admin.post<{link: string}>('/invites', {
      email,
      role,
      locationIds: Object.values(locationIds),
    });
    const invitation = {token: link.split('/').at(-1), name, password: DEMO_PASSWORD};
    return (await publicClient.post<SessionTokens>('/auth/accept-invite', invitation)).user.id;
  };
  const userIds = {
    admin: user.id,
    sales: await addUser('sales'),
    inventory: await addUser('inventory'),
    installer: await addUser('installer'),
  };
  return {clients, userIds, locationIds};
}

export async function seedDemoDealer(server: DevServer): Promise<DemoDealer> {
  server.setClockOffset(-BUSINESS_AGE_DAYS * MILLISECONDS_PER_DAY);
  const dealer: DemoDealer = {
    ...(await createBusiness(server)),
    server,
    products: [],
    customers: [],
    getProduct: sku => findOrThrow(dealer.products, 'sku', sku),
    getCustomerId: name => findOrThrow(dealer.customers, 'name', name).id,
    buildDocument: (customerName, quantitiesBySku) => ({
      customerId: dealer.getCustomerId(customerName),
      locationId: dealer.locationIds.showroom,
      lines: Object.entries(quantitiesBySku).map(([sku, requestedQty]) => {
        const {id, coveragePerBox} = dealer.getProduct(sku);
        return {productId: id, requestedQty, wastePercent: coveragePerBox ? 8 : 0};
      }),
    }),
    getTime,
    setClock: (dayOffset, hour = 10) =>
      server.setClockOffset(Math.min(0, Date.parse(getTime(dayOffset, hour)) - Date.now())),
  };
  for (const seedStep of seedSteps) {
    await seedStep(dealer);
    server.setClockOffset(0);
  }
  await server.app.jobRunner.runDueJobs();
  return dealer;
}
