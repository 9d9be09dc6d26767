import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/server/logins.ts';
import {TAB_NAMES_BY_ROLE} from '../support/device.ts';
import {createBusiness} from '../support/newBusiness.ts';
import {defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';

const THUMBNAIL_PREFETCH_MS = 4000;

async function captureTabs({device, capture}, role = 'admin', {reloadsEachTab = false} = {}) {
  for (const tabName of TAB_NAMES_BY_ROLE[role]) {
    if (reloadsEachTab) {
      await device.page.reload();
    }
    await device.openTab(tabName);
    await capture(tabName.toLowerCase().replace(' ', '-'));
  }
}

/** Signs in while `handlePull` answers the change feed, so that the first sync never ends. */
async function signInWithoutSync(device, role, handlePull) {
  await device.page.route('**/sync/pull', handlePull);
  await device.fill('Email', DEMO_LOGINS[role].email);
  await device.fill('Password', DEMO_PASSWORD);
  await device.press('Sign in');
  await device.page.getByRole('tab').first().waitFor();
}

defineScreenshots('empty', undefined, async context => {
  await createBusiness(context.device);
  await captureTabs(context);
});

for (const role of Object.keys(TAB_NAMES_BY_ROLE)) {
  defineScreenshots(`loading/${role}`, undefined, async context => {
    await context.device.page.route(/\/reports\/\w+\?/, () => undefined);
    await signInWithoutSync(context.device, role, () => undefined);
    // The held request times out after 15 s, which ends the loading state.
    await captureTabs(context, role, {reloadsEachTab: true});
  });

  defineScreenshots(`unavailable/${role}`, undefined, async context => {
    await signInWithoutSync(context.device, role, route => route.abort());
    await captureTabs(context, role);
  });

  defineScreenshots(`offline/${role}`, role, async context => {
    await context.device.page.waitForTimeout(THUMBNAIL_PREFETCH_MS);
    await context.device.goOffline();
    await captureTabs(context, role);
  });

  defineLongTextScreenshots(`long-text/${role}`, role, context => captureTabs(context, role));
}

defineScreenshots('not-permitted', 'installer', async ({device, capture, api}) => {
  for (const listName of ['quotes', 'orders', 'transfers']) {
    const [record] = await api.listItems(`/${listName}`);
    await device.openLink(`floorwright://${listName}/${record.id}`);
    await device.expectText('Your role can’t open this');
    await capture(`${listName}-link`);
    await device.press('Back');
  }

  const jobs = await api.listItems('/appointments');
  const ownJobIds = (await api.installer.get('/appointments')).items.map(({id}) => id);
  await device.openLink(`floorwright://jobs/${jobs.find(({id}) => !ownJobIds.includes(id)).id}`);
  await capture('job-of-another-installer');
});

defineScreenshots('not-permitted', 'sales', async ({device, capture, api}) => {
  const warehouse = await api.getLocation('North Warehouse');
  const salesUser = (await api.listItems('/users')).find(({email}) => email === DEMO_LOGINS.sales.email);
  const showroomId = (await api.getLocation()).id;
  await api.admin.send('PATCH', `/users/${salesUser.id}`, {locationIds: [showroomId]});
  const document = {
    customerId: (await api.getCustomer('Joon Park')).id,
    locationId: warehouse.id,
    lines: [{productId: (await api.getProduct('HW-1010')).id, requestedQty: 100}],
  };
  for (const listName of ['quotes', 'orders']) {
    const {id} = await api.admin.post(`/${listName}`, document);
    await device.openLink(`floorwright://${listName}/${id}`);
    await capture(`${listName}-of-another-location`);
    await device.press('Back');
  }

  await device.openTab('Orders');
  await api.admin.send('PATCH', `/users/${salesUser.id}`, {role: 'installer'});
  await device.expectText(/changed your role/);
  await capture('role-changed');
});
