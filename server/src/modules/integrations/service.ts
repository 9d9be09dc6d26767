import {randomBytes} from 'node:crypto';
import type {BusinessContext} from '../../context.ts';
import {resolvePermittedAddresses} from '../../gateways/addressGuard.ts';
import {ConnectionError} from '../../gateways/connectionError.ts';
import {ApiError, createFieldError} from '../../http/apiError.ts';
import {encryptSecret} from '../../security/secrets.ts';
import {findConnection, getWebhookUrl, pingConnection} from './connections.ts';
import {scheduleSync, SYNC_INTERVALS_MS} from './jobs.ts';
import {deleteIntegration, findIntegrationRow, updateLastError, upsertIntegration} from './queries.ts';
import type {Integration, IntegrationKind, SavedIntegration, SaveIntegrationInput, SyncKind} from './schemas.ts';
import {countSyncRecords, deleteOutboundRecords, requeueFailedRecords} from './syncQueries.ts';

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
    pendingCount: countSyncRecords(context, kind, 'pending'),
    failedCount: countSyncRecords(context, kind, 'failed'),
    syncedCount: countSyncRecords(context, kind, 'synced'),
  };
}

export function disconnectIntegration(context: BusinessContext, kind: IntegrationKind): Integration {
  context.database.runInTransaction(() => {
    deleteIntegration(context, kind);
    deleteOutboundRecords(context, kind);
  });
  return getIntegration(context, kind);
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
  scheduleSync(context, 'payment', SYNC_INTERVALS_MS.payment);
  return {...getIntegration(context, 'payment'), webhookSecret: keptSecret ? undefined : secret};
}

function saveSyncIntegration(context: BusinessContext, kind: SyncKind, input: SaveIntegrationInput): Integration {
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
  if (current?.url !== input.url) {
    // Another address may be another system, which needs every record.
    disconnectIntegration(context, kind);
  }
  upsertIntegration(context, kind, input.url, encryptSecret(context.runtime.settings.secretKey, apiKey));
  scheduleSync(context, kind);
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
  return context.database.runInTransaction(() =>
    kind === 'payment' ? savePaymentIntegration(context, input) : saveSyncIntegration(context, kind, input),
  );
}

function assertHasUrl(context: BusinessContext, kind: IntegrationKind): void {
  if (!findIntegrationRow(context, kind)?.url) {
    throw new ApiError(409, 'not_connected', `kind=${kind} has no url`);
  }
}

/** A failed test is not an API error: the result has `status: 'error'` and the cause. */
export async function testIntegration(context: BusinessContext, kind: IntegrationKind): Promise<Integration> {
  assertHasUrl(context, kind);
  try {
    await pingConnection(context, kind);
    updateLastError(context, kind, null);
  } catch (error) {
    if (!(error instanceof ConnectionError)) {
      throw error;
    }
    updateLastError(context, kind, error);
  }
  return getIntegration(context, kind);
}

export function requestSync(context: BusinessContext, kind: IntegrationKind): Integration {
  assertHasUrl(context, kind);
  scheduleSync(context, kind);
  return getIntegration(context, kind);
}

export function retryFailedRecords(context: BusinessContext, kind: IntegrationKind, entryId?: number): Integration {
  return context.database.runInTransaction(() => {
    requeueFailedRecords(context, kind, entryId);
    return requestSync(context, kind);
  });
}
