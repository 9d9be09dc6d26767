import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {requireRecord} from '../../http/apiError.ts';
import {findCustomer, insertCustomer, saveCustomer} from './queries.ts';
import type {CreateCustomerInput, Customer, UpdateCustomerInput} from './schemas.ts';

const DEFAULT_FIELDS = {phone: null, email: null, address: null, notes: '', taxExempt: false};

export function getCustomer(context: BusinessContext, id: string): Customer {
  return requireRecord(findCustomer(context, id), 'customers', id);
}

export function createCustomer(context: BusinessContext, input: CreateCustomerInput): string {
  const {id = createId(), occurredAt, ...fields} = input;
  insertCustomer(context, {...DEFAULT_FIELDS, ...fields, id, createdAt: clampOccurredAt(occurredAt, context.now)});
  return id;
}

export function updateCustomer(context: RequestContext, id: string, input: UpdateCustomerInput): string {
  saveCustomer(context, mergeFieldEdits(context, getCustomer(context, id), input));
  return id;
}
