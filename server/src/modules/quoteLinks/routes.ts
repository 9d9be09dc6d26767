import type {z} from 'zod';
import {createLinkNotFoundPage, createRedirect} from '../../http/publicPage.ts';
import {definePublicRoute, type Route} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {declineQuoteSchema} from '../quotes/schemas.ts';
import {signatureSchema} from '../signatures/schemas.ts';
import {createQuotePage} from './page.ts';
import {acceptByLink, declineByLink, findQuoteLink, markLinkViewed, type LinkState, type QuoteLink} from './service.ts';

interface DecisionRoute<Form> {
  path: '/q/:token/accept' | '/q/:token/decline';
  operationId: string;
  summary: string;
  formSchema: z.ZodType<Form>;
  invalidFormText: string;
  resultingState: LinkState;
  execute(link: QuoteLink, form: Form): void;
}

/** The handler validates the form itself, so that a customer gets a page and not a problem document. */
function defineDecisionRoute<Form>(route: DecisionRoute<Form>): Route {
  return definePublicRoute({
    ...route,
    method: 'post',
    bodyEncoding: 'form',
    response: 'text/html',
    status: 303,
    rateLimit: 'publicLink',
    handle(runtime, {params, request}) {
      const link = findQuoteLink(runtime, params.token);
      if (!link) {
        return createLinkNotFoundPage();
      }
      if (link.state === route.resultingState) {
        return createRedirect(link.path);
      }
      if (link.state !== 'open') {
        return createQuotePage(link, {status: 409});
      }
      const form = route.formSchema.safeParse(request.body);
      if (!form.success) {
        return createQuotePage(link, {status: 422, errorText: route.invalidFormText});
      }
      route.execute(link, form.data);
      return createRedirect(link.path);
    },
  });
}

export const quoteLinksModule: ServerModule = {
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/q/:token',
      operationId: 'getQuotePage',
      summary: 'Show a quote to its customer',
      response: 'text/html',
      rateLimit: 'publicLink',
      handle(runtime, {params}) {
        const link = findQuoteLink(runtime, params.token);
        return link ? createQuotePage(link) : createLinkNotFoundPage();
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/q/:token/view',
      operationId: 'markQuoteViewed',
      summary: 'Record that the customer opened the page',
      response: 'text/html',
      status: 204,
      rateLimit: 'publicLink',
      handle(runtime, {params}) {
        const link = findQuoteLink(runtime, params.token);
        return link ? markLinkViewed(link) : createLinkNotFoundPage();
      },
    }),
    defineDecisionRoute({
      path: '/q/:token/accept',
      operationId: 'acceptQuoteByLink',
      summary: 'Accept a quote with the form fields signerName and path',
      formSchema: signatureSchema,
      invalidFormText: 'Please enter your name and sign again at the end of this page.',
      resultingState: 'accepted',
      execute: acceptByLink,
    }),
    defineDecisionRoute({
      path: '/q/:token/decline',
      operationId: 'declineQuoteByLink',
      summary: 'Decline a quote with the form field reason',
      formSchema: declineQuoteSchema,
      invalidFormText: 'Please tell us why you are declining.',
      resultingState: 'declined',
      execute: (link, {reason}) => declineByLink(link, reason),
    }),
  ],
};
