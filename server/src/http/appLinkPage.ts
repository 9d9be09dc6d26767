import type {BusinessContext} from '../context.ts';
import {renderBrand} from '../domain/documents/branding.ts';
import {html} from '../domain/html.ts';
import {APP_LINK_PREFIX} from '../domain/settings.ts';
import {getBusiness} from '../modules/businesses/queries.ts';
import {createPublicPage} from './publicPage.ts';
import type {CustomResponse} from './route.ts';

interface AppLinkPage {
  title: string;
  text: string;
  /** The path of the deep link. Without it, the page reports an expired link. */
  appPath?: string;
}

/** Mail clients drop links with a custom scheme, so an email links to this page, which links to the app. */
export function createAppLinkPage(context: BusinessContext, {title, text, appPath}: AppLinkPage): CustomResponse {
  const {appUrl = APP_LINK_PREFIX, publicUrl} = context.runtime.settings;
  const branding = getBusiness(context);
  const appLink =
    appPath &&
    html`<a class="button" href="${appUrl}${appPath}?server=${encodeURIComponent(publicUrl)}">Open Floorwright</a>
      <p class="detail">Nothing opens? Install Floorwright on this phone or tablet, then come back to this page.</p>`;
  return createPublicPage({
    branding,
    title,
    status: appPath ? 200 : 410,
    styles: 'main { max-width: 520px; }',
    body: html`<div class="card stack">
      ${renderBrand(branding)}
      <h1>${title}</h1>
      <p>${text}</p>
      ${appLink}
    </div>`,
  });
}
