import {defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';

const REPORT_TITLES = [
  'Sales by salesperson',
  'Sales by category',
  'Sales by product',
  'Margin',
  'Win rate by source',
  'Money owed',
  'Payments by method',
  'Sales tax',
  'Stock value',
];

for (const role of ['admin', 'sales', 'inventory']) {
  defineScreenshots('home', role, async ({device, capture}) => {
    await device.expectNoText(/^Loading$/);
    await capture(role);
  });
}

defineScreenshots('reports', 'admin', async ({device, capture, size}) => {
  const openReport = size === 'tablet' ? device.press : device.choose;
  await device.openTab('Reports');
  await capture('sales-by-week');
  await device.press(/^Total sales/i);
  await capture('records');
  await device.press('Back');
  await device.press('Last 12 weeks');
  await device.press('Choose dates');
  await capture('custom-period');
  await device.press('Close');
  for (const title of REPORT_TITLES) {
    await openReport(title);
    await capture(title.toLowerCase().replaceAll(' ', '-'));
  }
  await openReport('Money owed');
  await device.press(/^Owed today/i);
  await capture('owed-records');
  await device.press('Back');
  await device.page.route('**/reports/margin?*', async route =>
    route.fulfill({
      response: await route.fetch(),
      status: 500,
      json: {status: 500, code: 'internal_error', detail: ''},
    }),
  );
  await openReport('Margin');
  await capture('error');
  await device.page.route('**/reports/tax?*', () => undefined);
  await openReport('Sales tax');
  await device.press('Last 12 weeks');
  await device.press('Last month');
  await capture('loading');
  await device.goOffline();
  await openReport('Sales by week');
  await capture('offline');
  await device.goOnline();
  await device.press('Export data');
  await capture('export');
  await device.press('Close month');
  await capture('close-month');
  await device.press(/^Close [A-Z]/);
  await capture('month-closed');
});

defineScreenshots('reports', 'sales', async ({device, capture}) => {
  await device.press(/^Low stock,/);
  await capture('low-stock');
  await device.press('Back');
  await device.openTab('Reports');
  await capture('own-sales');
});

defineLongTextScreenshots('reports', 'admin', async ({device, capture, size}) => {
  await capture('long-text-home');
  await device.openTab('Reports');
  await (size === 'tablet' ? device.press : device.choose)('Sales by product');
  await capture('long-text');
  await device.press(/^Total sales/i);
  await capture('long-text-records');
});
