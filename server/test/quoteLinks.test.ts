import {expect, test} from 'vitest';
import {createSentQuoteFixture, SIGNATURE} from './support/quotes.ts';

test('shows the total without the cost', async () => {
  const {getPage} = await createSentQuoteFixture({productFields: {cost: 3.17}});

  const {text} = await getPage();

  expect(text).toContain('$972.00');
  expect(text).not.toContain('3.17');
});

test('escapes markup in the name of the customer', async () => {
  const {salesClient, customer, getPage} = await createSentQuoteFixture();
  await salesClient.patch(`/customers/${customer.id}`, {name: '<script>Inès</script>'});

  const {text} = await getPage();

  expect(text).toContain('&lt;script&gt;Inès');
  expect(text).not.toContain('<script>Inès');
});

test('answers 404 for a truncated link', async () => {
  const {server, linkPath} = await createSentQuoteFixture();

  const response = await server.publicClient.get(linkPath.slice(0, -1));

  expect(response.status).toBe(404);
});

test('does not count a link preview as a view', async () => {
  const {getPage, getQuote} = await createSentQuoteFixture();

  await getPage();

  expect((await getQuote()).viewedAt).toBeNull();
});

test('records the view that the page reports', async () => {
  const {submitForm, getQuote} = await createSentQuoteFixture();

  await submitForm('view');

  expect((await getQuote()).viewedAt).toBe('2027-02-20T15:00:00.000Z');
});

test('accepts with a signature', async () => {
  const {submitForm, getQuote} = await createSentQuoteFixture();

  await submitForm('accept', SIGNATURE);

  expect(await getQuote()).toMatchObject({status: 'accepted', acceptance: {signature: SIGNATURE, method: 'link'}});
});

test('keeps the first signature when the form is submitted twice', async () => {
  const {submitForm, getQuote} = await createSentQuoteFixture();
  await submitForm('accept', SIGNATURE);

  await submitForm('accept', {...SIGNATURE, signerName: 'Joon Park'});

  expect((await getQuote()).acceptance.signature.signerName).toBe('Maya Okafor');
});

test('asks again when the signature is missing', async () => {
  const {submitForm} = await createSentQuoteFixture();

  const response = await submitForm('accept', {signerName: 'Maya Okafor', path: ''});

  expect(response).toMatchObject({status: 422, text: expect.stringContaining('sign again')});
});

test('declines with a reason', async () => {
  const {submitForm, getQuote} = await createSentQuoteFixture();

  await submitForm('decline', {reason: 'Over budget'});

  expect(await getQuote()).toMatchObject({status: 'declined', decline: {reason: 'Over budget'}});
});

test('refuses to decline an accepted quote', async () => {
  const {submitForm} = await createSentQuoteFixture();
  await submitForm('accept', SIGNATURE);

  const response = await submitForm('decline', {reason: 'Over budget'});

  expect(response.status).toBe(409);
});

test('refuses to accept an expired quote', async () => {
  const {server, submitForm} = await createSentQuoteFixture();
  server.setTime('2027-03-23T04:00:00Z');

  const response = await submitForm('accept', SIGNATURE);

  expect(response).toMatchObject({status: 409, text: expect.stringContaining('This quote has expired')});
});

test('refuses to accept a replaced revision', async () => {
  const {salesClient, quotePath, revisionInput, submitForm} = await createSentQuoteFixture();
  await salesClient.create(`${quotePath}/revisions`, revisionInput);

  const response = await submitForm('accept', SIGNATURE);

  expect(response).toMatchObject({status: 409, text: expect.stringContaining('This quote was replaced')});
});
