import {renderPrintedDocument} from '../../server/src/domain/documents/layout.ts';
import {buildQuoteDocument} from '../../server/src/domain/documents/quoteDocument.ts';
import {test} from '../support/fixtures.ts';
import {createQuoteSample} from '../support/quoteSamples.ts';
import {openQuote} from '../support/quotes.ts';
import {defineScreenshots} from '../support/screenshots.ts';
import {drawSignature} from '../support/signature.ts';

defineScreenshots('quotes', 'sales', async ({device, capture, size, api}) => {
  const closeQuote = () => size !== 'tablet' && device.press('Back');
  await device.openTab('Quotes');
  await capture('list');
  await device.choose('Expired');
  await openQuote(device, 'Walter Nyberg');
  await capture('expired');
  await closeQuote();
  await device.choose('Sent');
  await openQuote(device, 'Grace Adeyemi');
  await capture('sent');
  await device.press('Send');
  await capture('send');
  await device.press('Close');
  await device.press('PDF');
  await capture('pdf');
  await device.press('Close');
  await device.goOffline();
  await device.press('Get signature');
  await drawSignature(device.page);
  await capture('signature');
  await device.press('Accept quote');
  await device.getByText(/^Signed on site/).scrollIntoViewIfNeeded();
  await capture('accepted-offline');
  await closeQuote();
  await device.press(/^Notifications/);
  await capture('notifications');

  const {link} = (await api.listItems('/quotes?search=Grace')).find(quote => quote.status === 'sent');
  await device.page.goto(link);
  await device.page.screenshot({path: `screenshots/quotes/customer-page-${size}.png`, fullPage: true});
});

test('quotes as PDF', async ({page}) => {
  for (const lineCount of [1, 60]) {
    await page.setContent(renderPrintedDocument(buildQuoteDocument(createQuoteSample(lineCount))));
    await page.pdf({path: `screenshots/quotes/quote-${lineCount}-lines.pdf`, preferCSSPageSize: true});
  }
});
