import {randomBytes} from 'node:crypto';
import type {BusinessContext} from '../../context.ts';
import {resolvePermittedAddresses} from '../../gateways/addressGuard.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import {createFieldError} from '../../http/apiError.ts';
import {encryptSecret} from '../../security/secrets.ts';
import {findConnection, getWebhookUrl} from './connections.ts';
import {findIntegrationRow, upsertIntegration} from './queries.ts';
import type {Integration, IntegrationKind, SavedIntegration, SaveIntegrationInput} from './schemas.ts';

export function getIntegration(context: BusinessContext, kind: IntegrationKind): Integration {
  const row = findIntegrationRow(context, kind);
  const connectedStatus = row?.lastError ? 'error' : 'connected';
  return {
    kind,
    status: row ? connectedStatus : 'off',
    url: row?.url ?? null,
    webhookUrl: kind === 'payment' ? getWebhookUrl(context) : null,
    lastSyncAt: row?.lastSyncAt ?? null,
    lastError: row?.lastError ?? null,
    lastErrorCode: row?.lastErrorCode ?? null,
  };
}

/** A host that does not resolve yet is accepted, because every call checks the address again. */
async function assertPermittedUrl({runtime}: BusinessContext, url: string): Promise<void> {
  const policy = {...runtime.outboundOptions, allowedPrivateHosts: runtime.settings.allowedPrivateHosts};
  try {
    await resolvePermittedAddresses(new URL(url), policy);
  } catch (error) {
    if (error instanceof ConnectionError && error.code === 'address_refused') {
      throw createFieldError('url', error.message, error.code);
    }
  }
}

function savePaymentIntegration(context: BusinessContext, input: SaveIntegrationInput): SavedIntegration {
  const keptSecret = input.keepSecret ? findConnection(context, 'payment')?.secret : undefined;
  const secret = keptSecret ?? `whsec_${randomBytes(32).toString('base64')}`;
  upsertIntegration(context, 'payment', input.url ?? null, encryptSecret(context.runtime.settings.secretKey, secret));
  return {...getIntegration(context, 'payment'), webhookSecret: keptSecret ? undefined : secret};
}

function saveSyncIntegration(
  context: BusinessContext,
  kind: IntegrationKind,
  input: SaveIntegrationInput,
): Integration {
  if (!input.url) {
    throw createFieldError('url', `Required for kind=${kind}`);
  }
  const current = findConnection(context, kind);
  // A stored key is never sent to another origin, where its recipient could read it.
  const isSameOrigin = current?.url && new URL(current.url).origin === new URL(input.url).origin;
  const apiKey = input.apiKey ?? (isSameOrigin ? current.secret : undefined);
  if (!apiKey) {
    throw createFieldError('apiKey', `Required for a new origin of kind=${kind}`, 'api_key_required');
  }
  upsertIntegration(context, kind, input.url, encryptSecret(context.runtime.settings.secretKey, apiKey));
  return getIntegration(context, kind);
}

export async function saveIntegration(
  context: BusinessContext,
  kind: IntegrationKind,
  input: SaveIntegrationInput,
): Promise<SavedIntegration> {
  if (input.url) {
    await assertPermittedUrl(context, input.url);
  }
  return kind === 'payment' ? savePaymentIntegration(context, input) : saveSyncIntegration(context, kind, input);
}
