import {renderPrintedDocument} from '../server/src/domain/documents/layout.ts';
import {buildQuoteDocument} from '../server/src/domain/documents/quoteDocument.ts';
import {expect, test} from './support/fixtures.ts';
import {createQuoteSample, CUSTOMER_NAME} from './support/quoteSamples.ts';

/** A US Letter page within its margins, in CSS pixels. */
const PRINTABLE_AREA = {width: 710, height: 950};

async function loadQuote(page, lineCount) {
  await page.setViewportSize(PRINTABLE_AREA);
  await page.emulateMedia({media: 'print'});
  await page.setContent(renderPrintedDocument(buildQuoteDocument(createQuoteSample(lineCount))));
}

async function countPrintedPages(page) {
  const pdf = await page.pdf({preferCSSPageSize: true});
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('prints a one-line quote on one page', async ({page}) => {
  await loadQuote(page, 1);

  expect(await countPrintedPages(page)).toBe(1);
});

test('continues a 60-line quote on further pages', async ({page}) => {
  await loadQuote(page, 60);

  expect(await countPrintedPages(page)).toBeGreaterThan(1);
});

test('keeps long names within the page width', async ({page}) => {
  await loadQuote(page, 60);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(PRINTABLE_AREA.width);
});

test('prints accents and markup in a name as text', async ({page}) => {
  await loadQuote(page, 1);

  await expect(page.getByText(CUSTOMER_NAME)).toBeVisible();
});

test('prints the arithmetic of a boxed line', async ({page}) => {
  await loadQuote(page, 1);

  await expect(page.getByText('252 sq ft + 8% waste, rounded up to 12 boxes of 23.77 sq ft')).toBeVisible();
});
