import {describe, expect, test} from 'vitest';
import {createOrderFixture} from './support/business.ts';
import {createPaymentFixture} from './support/payments.ts';
import {startTestServer} from './support/testServer.ts';

describe('ledger', () => {
  test.each(['cash', 'check', 'card_terminal', 'financing'])('records a %s payment', async method => {
    const {salesClient, order} = await createOrderFixture();

    const paidOrder = await salesClient.create(`/orders/${order.id}/payments`, {method, amount: 200});

    expect(paidOrder).toMatchObject({paid: 200, paymentStatus: 'partial', payments: [{method, amount: 200}]});
  });

  test('records a retried payment once', async () => {
    const {salesClient, order} = await createOrderFixture();
    const postPayment = () =>
      salesClient.post(`/orders/${order.id}/payments`, {method: 'cash', amount: 200}, {'idempotency-key': 'key-1'});

    await postPayment();

    expect((await postPayment()).body.paid).toBe(200);
  });

  test.each([0, -1, 972.01, 10.001])('rejects a payment of %d', async amount => {
    const {salesClient, order} = await createOrderFixture();

    const response = await salesClient.post(`/orders/${order.id}/payments`, {method: 'cash', amount});

    expect(response.status).toBe(422);
  });

  test('records cash that was taken offline on an order that was cancelled meanwhile', async () => {
    const {salesClient, order} = await createOrderFixture();
    await salesClient.create(`/orders/${order.id}/cancel`);

    const payment = {method: 'cash', amount: 200, allowOverpayment: true};

    expect(await salesClient.create(`/orders/${order.id}/payments`, payment)).toMatchObject({paid: 200, amountOwed: 0});
  });

  test('rejects a refund by a sales user', async () => {
    const {salesClient, order} = await createOrderFixture();

    expect((await salesClient.post(`/orders/${order.id}/refunds`, {amount: 1})).status).toBe(403);
  });

  test('rejects a refund above the paid amount', async () => {
    const {adminClient, order} = await createOrderFixture();
    await adminClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 200});

    const response = await adminClient.post(`/orders/${order.id}/refunds`, {amount: 200.01});

    expect(response.body.code).toBe('refund_exceeds_paid');
  });

  test('emails a receipt with the balance', async () => {
    const {server, salesClient, order} = await createOrderFixture();

    await salesClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 200, sendReceipt: true});
    await server.runDueJobs();

    expect(server.sentEmails.at(-1).text).toContain('Balance due: $772.00');
  });

  test('emails the receipt of an earlier payment on request', async () => {
    const {server, salesClient, order} = await createOrderFixture();
    const {payments} = await salesClient.create(`/orders/${order.id}/payments`, {method: 'check', amount: 200});

    await salesClient.create(`/orders/${order.id}/receipts`, {paymentId: payments[0].id});
    await server.runDueJobs();

    expect(server.sentEmails.at(-1).subject).toBe('Receipt for your $200.00 payment on order SO-1001');
  });
});

describe('payment requests', () => {
  test('emails the link', async () => {
    const {server, requestPayment} = await createPaymentFixture();

    const request = await requestPayment(200);
    await server.runDueJobs();

    expect(server.sentEmails.at(-1).text).toContain(request.link);
  });

  test('sends the same link again by SMS', async () => {
    const {server, salesClient, requestPayment} = await createPaymentFixture();
    const request = await requestPayment(200);

    await salesClient.create(`/payment-requests/${request.id}/send`, {channel: 'sms'});
    await server.runDueJobs();

    expect(server.sentSms.at(-1).text).toContain(request.link);
  });

  test('marks the link as shared when email is not connected', async () => {
    const {requestPayment} = await createPaymentFixture({server: await startTestServer({mailer: null})});

    expect((await requestPayment(200)).deliveryStatus).toBe('shared');
  });

  test('rejects an SMS to a customer without a phone number', async () => {
    const {salesClient, documentInput, addCustomer} = await createOrderFixture();
    const customer = await addCustomer({phone: null});
    const order = await salesClient.create('/orders', {...documentInput, customerId: customer.id});

    const response = await salesClient.post(`/orders/${order.id}/payment-requests`, {amount: 200, channel: 'sms'});

    expect(response.body.code).toBe('missing_phone');
  });

  test.each(['inventory', 'installer'])('answers 403 to the %s role', async role => {
    const {addUser, order} = await createOrderFixture();
    const client = await addUser(role);

    const response = await client.post(`/orders/${order.id}/payment-requests`, {amount: 200, channel: 'email'});

    expect(response.status).toBe(403);
  });

  test('expires the first of two $600 requests on a $972 order', async () => {
    const {requestPayment, getOrder} = await createPaymentFixture();

    await requestPayment(600);
    await requestPayment(600);

    expect((await getOrder()).paymentRequests).toMatchObject([{status: 'expired'}, {status: 'pending'}]);
  });

  test('expires a request that a cash payment leaves above the balance', async () => {
    const {salesClient, order, requestPayment} = await createPaymentFixture();
    await requestPayment(972);

    const paidOrder = await salesClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 1});

    expect(paidOrder.paymentRequests).toMatchObject([{status: 'expired'}]);
  });

  test('expires a request after 14 days', async () => {
    const {server, requestPayment, getOrder} = await createPaymentFixture();
    await requestPayment(200);

    server.setTime('2027-03-06T15:00:00Z');

    expect(await getOrder()).toMatchObject({paymentStatus: 'unpaid', paymentRequests: [{status: 'expired'}]});
  });

  test('expires the requests of a cancelled order', async () => {
    const {salesClient, order, requestPayment} = await createPaymentFixture();
    await requestPayment(200);

    expect((await salesClient.create(`/orders/${order.id}/cancel`)).paymentRequests).toMatchObject([
      {status: 'expired'},
    ]);
  });

  test('shows a withdrawn link as expired', async () => {
    const {salesClient, requestPayment, openLink} = await createPaymentFixture();
    const request = await requestPayment(200);

    await salesClient.create(`/payment-requests/${request.id}/withdraw`);

    expect((await openLink(request)).text).toContain('This link has expired');
  });
});
