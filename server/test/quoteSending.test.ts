import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {createSmtpMailer} from '../src/gateways/mailer.ts';
import {createHttpSmsGateway} from '../src/gateways/smsGateway.ts';
import {createQuoteFixture, createSentQuoteFixture} from './support/quotes.ts';
import {startTestServer} from './support/testServer.ts';

async function startSmtpServer() {
  const receivedEmails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      receivedEmails.push(await simpleParser(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return {url: `smtp://127.0.0.1:${listener.address().port}`, receivedEmails};
}

async function startSmsProvider() {
  const receivedRequests = [];
  const httpServer = createServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await readText(request)));
    receivedRequests.push({authorization: request.headers.authorization, fields});
    response.end();
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => httpServer.close().closeAllConnections());
  return {url: `http://127.0.0.1:${httpServer.address().port}`, receivedRequests};
}

test('delivers the link through an SMTP server', async () => {
  const {url, receivedEmails} = await startSmtpServer();
  const server = await startTestServer({mailer: createSmtpMailer(url, 'quotes@example.com')});
  const {linkPath} = await createSentQuoteFixture({server});

  await server.runDueJobs();

  expect(receivedEmails.at(-1)).toMatchObject({
    to: {text: 'maya@example.com'},
    subject: 'Quote Q-1001 from Test Floors',
    html: expect.stringContaining(linkPath),
  });
});

test('delivers the link through an HTTP SMS gateway', async () => {
  const {url, receivedRequests} = await startSmsProvider();
  const gatewayOptions = {
    authorization: 'Bearer test',
    encoding: 'form',
    toField: 'To',
    textField: 'Body',
    extraFields: {},
  };
  const server = await startTestServer({smsGateway: createHttpSmsGateway({url, ...gatewayOptions})});
  const {salesClient, quotePath} = await createQuoteFixture({server});
  const {link} = await salesClient.create(`${quotePath}/send`, {channel: 'sms'});

  await server.runDueJobs();

  expect(receivedRequests).toEqual([
    {authorization: 'Bearer test', fields: {To: '+12025550143', Body: expect.stringContaining(link)}},
  ]);
});

test('sends an SMS to a number typed in the national format as E.164', async () => {
  const {server, salesClient, quotePath} = await createQuoteFixture();
  await salesClient.create(`${quotePath}/send`, {channel: 'sms', contact: {phone: '(512) 555-0199'}});

  await server.runDueJobs();

  expect(server.sentSms).toMatchObject([{to: '+15125550199'}]);
});

test('logs the message on the customer', async () => {
  const {server, salesClient, customer} = await createSentQuoteFixture();
  await server.runDueJobs();

  const response = await salesClient.get(`/customers/${customer.id}/comm-entries`);

  expect(response.body.items).toMatchObject([{channel: 'email', deliveryStatus: 'sent'}]);
});

test.each([
  ['email', 'email'],
  ['sms', 'phone'],
])('refuses channel=%s with a field error when the customer has no %s', async (channel, field) => {
  const {salesClient, customer, quotePath} = await createQuoteFixture();
  await salesClient.patch(`/customers/${customer.id}`, {[field]: null});

  const response = await salesClient.post(`${quotePath}/send`, {channel});

  expect(response.body).toMatchObject({status: 422, errors: {[field]: expect.any(String)}});
});

test('saves an address given while sending on the customer', async () => {
  const {salesClient, customer, quotePath} = await createQuoteFixture();

  await salesClient.create(`${quotePath}/send`, {channel: 'email', contact: {email: 'home@example.com'}});

  expect((await salesClient.get(`/customers/${customer.id}`)).body.email).toBe('home@example.com');
});

test('answers with a link to share when email is not connected', async () => {
  const {salesClient, quotePath} = await createQuoteFixture({server: await startTestServer({mailer: null})});

  const quote = await salesClient.create(`${quotePath}/send`, {channel: 'email'});

  expect(quote).toMatchObject({status: 'sent', sentChannel: 'shared', link: expect.stringContaining('/q/')});
});

test('leaves the quote a draft when the required channel is not connected', async () => {
  const {salesClient, quotePath, getQuote} = await createQuoteFixture({server: await startTestServer({mailer: null})});

  const response = await salesClient.post(`${quotePath}/send`, {channel: 'email', requireConnected: true});

  expect(response.body.code).toBe('channel_not_connected');
  expect((await getQuote()).status).toBe('draft');
});

test('opens an activated link although the quote is not marked as sent', async () => {
  const {salesClient, quotePath, server} = await createQuoteFixture();

  const quote = await salesClient.create(`${quotePath}/link`);

  expect(quote).toMatchObject({status: 'draft', sentAt: null});
  expect((await server.publicClient.get(new URL(quote.link).pathname)).text).toContain('Accept quote for $972.00');
});
