import {expect, test} from './support/fixtures.ts';

const getColumn = (page, stage) => page.getByRole('group', {name: `${stage} leads`});
const getCard = (page, stage, name) => getColumn(page, stage).getByRole('button', {name});

async function getCenter(locator) {
  await expect(locator).toBeVisible();
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

async function dragWithoutDropping(page, card, target) {
  const start = await getCenter(card);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, {steps: 12});
}

async function getLead(api, customerName) {
  const customer = await api.getCustomer(customerName);
  return (await api.listItems('/leads')).find(lead => lead.customerId === customer.id);
}

test('acceptance check 12: a lead dragged from Quoted to Won stays there after a restart', async ({
  openDevice,
  api,
}) => {
  const {page, openTab} = await openDevice({role: 'sales'});
  await openTab('Pipeline');

  await dragWithoutDropping(page, getCard(page, 'Quoted', 'Felix Brandt'), await getCenter(getColumn(page, 'Won')));
  await page.mouse.up();
  await expect(getCard(page, 'Won', 'Felix Brandt')).toBeVisible();
  await page.reload();
  await openTab('Pipeline');

  await expect(getCard(page, 'Won', 'Felix Brandt')).toBeVisible();
  await expect.poll(async () => (await getLead(api, 'Felix Brandt')).stage).toBe('won');
});

test('a finger drags a lead after a long press', async ({openDevice}) => {
  const {page, openTab} = await openDevice({role: 'sales', hasTouch: true});
  await openTab('Pipeline');
  const start = await getCenter(getCard(page, 'Quoted', 'Felix Brandt'));
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [start]});
  // The column under the finger is highlighted once the long press has started the drag.
  await expect(getColumn(page, 'Quoted')).toHaveClass(/border-primary/);
  for (const distance of [50, 100, 210]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{...start, x: start.x + distance}],
    });
  }
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});

  await expect(getCard(page, 'Won', 'Felix Brandt')).toBeVisible();
});

test('dragging to the edge scrolls to Lost, which asks for a reason', async ({openDevice, api}) => {
  const device = await openDevice({role: 'sales'});
  const {page} = device;
  await device.openTab('Pipeline');

  await dragWithoutDropping(page, getCard(page, 'Quoted', 'Amara Diallo'), {x: 1165, y: 500});
  await expect(getColumn(page, 'Lost')).toBeInViewport({ratio: 0.95});
  await page.mouse.up();
  await device.choose('Postponed');
  await device.press('Mark as lost');

  await expect.poll(() => getLead(api, 'Amara Diallo')).toMatchObject({stage: 'lost', lostReason: 'Postponed'});
});

test('a lead added and moved offline on a phone reaches the server', async ({openDevice, api}) => {
  const device = await openDevice({role: 'sales', size: 'phone'});
  await device.openTab('Pipeline');
  await device.expectText('Hannah Weiss');
  await device.goOffline();

  await device.press('Add lead');
  await device.press('Customer');
  await device.fill('Search customers', 'Rosa');
  await device.press(/Rosa Delgado/);
  await device.choose('Website');
  await device.fill('Estimated value', '4,200');
  await device.press('Save');
  await device.press(/Rosa Delgado.*Pending sync/);
  await device.press('Move to');
  await device.press('Measured');
  await device.goOnline();

  await expect
    .poll(() => getLead(api, 'Rosa Delgado'))
    .toMatchObject({stage: 'measured', source: 'Website', value: 4200});
});
