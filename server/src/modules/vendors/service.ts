import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {requireRecord} from '../../http/apiError.ts';
import {findVendor, insertVendor, saveVendor} from './queries.ts';
import type {CreateVendorInput, UpdateVendorInput, Vendor} from './schemas.ts';

export function getVendor(context: BusinessContext, id: string): Vendor {
  return requireRecord(findVendor(context, id), 'vendors', id);
}

export function createVendor(context: BusinessContext, input: CreateVendorInput): string {
  const {id = createId(), name, email = null, phone = null, manufacturers = []} = input;
  insertVendor(context, {id, name, email, phone, manufacturers});
  return id;
}

export function updateVendor(context: RequestContext, id: string, input: UpdateVendorInput): string {
  saveVendor(context, mergeFieldEdits(context, getVendor(context, id), input));
  return id;
}
