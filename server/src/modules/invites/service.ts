import {v7 as createId} from 'uuid';
import {createBusinessContext, type BusinessContext, type RequestContext, type Runtime} from '../../context.ts';
import {addDaysToTime} from '../../domain/time.ts';
import {ApiError} from '../../http/apiError.ts';
import {deriveToken, hashToken} from '../../security/tokens.ts';
import {runTransaction} from '../../transaction.ts';
import {getBusiness} from '../businesses/queries.ts';
import {getLocation} from '../locations/service.ts';
import {isChannelConnected, queueMessage} from '../messages/service.ts';
import type {SessionTokens} from '../sessions/schemas.ts';
import {hashPassword, startSession} from '../sessions/service.ts';
import {assertEmailUnused, createUser} from '../users/service.ts';
import {findInviteByToken, findStoredInvite, insertInvite, updateInviteStatus, type StoredInvite} from './queries.ts';
import type {AcceptInviteInput, CreateInviteInput, Invite} from './schemas.ts';

const INVITE_LIFETIME_DAYS = 7;

function getInviteToken(context: BusinessContext, invite: StoredInvite): string {
  return deriveToken(context.runtime.settings.secretKey, 'invite', `${invite.id}:${invite.expiresAt}`);
}

function getInviteLink(context: BusinessContext, invite: StoredInvite): string {
  return `${context.runtime.settings.publicUrl}/invite/${getInviteToken(context, invite)}`;
}

export function findInvite(context: BusinessContext, id: string): Invite | undefined {
  const invite = findStoredInvite(context, id);
  return invite && {...invite, link: getInviteLink(context, invite)};
}

function emailInvite(context: BusinessContext, invite: StoredInvite): void {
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
  const expiresAt = addDaysToTime(context.now, INVITE_LIFETIME_DAYS);
  const invite: StoredInvite = {...input, id: input.id ?? createId(), status: 'pending', expiresAt};
  insertInvite(context, invite, hashToken(getInviteToken(context, invite)));
  if (isChannelConnected(context, 'email')) {
    emailInvite(context, invite);
  }
  return invite.id;
}

export async function acceptInvite(runtime: Runtime, input: AcceptInviteInput): Promise<SessionTokens> {
  const passwordHash = await hashPassword(input.password);
  const match = findInviteByToken(runtime.database, hashToken(input.token));
  const context = match && createBusinessContext(runtime, match.businessId);
  const invite = context && findStoredInvite(context, match.id);
  if (!context || invite?.status !== 'pending' || invite.expiresAt < context.now) {
    throw new ApiError(422, 'invalid_invite', 'token is unknown, used, revoked or expired');
  }
  const userId = createId();
  runTransaction(context, () => {
    createUser(context, {...invite, id: userId, name: input.name, passwordHash});
    updateInviteStatus(context, invite.id, 'accepted');
  });
  return startSession(runtime, userId, input.deviceName);
}
