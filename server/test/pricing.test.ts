import fc from 'fast-check';
import {expect, test} from 'vitest';
import {sumDecimals} from '../src/domain/decimal.ts';
import {priceContent} from '../src/domain/documentContent.ts';
import pricingCases from './fixtures/pricing.json';
import {createSaleFixture} from './support/business.ts';

const LINE_DEFAULTS = {rooms: [], rollWidth: null, rollDirection: null};
const createDecimal = (min, max, scale) =>
  fc.integer({min: Math.round(min * scale), max: max * scale}).map(value => value / scale);
const draftArbitrary = fc.record({
  lines: fc.array(
    fc
      .record({
        requestedQty: createDecimal(0.01, 5000, 1e4),
        wastePercent: createDecimal(0, 30, 10),
        coveragePerBox: fc.option(createDecimal(1, 50, 100)),
        unitPrice: createDecimal(0, 200, 1e4),
        taxable: fc.boolean(),
      })
      .map(line => ({...LINE_DEFAULTS, ...line})),
    {minLength: 1, maxLength: 12},
  ),
  taxRate: createDecimal(0, 0.25, 1e6),
  discountPercent: fc.option(createDecimal(0, 100, 100)),
  discountAmount: fc.option(createDecimal(0, 500, 100)),
});

test.each(pricingCases)('$name', ({input, expected}) => {
  expect(priceContent({...input, lines: input.lines.map(line => ({...LINE_DEFAULTS, ...line}))})).toMatchObject(
    expected,
  );
});

test.each(pricingCases)('$name, through the API', async ({input, expected}) => {
  const {salesClient, documentInput, product} = await createSaleFixture();
  const lines = input.lines.map(line => ({...line, productId: product.id}));

  const quote = await salesClient.create('/quotes', {...documentInput, discountPercent: undefined, ...input, lines});

  expect(quote).toMatchObject(expected);
});

test('line amounts always add up to the subtotal', () => {
  fc.assert(
    fc.property(draftArbitrary, draft => {
      const {lines, subtotal} = priceContent(draft);
      expect(sumDecimals(lines.map(line => line.amount))).toBe(subtotal);
    }),
    {numRuns: 1000},
  );
});

test('subtotal, discount and tax always add up to the total', () => {
  fc.assert(
    fc.property(draftArbitrary, draft => {
      const {subtotal, discount, tax, total} = priceContent(draft);
      expect(sumDecimals([subtotal, -discount, tax])).toBe(total);
    }),
    {numRuns: 1000},
  );
});

test('saving a priced line again never changes its boxes or its amount', () => {
  fc.assert(
    fc.property(draftArbitrary, draft => {
      const content = priceContent(draft);
      expect(priceContent(content)).toEqual(content);
    }),
    {numRuns: 1000},
  );
});
