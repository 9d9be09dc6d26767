import {v7 as createId} from 'uuid';
import type {RequestContext} from '../../context.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {assertLocationAccess} from '../../http/access.ts';
import {createFieldError, requireRecord} from '../../http/apiError.ts';
import {getCustomer} from '../customers/service.ts';
import {getAssignedLocation} from '../locations/service.ts';
import {findLead, insertLead, saveLead} from './queries.ts';
import type {CreateLeadInput, Lead, MoveLeadInput, UpdateLeadInput} from './schemas.ts';

const DEFAULT_FIELDS = {value: 0, notes: '', lostReason: null, quoteId: null, orderId: null, productId: null};

function getAssignedLead(context: RequestContext, id: string): Lead {
  const lead = requireRecord(findLead(context, id), 'leads', id);
  assertLocationAccess(context.user, lead.locationId);
  return lead;
}

export function createLead(context: RequestContext, input: CreateLeadInput): string {
  const {id = createId(), occurredAt, ...fields} = input;
  const createdAt = clampOccurredAt(occurredAt, context.now);
  getAssignedLocation(context, input.locationId);
  getCustomer(context, input.customerId);
  insertLead(context, {
    ...DEFAULT_FIELDS,
    ...fields,
    id,
    stage: 'consultation',
    salespersonId: context.user.id,
    stageChangedAt: createdAt,
    createdAt,
    updatedAt: createdAt,
  });
  return id;
}

export function updateLead(context: RequestContext, id: string, input: UpdateLeadInput): string {
  saveLead(context, mergeFieldEdits(context, getAssignedLead(context, id), input));
  return id;
}

/** A manual move may go in any direction. The last one to arrive wins. */
export function moveLead(context: RequestContext, id: string, {stage, lostReason, occurredAt}: MoveLeadInput): string {
  const lead = getAssignedLead(context, id);
  if (stage === 'lost' && lostReason === undefined) {
    throw createFieldError('lostReason', 'Expected lostReason for stage=lost');
  }
  saveLead(context, {
    ...lead,
    stage,
    lostReason: stage === 'lost' ? (lostReason ?? null) : null,
    stageChangedAt: stage === lead.stage ? lead.stageChangedAt : clampOccurredAt(occurredAt, context.now),
  });
  return id;
}
