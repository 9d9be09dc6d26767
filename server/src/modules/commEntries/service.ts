import {v7 as createId} from 'uuid';
import type {RequestContext} from '../../context.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {getCustomer} from '../customers/service.ts';
import {insertCommEntry} from './queries.ts';
import type {CreateCommEntryInput} from './schemas.ts';

export function createCommEntry(context: RequestContext, customerId: string, input: CreateCommEntryInput): string {
  const id = input.id ?? createId();
  insertCommEntry(context, {
    id,
    customerId: getCustomer(context, customerId).id,
    channel: input.channel,
    summary: input.summary,
    deliveryStatus: input.deliveryStatus ?? null,
    at: clampOccurredAt(input.occurredAt, context.now),
    by: context.user.id,
  });
  return id;
}
