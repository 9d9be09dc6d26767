import {createSaleFixture} from './business.ts';

export const SIGNATURE = {signerName: 'Maya Okafor', path: 'M10 10L90 40L160 20'};

/** A $972 draft quote, created on 2027-02-20 in New York by the Sales user. */
export async function createQuoteFixture(options) {
  const fixture = await createSaleFixture(options);
  const quote = await fixture.salesClient.create('/quotes', fixture.documentInput);
  const quotePath = `/quotes/${quote.id}`;
  return {
    ...fixture,
    quote,
    quotePath,
    /** The body of a revision that totals $1,300. */
    revisionInput: {lines: [{productId: fixture.product.id, requestedQty: 260}], taxRate: 0},
    getQuote: async () => (await fixture.salesClient.get(quotePath)).body,
  };
}

/** The same quote, sent by email. `submitForm` posts to the customer's page. */
export async function createSentQuoteFixture(options) {
  const fixture = await createQuoteFixture(options);
  const {link} = await fixture.salesClient.create(`${fixture.quotePath}/send`, {channel: 'email'});
  const linkPath = new URL(link).pathname;
  const {publicClient} = fixture.server;
  return {
    ...fixture,
    linkPath,
    getPage: () => publicClient.get(linkPath),
    submitForm: (action, fields = {}) => publicClient.post(`${linkPath}/${action}`).type('form').send(fields),
  };
}
