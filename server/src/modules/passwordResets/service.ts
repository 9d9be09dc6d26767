import {addMinutes} from 'date-fns';
import {createBusinessContext, type BusinessContext, type Runtime} from '../../context.ts';
import {PASSWORD_RESET_LIFETIME_MINUTES} from '../../domain/settings.ts';
import {ApiError} from '../../http/apiError.ts';
import {createRandomToken, hashToken} from '../../security/tokens.ts';
import {runTransaction} from '../../transaction.ts';
import {queueMessage} from '../messages/service.ts';
import type {SessionTokens} from '../sessions/schemas.ts';
import {hashPassword, startSession} from '../sessions/service.ts';
import {findCredentials, findUserById} from '../users/queries.ts';
import type {User} from '../users/schemas.ts';
import {getUser, replacePassword} from '../users/service.ts';
import {findPasswordResetUserId, hasPasswordResetSince, savePasswordReset} from './queries.ts';
import type {ResetPasswordInput} from './schemas.ts';

const MIN_MINUTES_BETWEEN_EMAILS = 1;

export function createPasswordResetLink(context: BusinessContext, userId: string): string {
  if (!getUser(context, userId).isActive) {
    throw new ApiError(409, 'account_deactivated', `userId=${userId} is deactivated`);
  }
  const token = createRandomToken();
  savePasswordReset(context.database, {
    userId,
    tokenHash: hashToken(token),
    createdAt: context.now,
    expiresAt: addMinutes(context.now, PASSWORD_RESET_LIFETIME_MINUTES).toISOString(),
  });
  return `${context.runtime.settings.publicUrl}/reset-password/${token}`;
}

/** Succeeds for any email, so that the answer does not reveal which accounts exist. */
export function requestPasswordReset(runtime: Runtime, email: string): void {
  if (!runtime.mailer) {
    throw new ApiError(409, 'email_not_connected', 'SMTP_URL is not set');
  }
  const credentials = findCredentials(runtime.database, email);
  const user = credentials && findUserById(runtime.database, credentials.userId);
  if (!user?.isActive) {
    return;
  }
  const context = createBusinessContext(runtime, user.businessId);
  const throttleStart = addMinutes(context.now, -MIN_MINUTES_BETWEEN_EMAILS).toISOString();
  if (hasPasswordResetSince(context.database, user.id, throttleStart)) {
    return;
  }
  runTransaction(context, () =>
    queueMessage(context, {
      channel: 'email',
      to: user.email,
      subject: 'Reset your Floorwright password',
      paragraphs: [
        `Open this link on your phone or tablet to choose a new password. It works once, for ${PASSWORD_RESET_LIFETIME_MINUTES} minutes.`,
        'If you didn’t ask for it, ignore this email and your password stays the same.',
      ],
      link: {label: 'Choose a new password', url: createPasswordResetLink(context, user.id)},
    }),
  );
}

export function findUserByResetToken(runtime: Runtime, token: string): User | undefined {
  const userId = findPasswordResetUserId(runtime.database, hashToken(token), runtime.clock.now().toISOString());
  return userId === undefined ? undefined : findUserById(runtime.database, userId);
}

export async function resetPassword(runtime: Runtime, input: ResetPasswordInput): Promise<SessionTokens> {
  const passwordHash = await hashPassword(input.password);
  const user = findUserByResetToken(runtime, input.token);
  if (!user) {
    throw new ApiError(422, 'invalid_reset_link', 'token is unknown, used or expired');
  }
  const context = createBusinessContext(runtime, user.businessId);
  runTransaction(context, () => replacePassword(context, user.id, passwordHash));
  return startSession(runtime, user.id, input.deviceName);
}
