import {v7 as createId} from 'uuid';
import {createBusinessContext, type BusinessContext, type RequestContext, type Runtime} from '../../context.ts';
import {INVITE_LIFETIME_DAYS} from '../../domain/settings.ts';
import {addDaysToTime} from '../../domain/time.ts';
import {ApiError, requireRecord} from '../../http/apiError.ts';
import {deriveToken, hashToken} from '../../security/tokens.ts';
import {runTransaction} from '../../transaction.ts';
import {getBusiness} from '../businesses/queries.ts';
import {getLocation} from '../locations/service.ts';
import {isChannelConnected, queueMessage} from '../messages/service.ts';
import type {SessionTokens} from '../sessions/schemas.ts';
import {hashPassword, startSession} from '../sessions/service.ts';
import {assertEmailUnused, createUser} from '../users/service.ts';
import {
  findInviteByToken,
  findPendingInviteId,
  findStoredInvite,
  insertInvite,
  updateInviteStatus,
  updateInviteToken,
  type StoredInvite,
} from './queries.ts';
import type {AcceptInviteInput, CreateInviteInput, Invite, InvitePreview} from './schemas.ts';

interface TokenInvite {
  context: BusinessContext;
  invite: StoredInvite;
}

function getInviteToken(context: BusinessContext, invite: StoredInvite): string {
  return deriveToken(context.runtime.settings.secretKey, 'invite', `${invite.id}:${invite.expiresAt}`);
}

function getInviteLink(context: BusinessContext, invite: StoredInvite): string {
  return `${context.runtime.settings.publicUrl}/invite/${getInviteToken(context, invite)}`;
}

export function findInvite(context: BusinessContext, id: string): Invite | undefined {
  const invite = findStoredInvite(context, id);
  return invite && {...invite, link: getInviteLink(context, invite), isEmailed: isChannelConnected(context, 'email')};
}

function emailInvite(context: BusinessContext, invite: StoredInvite): void {
  if (!isChannelConnected(context, 'email')) {
    return;
  }
  const businessName = getBusiness(context).name;
  queueMessage(context, {
    channel: 'email',
    to: invite.email,
    subject: `Join ${businessName} on Floorwright`,
    paragraphs: [`You are invited to join ${businessName}. The invitation is good for ${INVITE_LIFETIME_DAYS} days.`],
    link: {label: 'Accept invitation', url: getInviteLink(context, invite)},
  });
}

export function createInvite(context: RequestContext, input: CreateInviteInput): string {
  assertEmailUnused(context, input.email);
  input.locationIds.forEach(locationId => getLocation(context, locationId));
  const previousInviteId = findPendingInviteId(context, input.email);
  if (previousInviteId) {
    updateInviteStatus(context, previousInviteId, 'revoked');
  }
  const expiresAt = addDaysToTime(context.now, INVITE_LIFETIME_DAYS);
  const invite: StoredInvite = {...input, id: input.id ?? createId(), status: 'pending', expiresAt};
  insertInvite(context, invite, hashToken(getInviteToken(context, invite)));
  emailInvite(context, invite);
  return invite.id;
}

function getPendingInvite(context: BusinessContext, id: string): StoredInvite {
  const invite = requireRecord(findStoredInvite(context, id), 'invites', id);
  if (invite.status !== 'pending') {
    throw new ApiError(409, 'invalid_transition', `inviteId=${id} has status=${invite.status}`);
  }
  return invite;
}

/** The token is derived from the expiry time, so a new expiry time invalidates the previous link. */
export function resendInvite(context: RequestContext, id: string): string {
  const invite = {...getPendingInvite(context, id), expiresAt: addDaysToTime(context.now, INVITE_LIFETIME_DAYS)};
  updateInviteToken(context, invite, hashToken(getInviteToken(context, invite)));
  emailInvite(context, invite);
  return id;
}

export function revokeInvite(context: RequestContext, id: string): string {
  updateInviteStatus(context, getPendingInvite(context, id).id, 'revoked');
  return id;
}

export function findTokenInvite(runtime: Runtime, token: string): TokenInvite | undefined {
  const match = findInviteByToken(runtime.database, hashToken(token));
  if (!match) {
    return undefined;
  }
  const context = createBusinessContext(runtime, match.businessId);
  return {context, invite: requireRecord(findStoredInvite(context, match.id), 'invites', match.id)};
}

export function isInviteUsable(invite: StoredInvite, now: string): boolean {
  return invite.status === 'pending' && invite.expiresAt >= now;
}

function getUsableInvite(runtime: Runtime, token: string): TokenInvite {
  const match = findTokenInvite(runtime, token);
  if (!match || !isInviteUsable(match.invite, match.context.now)) {
    throw new ApiError(422, 'invalid_invite', 'token is unknown, used, revoked or expired');
  }
  return match;
}

export function previewInvite(runtime: Runtime, token: string): InvitePreview {
  const {context, invite} = getUsableInvite(runtime, token);
  return {businessName: getBusiness(context).name, email: invite.email, role: invite.role};
}

export async function acceptInvite(runtime: Runtime, input: AcceptInviteInput): Promise<SessionTokens> {
  const passwordHash = await hashPassword(input.password);
  const {context, invite} = getUsableInvite(runtime, input.token);
  const userId = createId();
  runTransaction(context, () => {
    createUser(context, {...invite, id: userId, name: input.name, passwordHash});
    updateInviteStatus(context, invite.id, 'accepted');
  });
  return startSession(runtime, userId, input.deviceName);
}
