import type {Runtime} from '../../context.ts';
import {createAppLinkPage} from '../../http/appLinkPage.ts';
import {createLinkNotFoundPage} from '../../http/publicPage.ts';
import type {CustomResponse} from '../../http/route.ts';
import {getBusiness} from '../businesses/queries.ts';
import {findTokenInvite, isInviteUsable} from './service.ts';

export function createInvitePage(runtime: Runtime, token: string): CustomResponse {
  const match = findTokenInvite(runtime, token);
  if (!match) {
    return createLinkNotFoundPage();
  }
  const {context, invite} = match;
  if (!isInviteUsable(invite, context.now)) {
    return createAppLinkPage(context, {
      title: 'This invitation is no longer valid',
      text: 'If you already accepted it, sign in from the app. Otherwise ask your Admin to send a new one.',
    });
  }
  return createAppLinkPage(context, {
    title: `Join ${getBusiness(context).name}`,
    text: `Open the app to set up the account for ${invite.email}.`,
    appPath: `invite/${token}`,
  });
}
