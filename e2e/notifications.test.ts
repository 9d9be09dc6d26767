import {expect, test} from './support/fixtures.ts';
import {createQuote} from './support/quotes.ts';

const SIGNATURE = {signerName: 'Lena Fischer', path: 'M10 10L90 40'};

function readBanners(device) {
  return device.page.evaluate(() => JSON.parse(localStorage.getItem('preview.notifications') ?? '[]'));
}

test('lists what was missed under the bell and opens its record', async ({openDevice, api}) => {
  const {quote} = await createQuote(api);
  await api.admin.post(`/quotes/${quote.id}/accept`, {signature: SIGNATURE});
  const device = await openDevice({role: 'sales', size: 'phone'});

  await device.press(/^Notifications, \d+ unread/);
  await device.press(/^Quote accepted by Lena Fischer/);

  await device.expectText(/^Signed on site by Lena Fischer/);
});

test('shows a banner for a new notification, and a tap on it opens the record', async ({openDevice, api}) => {
  const {quote} = await createQuote(api);
  const device = await openDevice({role: 'sales'});
  await device.getByRole('button', /^Notifications, \d+ unread/).waitFor();

  await api.admin.post(`/quotes/${quote.id}/accept`, {signature: SIGNATURE});
  await expect.poll(() => readBanners(device)).toMatchObject([{title: 'Quote accepted by Lena Fischer'}]);
  const [{link}] = await readBanners(device);
  await device.page.evaluate(detail => dispatchEvent(new CustomEvent('preview.openNotification', {detail})), link);

  await device.expectText(/^Signed on site by Lena Fischer/);
});

test('marks all as read offline and saves that on reconnecting', async ({openDevice, api}) => {
  const device = await openDevice({role: 'sales'});
  await device.press(/^Notifications, \d+ unread/);
  await device.goOffline();

  await device.press('Mark all read');
  await device.expectText('You’re up to date');
  await device.goOnline();

  await expect
    .poll(async () => (await api.sales.get('/notifications')).items.filter(({readAt}) => !readAt))
    .toEqual([]);
});

test('stores a push token after sign-in', async ({openDevice, server}) => {
  await openDevice({role: 'sales'});

  await expect
    .poll(() => server.app.runtime.database.listRows('SELECT role FROM users WHERE push_token IS NOT NULL'))
    .toEqual([{role: 'sales'}]);
});

test('shows a scripted push message as a banner', async ({openDevice}) => {
  const device = await openDevice({role: 'installer', size: 'phone'});
  const message = {id: 'scripted', title: 'Gate code changed', body: 'Use 4471.'};

  await device.page.evaluate(detail => dispatchEvent(new CustomEvent('preview.pushMessage', {detail})), message);

  await expect.poll(() => readBanners(device)).toEqual([message]);
});
