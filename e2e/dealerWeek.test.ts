import {expect, test} from './support/fixtures.ts';
import {chooseFile, openImport} from './support/imports.ts';
import {createBusiness} from './support/newBusiness.ts';
import {addQuantity, enterRooms, openProduct} from './support/selling.ts';
import {drawSignature} from './support/signature.ts';

const PRICE_LIST = [
  'SKU,Name,Manufacturer,Category,Unit,Price,Cost,Coverage per box,On hand',
  'OAK-1,Prairie Oak,Mill,Hardwood,sqft,5.00,3.00,20,1000',
  'TILE-1,Harbor Tile,Kiln,Tile,sqft,10.00,6.00,10,',
  'TRIM-1,Oak Reducer,Mill,Trim,unit,25.00,12.00,,10',
].join('\n');

async function joinTeam({owner, openDevice, server}, role, name, size) {
  await owner.openTab('Settings');
  await owner.press(/^Staff/);
  await owner.press('Invite');
  await owner.fill('Email', `${name.toLowerCase()}@cedar.example.com`);
  await owner.choose(role);
  await owner.press('Send invitation');
  const findLink = () => server.inbox.find(({to}) => to.startsWith(name.toLowerCase()))?.link;
  await expect.poll(findLink).toBeDefined();
  const device = await openDevice({size});
  await device.press('I have an invitation');
  await device.fill('Invitation link', findLink().replace(server.url, device.serverUrl));
  await device.press('Continue');
  await device.fill('Your name', name);
  await device.fill('Password', 'a long enough password');
  await device.press('Join the team');
  await device.expectText(/^Live$/);
  return device;
}

async function createCustomerAtCheckout(device, name) {
  await device.press('New customer');
  await device.fill('Name', name);
  await device.fill('Address', '12 Elm Street');
  await device.press('Save customer');
}

test("a dealer's week, from an empty business to month end", async ({openDevice, server}) => {
  test.slow();
  const owner = await openDevice();
  await createBusiness(owner);

  await test.step('import a price list', async () => {
    await openImport(owner);
    await chooseFile(owner, 'Choose file', {name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(PRICE_LIST)});
    await owner.press('Preview');
    await owner.press('Import 3 products');
    await owner.expectText('3 products imported');
  });
  const seller = await joinTeam({owner, openDevice, server}, 'Sales', 'Sol');
  const stockKeeper = await joinTeam({owner, openDevice, server}, 'Inventory', 'Ida');
  const installer = await joinTeam({owner, openDevice, server}, 'Installer', 'Ian', 'phone');

  await test.step('sell two reducers to a walk-in', async () => {
    await addQuantity(seller, 'TRIM-1', '2');
    await seller.press('Counter sale');
    await seller.press('Walk-in customer');
    await seller.press('Take payment and hand over');
    await seller.press('Done');
    await seller.expectText(/^8 units$/);
  });

  await test.step('measure and get a signature offline', async () => {
    await seller.goOffline();
    await openProduct(seller, 'OAK-1');
    await enterRooms(seller, [['Den', '15', '12']]);
    await seller.press('Add to cart · $1,000.00');
    await addQuantity(seller, 'TILE-1', '50', 'Square feet');
    await seller.press('Save quote');
    await createCustomerAtCheckout(seller, 'Nora Hale');
    await seller.press('Get signature');
    await drawSignature(seller.page);
    await seller.press('Accept quote');
    await seller.press('Convert to order');
    await seller.expectText('$1,620.00');
  });

  await test.step('take a deposit and reconnect', async () => {
    await seller.press('Record payment');
    await seller.choose('50% deposit · $810.00');
    await seller.press('Record payment');
    await seller.goOnline();
    await seller.expectText(/SO-1002/);
    await seller.expectText('Part paid, $810.00');
  });

  await test.step('special-order the tile', async () => {
    await seller.press('Reserve stock');
    await seller.press(/^Request purchase order/);
    await stockKeeper.openTab('Inventory');
    await stockKeeper.choose(/^Purchase orders/);
    await stockKeeper.press(/PO-1001/);
    await stockKeeper.press('Choose vendor');
    await stockKeeper.press('New vendor');
    await stockKeeper.fill('Name', 'Kiln Distribution');
    await stockKeeper.press('Save');
    await stockKeeper.press('Send order');
    await stockKeeper.press('Send order');
    await stockKeeper.press('Receive');
    await stockKeeper.press('Add to stock');
    await seller.expectText(/^Reserved$/);
  });

  await test.step('deliver the oak first', async () => {
    await seller.press('Mark picked');
    await seller.press('Mark picked');
    await seller.press('Mark delivered');
    await seller.fill('Quantity of Harbor Tile', '0');
    await seller.press('Mark delivered');
    await seller.expectText(/^Delivered$/);
  });

  await test.step('book the installation, which hits a problem', async () => {
    await seller.press('Schedule install');
    await seller.getByRole('checkbox', 'Ian').click();
    await seller.press('Book');
    await installer.press(/Nora Hale/);
    await installer.press('Problem');
    await installer.choose('Subfloor not ready');
    await installer.press('Report problem');
    await owner.press(/^Notifications/);
    await owner.expectText(/Subfloor not ready/);
    await seller.expectText('Problem on the job: Subfloor not ready');
  });

  await test.step('add a box of oak by change order, and deliver the rest', async () => {
    await seller.press('Change order');
    await seller.press('More Prairie Oak');
    await seller.fill('Reason', 'Replace the damaged corner');
    await seller.expectText('+$108.00');
    await seller.press(/^Save/);
    await seller.press('More actions');
    await seller.press('Mark delivered');
    await seller.press('Include all');
    await seller.press('Mark delivered');
    await seller.getByRole('img', 'Delivered, done').waitFor();
    await seller.press('Record payment');
    await seller.press('Record payment');
    await seller.expectText(/^Paid/);
  });

  await test.step('finish the installation', async () => {
    await installer.press('Resume job');
    await installer.press('Complete job');
    await installer.press('Complete job');
    await expect(seller.getByRole('img', 'Installed, done')).toBeVisible();
  });

  await test.step('take back a box of tile and refund it', async () => {
    await seller.press('More actions');
    await seller.press('Return goods');
    await seller.fill('Quantity of Harbor Tile', '1');
    await seller.press('Record return');
    await owner.openTab('Orders');
    await owner.press(/Nora Hale/);
    await owner.expectText('$108.00 refund due');
    await owner.press('Record refund');
    await owner.press('Record refund');
    await owner.expectNoText(/refund due/);
  });

  await test.step('close the month', async () => {
    await owner.openTab('Reports');
    await owner.press(/^Payments by method/);
    await owner.expectText('$1,674.00');
    await owner.press(/^Sales tax/);
    await owner.press('Close month');
    await owner.press(/^Close [A-Z]/);
    await owner.expectText(/are final\.$/);
  });
});
