import {isDeepStrictEqual} from 'node:util';
import type {BusinessContext} from '../../context.ts';
import {isStockLine, type DocumentContent} from '../../domain/documentContent.ts';
import {canAdvanceLead, type LeadStep} from '../../domain/leads.ts';
import {areInstallationsDone, getAppointmentHeader} from '../appointments/service.ts';
import type {OrderHeader} from '../orders/queries.ts';
import {getOrder, getOrderHeader} from '../orders/service.ts';
import {findQuote} from '../quotes/collection.ts';
import {insertMilestone, listCustomerLeads, saveLead} from './queries.ts';
import type {Lead} from './schemas.ts';

function isAwaitingOrder(lead: Lead): boolean {
  return lead.orderId === null && canAdvanceLead(lead.stage, 'installed');
}

function getDocumentFields(document: DocumentContent): Pick<Lead, 'value' | 'productId'> {
  return {value: document.total, productId: document.lines.find(isStockLine)?.productId ?? null};
}

/** Saves `fields`, and moves the lead to `step` when that is a move forward. */
function advanceLead(
  context: BusinessContext,
  lead: Lead,
  step: LeadStep | undefined,
  fields: Partial<Lead> = {},
): void {
  const stageFields = step && canAdvanceLead(lead.stage, step) ? {stage: step, stageChangedAt: context.now} : {};
  const updatedLead = {...lead, ...fields, ...stageFields};
  if (!isDeepStrictEqual(updatedLead, lead)) {
    saveLead(context, updatedLead);
  }
}

export function handleQuoteChange(context: BusinessContext, quoteId: string): void {
  const quote = findQuote(context, quoteId);
  if (quote?.status !== 'sent' && quote?.status !== 'accepted') {
    return;
  }
  const isFirstTime = insertMilestone(context, quoteId, 'quoted');
  const leads = listCustomerLeads(context, quote.customerId, quote.locationId).filter(isAwaitingOrder);
  const lead = isFirstTime
    ? (leads.find(candidate => candidate.quoteId === null) ?? leads[0])
    : leads.find(candidate => candidate.quoteId === quoteId);
  if (lead) {
    advanceLead(context, lead, isFirstTime ? 'quoted' : undefined, {...getDocumentFields(quote), quoteId});
  }
}

function getOrderStep(context: BusinessContext, order: OrderHeader): LeadStep {
  if (order.fulfillment !== 'installed' && !areInstallationsDone(context, order.id)) {
    return 'won';
  }
  return getOrder(context, order.id).paymentStatus === 'paid' ? 'completed' : 'installed';
}

/** Prefers the lead of the quote that the order was converted from. */
function findLeadForNewOrder(leads: Lead[], order: OrderHeader): Lead | undefined {
  const candidates = leads.filter(isAwaitingOrder);
  return candidates.find(lead => lead.quoteId === order.quoteId) ?? candidates[0];
}

export function handleOrderChange(context: BusinessContext, orderId: string): void {
  const order = getOrderHeader(context, orderId);
  const leads = listCustomerLeads(context, order.customerId, order.locationId);
  const linkedLead = leads.find(lead => lead.orderId === orderId);
  if (order.fulfillment === 'cancelled') {
    // The lead keeps its stage, and a replacement order can link to it.
    if (linkedLead) {
      saveLead(context, {...linkedLead, orderId: null});
    }
    return;
  }
  const step = getOrderStep(context, order);
  const isFirstTime = insertMilestone(context, orderId, step);
  const lead = isFirstTime && step === 'won' ? (linkedLead ?? findLeadForNewOrder(leads, order)) : linkedLead;
  if (lead) {
    advanceLead(context, lead, isFirstTime ? step : undefined, {
      ...getDocumentFields(getOrder(context, orderId)),
      orderId,
    });
  }
}

export function handleAppointmentChange(context: BusinessContext, appointmentId: string): void {
  const {type, status, orderId, customerId, locationId} = getAppointmentHeader(context, appointmentId);
  if (type === 'installation' && orderId !== null) {
    handleOrderChange(context, orderId);
    return;
  }
  const step = type === 'installation' ? 'installed' : 'measured';
  if (type === 'consultation' || status !== 'done' || !insertMilestone(context, appointmentId, step)) {
    return;
  }
  const previousStage = step === 'installed' ? 'won' : 'consultation';
  const lead = listCustomerLeads(context, customerId, locationId).find(({stage}) => stage === previousStage);
  if (lead) {
    advanceLead(context, lead, step);
  }
}
