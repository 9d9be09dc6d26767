import {randomUUID} from 'node:crypto';
import {Webhook} from 'standardwebhooks';
import {z} from 'zod';
import type {BusinessContext} from '../../context.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import {postGuardedJson} from '../../gateways/guardedHttp.ts';
import {decryptSecret} from '../../security/secrets.ts';
import {findIntegrationRow} from './queries.ts';
import type {IntegrationKind} from './schemas.ts';

export interface PaymentConnection {
  /** `null` when the gateway only sends webhooks and offers no checkout. */
  url: string | null;
  webhookUrl: string;
  webhookSecret: string;
}

export interface ConnectionCall<Response> {
  /** Appended to the connection's URL. */
  path?: string;
  body: object;
  /** Sent as `Idempotency-Key`, and as `webhook-id` in a signed call. */
  idempotencyKey: string;
  responseSchema: z.ZodType<Response>;
}

export function getWebhookUrl(context: BusinessContext): string {
  return `${context.runtime.settings.publicUrl}/webhooks/payments/${context.businessId}`;
}

export function findConnection(
  context: BusinessContext,
  kind: IntegrationKind,
): {url: string | null; secret: string} | undefined {
  const row = findIntegrationRow(context, kind);
  const secret = row && decryptSecret(context.runtime.settings.secretKey, row.encryptedSecret);
  return row && secret ? {url: row.url, secret} : undefined;
}

export function findPaymentConnection(context: BusinessContext): PaymentConnection | undefined {
  const connection = findConnection(context, 'payment');
  return connection && {url: connection.url, webhookUrl: getWebhookUrl(context), webhookSecret: connection.secret};
}

export function createSignatureHeaders(secret: string, messageId: string, body: string): Record<string, string> {
  // The receiver compares the timestamp with its wall clock, so the injected clock does not apply.
  const timestamp = new Date();
  return {
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(timestamp.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, timestamp, body),
  };
}

/** Posts JSON with the connection's credentials. Call it outside a transaction. Every failure is a `ConnectionError`. */
export async function callConnection<Response>(
  context: BusinessContext,
  kind: IntegrationKind,
  call: ConnectionCall<Response>,
): Promise<Response> {
  const connection = findConnection(context, kind);
  if (!connection?.url) {
    throw new ConnectionError('unauthorized', `kind=${kind} has no url, or no secret that SECRET_KEY decrypts`);
  }
  const url = new URL(connection.url);
  if (call.path) {
    url.pathname = url.pathname.replace(/\/$/, '') + call.path;
  }
  const body = JSON.stringify(call.body);
  const credentialHeaders =
    kind === 'payment'
      ? createSignatureHeaders(connection.secret, call.idempotencyKey, body)
      : {authorization: `Bearer ${connection.secret}`};
  const response = await postGuardedJson(
    {url, body, headers: {...credentialHeaders, 'idempotency-key': call.idempotencyKey}},
    {...context.runtime.outboundOptions, allowedPrivateHosts: context.runtime.settings.allowedPrivateHosts},
  );
  const result = call.responseSchema.safeParse(response);
  if (!result.success) {
    const path = result.error.issues[0]?.path.join('.');
    throw new ConnectionError('malformed_response', `The response does not match the contract at path=${path}`);
  }
  return result.data;
}

/** Checks the address and the credentials without changing anything in the outside system. */
export async function pingConnection(context: BusinessContext, kind: IntegrationKind): Promise<void> {
  await callConnection(context, kind, {
    path: kind === 'payment' ? undefined : '/ping',
    body: {type: 'ping'},
    idempotencyKey: randomUUID(),
    responseSchema: z.object({}),
  });
}
