import {getShortReference} from '../server/src/domain/reference.ts';
import {openSync} from './support/customers.ts';
import {VIEWPORTS} from './support/device.ts';
import {expect, test} from './support/fixtures.ts';
import {createQuote, openQuote} from './support/quotes.ts';
import {buildWholeHouseCart} from './support/selling.ts';
import {drawSignature} from './support/signature.ts';

function readSharedItems(device) {
  return device.page.evaluate(() => JSON.parse(localStorage.getItem('preview.sharedItems') ?? '[]'));
}

async function signQuote(device) {
  await device.press('Get signature');
  await drawSignature(device.page);
  await device.press('Accept quote');
  await device.expectText(/^Signed on site/);
}

test('acceptance check 5: an expired quote cannot be converted but is duplicated at current prices', async ({
  openDevice,
  api,
}) => {
  const {product} = await createQuote(api, {quoteFields: {expiresAt: '2020-01-01T00:00:00Z'}});
  await api.admin.send('PATCH', `/products/${product.id}`, {price: 10});
  const device = await openDevice({role: 'sales'});
  await openQuote(device);
  await expect(device.getByRole('button', 'Convert to order')).toBeDisabled();

  await device.press('Duplicate');
  await device.expectText('Was $5.00, now $10.00');
  await device.press('Create copy');

  await expect(device.getByRole('button', 'Convert to order')).toBeEnabled();
  await expect.poll(async () => (await api.listItems('/quotes'))[0]).toMatchObject({status: 'draft', total: 1944});
});

test('shows on the tablet that the customer opened and accepted the link on a phone', async ({
  openDevice,
  api,
  server,
  browser,
}) => {
  await createQuote(api);
  const tablet = await openDevice({role: 'sales'});
  await openQuote(tablet);
  await tablet.press('Send');
  await tablet.press('Send quote');
  await expect.poll(() => server.inbox.at(-1)?.to).toBe('lena@example.com');

  const phone = await browser.newPage({viewport: VIEWPORTS.phone});
  await phone.goto(`${server.url}/dev/inbox`);
  await phone.getByRole('link', {name: 'Open link'}).first().click();
  await tablet.expectText('Opened by the customer');
  await drawSignature(phone);
  await phone.getByRole('button', {name: 'Accept quote for $972.00'}).click();

  await expect(phone.getByText('Quote accepted')).toBeVisible();
  await tablet.expectText(/^Signed online by Lena Fischer/);
  await phone.close();
});

test('orders the revision that was signed offline, not the one that the office saved meanwhile', async ({
  openDevice,
  api,
}) => {
  const {quote, product} = await createQuote(api);
  const device = await openDevice({role: 'sales'});
  await openQuote(device);
  await device.goOffline();
  await api.admin.post(`/quotes/${quote.id}/revisions`, {
    lines: [{productId: product.id, requestedQty: 260}],
    taxRate: 0,
  });

  await signQuote(device);
  await device.press('Convert to order');
  await device.goOnline();

  await expect.poll(async () => (await api.listItems('/orders'))[0]).toMatchObject({quoteId: quote.id, total: 972});
});

test('asks for a missing phone number and saves it while sending', async ({openDevice, api, server}) => {
  await createQuote(api);
  const device = await openDevice({role: 'sales', size: 'phone'});
  await openQuote(device);
  await device.press('Send');
  await device.choose('Text message');

  await device.press('Send quote');
  await device.expectText('Enter a mobile number to send a text.');
  await device.fill('Mobile number', '(512) 555-0199');
  await device.press('Send quote');

  await expect.poll(() => server.inbox.at(-1)).toMatchObject({channel: 'sms', to: '+15125550199'});
});

test('refuses an empty signature', async ({openDevice, api}) => {
  await createQuote(api);
  const device = await openDevice({role: 'sales'});
  await openQuote(device);
  await device.press('Get signature');

  await device.press('Accept quote');

  await device.expectText('Sign in the box above.');
});

test('keeps a signature in progress when the tablet is rotated', async ({openDevice, api}) => {
  const {getQuote} = await createQuote(api);
  const device = await openDevice({role: 'sales'});
  await openQuote(device);
  await device.press('Get signature');
  await drawSignature(device.page);

  await device.page.setViewportSize(VIEWPORTS.portrait);
  await device.press('Accept quote');

  await expect.poll(getQuote).toMatchObject({status: 'accepted'});
});

test('finds a quote by its reference', async ({openDevice, api}) => {
  const {quote} = await createQuote(api);
  const device = await openDevice({role: 'sales'});
  await device.openTab('Quotes');

  await device.fill('Customer, number or ref', getShortReference(quote.id));

  await expect(device.page.getByRole('button', {name: /Q-\d{4} ·/})).toHaveText([/^Lena Fischer/]);
});

test('saves an edit in the cart as revision 2 and keeps revision 1 readable', async ({openDevice, api}) => {
  const {getQuote} = await createQuote(api);
  const device = await openDevice({role: 'sales'});
  await openQuote(device);

  await device.press('Edit quote');
  await device.press('Discount & job site');
  await device.fill('Discount', '20');
  await device.press('Apply');
  await device.press('Save revision');
  await expect.poll(getQuote).toMatchObject({revision: 2, total: 864});
  await device.press(/^Revision 1 saved/);

  await expect(device.page.frameLocator('iframe').getByText('$972.00')).toBeVisible();
});

test('makes and shares a PDF with its thumbnails while offline', async ({openDevice, api}) => {
  const {id: productId} = await api.getProduct('HW-1010');
  const {quote} = await createQuote(api, {quoteFields: {lines: [{productId, requestedQty: 200}]}});
  const device = await openDevice({role: 'sales'});
  await openQuote(device);
  await device.page.locator('img[src^="blob:"]').filter({visible: true}).first().waitFor({state: 'attached'});
  await device.goOffline();

  await device.press('PDF');
  await expect(device.page.frameLocator('iframe').locator('img.thumbnail')).toHaveAttribute('src', /^data:image/);
  await device.press('Share PDF');

  await expect.poll(() => readSharedItems(device)).toMatchObject([{fileName: `Quote ${quote.number}.pdf`}]);
});

test('offers the link to the share sheet when email is not connected', async ({openDevice, api, server}) => {
  await createQuote(api);
  server.app.runtime.mailer = null;
  const device = await openDevice({role: 'sales'});
  await openQuote(device);

  await device.press('Send');
  await device.press('Send quote');

  await expect.poll(() => readSharedItems(device)).toMatchObject([{message: expect.stringContaining('/q/')}]);
});

test('measures, quotes $6,655.29 and signs offline, and the server holds the same figures', async ({
  openDevice,
  api,
}) => {
  const device = await openDevice({role: 'sales'});
  await device.openTab('Catalog');
  await device.fill('Name, manufacturer or SKU', 'Natural White Oak');
  await device.expectText('HW-1010');
  await device.goOffline();

  await buildWholeHouseCart(device);
  await device.press('Save quote');
  await device.expectText('Pending sync');
  await device.expectText('$6,655.29');
  await signQuote(device);
  await device.goOnline();

  await expect
    .poll(async () => (await api.listItems('/quotes'))[0])
    .toMatchObject({
      status: 'accepted',
      acceptance: {signature: {signerName: 'Maya Okafor'}},
      lines: [{boxes: 21, amount: 4237.95}, {boxes: 5, amount: 541.73}, {amount: 249.95}, {amount: 1561}],
      subtotal: 6590.63,
      discount: 329.53,
      tax: 394.19,
      total: 6655.29,
    });
});

test('marks a quote as sent and logs it once its link was shared', async ({openDevice, api, server}) => {
  const {customer, getQuote} = await createQuote(api);
  server.app.runtime.mailer = null;
  const device = await openDevice({role: 'sales'});
  await openQuote(device);

  await device.press('Send');
  await device.press('Send quote');

  await expect.poll(getQuote).toMatchObject({status: 'sent', sentChannel: 'shared'});
  await expect
    .poll(() => api.listItems(`/customers/${customer.id}/comm-entries`))
    .toMatchObject([{deliveryStatus: 'shared'}]);
});

test('leaves a quote unsent and unlogged when the share sheet is cancelled', async ({openDevice, api, server}) => {
  const {customer, getQuote} = await createQuote(api);
  server.app.runtime.mailer = null;
  const device = await openDevice({role: 'sales'});
  await device.page.evaluate(() => localStorage.setItem('preview.cancelsSharing', 'true'));
  await openQuote(device);

  await device.press('Send');
  await device.press('Send quote');

  await device.expectText('The link wasn’t shared');
  expect((await getQuote()).status).toBe('draft');
  expect(await api.listItems(`/customers/${customer.id}/comm-entries`)).toEqual([]);
});

test('keeps the signature and the deposit taken offline after the customer accepted a later revision', async ({
  openDevice,
  api,
}) => {
  const {quote, product} = await createQuote(api);
  const device = await openDevice({role: 'sales'});
  await openQuote(device);
  await device.goOffline();
  await api.admin.post(`/quotes/${quote.id}/revisions`, {
    lines: [{productId: product.id, requestedQty: 260}],
    taxRate: 0,
  });
  await api.admin.post(`/quotes/${quote.id}/accept`, {signature: {signerName: 'Max Fischer', path: 'M10 10L90 40'}});
  await signQuote(device);
  await device.press('Convert to order');
  await device.press('Record payment');
  await device.fill('Amount', '200');
  await device.press('Record payment');
  await device.goOnline();

  await openSync(device);
  await device.press('Keep signature in History');
  await device.press('Order the accepted revision');

  await expect
    .poll(async () => (await api.listItems('/orders'))[0])
    .toMatchObject({quoteId: quote.id, total: 1300, paid: 200});
  expect((await api.sales.get(`/quotes/${quote.id}/revisions/1`)).acceptance.signature.signerName).toBe('Lena Fischer');
});
