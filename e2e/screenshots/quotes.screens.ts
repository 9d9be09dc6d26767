import {renderPrintedDocument} from '../../server/src/domain/documents/layout.ts';
import {buildQuoteDocument} from '../../server/src/domain/documents/quoteDocument.ts';
import {test} from '../support/fixtures.ts';
import {openQuote} from '../support/quotes.ts';
import {createQuoteSample} from '../support/quoteSamples.ts';
import {
  captureFrom,
  captureSheet,
  closeDetail,
  defineLongTextScreenshots,
  defineScreenshots,
} from '../support/screenshots.ts';
import {drawSignature} from '../support/signature.ts';

defineScreenshots('quotes', 'sales', async context => {
  const {device, capture, api} = context;
  await api.admin.send('PATCH', `/products/${(await api.getProduct('CP-5010')).id}`, {price: 4.25});
  await device.openTab('Quotes');
  await capture('list');
  await device.fill('Customer, number or ref', 'Nobody');
  await capture('no-results');
  await device.press('Show everything');
  await device.choose('Expired');
  await openQuote(device, 'Walter Nyberg');
  await capture('expired');
  await captureSheet(context, 'duplicate', 'Duplicate');
  await closeDetail(context);
  await device.choose('Sent');
  await openQuote(device, 'Grace Adeyemi');
  await capture('sent');
  await captureSheet(context, 'send', 'Send');
  await captureSheet(context, 'pdf', 'PDF');
  await captureSheet(context, 'decline', 'Mark declined');
  await device.goOffline();
  await device.press('Get signature');
  await drawSignature(device.page);
  await capture('signature');
  await device.press('Accept quote');
  await device.getByText(/^Signed on site/).scrollIntoViewIfNeeded();
  await capture('accepted-offline');
  await closeDetail(context);
  await device.press(/^Notifications/);
  await capture('notifications');

  const {link} = (await api.listItems('/quotes?search=Grace')).find(quote => quote.status === 'sent');
  await device.page.goto(link);
  await capture('customer-page');
  await captureFrom(context, 'customer-page-form', 'Ready to go ahead?');
});

defineLongTextScreenshots('quotes', 'sales', async context => {
  const {device, capture, business, server} = context;
  await device.openTab('Quotes');
  await device.press(/Q-1001/);
  await capture('long-detail');
  await captureSheet(context, 'long-signature', 'Get signature');
  await captureSheet(context, 'long-pdf', 'PDF');
  await device.page.goto((await business.clients.sales.get(`/quotes/${business.quote.id}`)).link);
  await capture('long-customer-page');
  await device.page.setContent(server.inbox.find(({subject}) => subject?.startsWith('Quote')).html);
  await capture('long-email');
});

test('quotes as PDF', async ({page}) => {
  for (const lineCount of [1, 60]) {
    await page.setContent(renderPrintedDocument(buildQuoteDocument(createQuoteSample(lineCount))));
    await page.pdf({path: `screenshots/quotes/quote-${lineCount}-lines.pdf`, preferCSSPageSize: true});
  }
});
