import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {v7 as createId} from 'uuid';
import type {RequestContext} from '../../context.ts';
import type {ImportField} from '../../domain/imports.ts';
import {LIMITS} from '../../domain/limits.ts';
import {emailSchema} from '../../http/schemas.ts';
import {findCustomer, insertCustomer, saveCustomer} from '../customers/queries.ts';
import type {Customer} from '../customers/schemas.ts';
import type {ImportRow} from './importRow.ts';
import {listCustomerContacts, type CustomerContact} from './queries.ts';
import {chooseAction, createDuplicateCheck, type RowPlanner} from './rowPlanner.ts';

const MIN_PHONE_DIGIT_COUNT = 7;
const US_POSTAL_CODE_LENGTH = 5;
/** Parsing a phone number is slow, so a large customer list is indexed in parts. */
const CONTACTS_PER_BATCH = 200;

function joinTexts(texts: readonly (string | undefined)[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}

function assertLength(row: ImportRow, field: ImportField, text: string, maxLength: number): void {
  if (text.length > maxLength) {
    throw row.createError('too_long', field);
  }
}

function readName(row: ImportRow): string {
  const personName = joinTexts([row.readText('firstName'), row.readText('lastName')], ' ');
  const name = row.readText('name') || personName || row.readText('company');
  if (!name || !/[\p{L}\p{N}]/u.test(name)) {
    throw row.createError('missing_value', 'name');
  }
  assertLength(row, 'name', name, LIMITS.nameLength);
  return name;
}

function readEmail(row: ImportRow): string | null {
  if (!row.hasValue('email')) {
    return null;
  }
  const result = emailSchema.safeParse(row.readText('email'));
  if (!result.success) {
    throw row.createError('invalid_email', 'email');
  }
  return result.data;
}

/** Returns E.164 for a valid number without an extension. Any other number is kept as typed. */
function normalizePhone(text: string): string {
  const phoneNumber = parsePhoneNumberFromString(text, {defaultCountry: 'US', extract: false});
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : text;
}

function readPhone(row: ImportRow): string | null {
  const text = row.readCode('phone');
  if (!text || !row.hasValue('phone')) {
    return null;
  }
  if (text.replace(/\D/g, '').length < MIN_PHONE_DIGIT_COUNT) {
    throw row.createError('invalid_phone', 'phone');
  }
  return normalizePhone(text);
}

function readAddress(row: ImportRow): string | null {
  const state = row.readText('state');
  const postalCode = row.readText('postalCode');
  // A spreadsheet drops the leading zero of a ZIP code in these states.
  const hasLostZero = /^(CT|MA|ME|NH|NJ|RI|VT)$/.test(state ?? '') && /^\d{4}$/.test(postalCode ?? '');
  const region = joinTexts([state, hasLostZero ? postalCode?.padStart(US_POSTAL_CODE_LENGTH, '0') : postalCode], ' ');
  const address = joinTexts([...row.listTexts('street').map(({text}) => text), row.readText('city'), region], ', ');
  assertLength(row, 'street', address, LIMITS.textLength);
  return address || null;
}

/** Adds the imported notes below the existing ones, unless they are already there. */
function readNotes(row: ImportRow, existingNotes: string): string {
  const newNotes = row.listTexts('notes').filter(({text}) => !existingNotes.includes(text));
  const notes = joinTexts([existingNotes, ...newNotes.map(({text}) => text)], '\n');
  assertLength(row, 'notes', notes, LIMITS.textLength);
  return notes;
}

/**
 * Returns the keys that identify a customer, strongest first. Each includes the name, because a
 * household can share an email, a phone number and an address.
 */
function listMatchKeys({name, email, phone, address}: Omit<CustomerContact, 'id'>): string[] {
  const contacts = [email, phone && normalizePhone(phone), address].filter(Boolean);
  return (contacts.length > 0 ? contacts : ['']).map(contact => `${name}\n${contact}`.toLowerCase());
}

async function indexCustomerIds(context: RequestContext): Promise<Map<string, string>> {
  const customerIdsByKey = new Map<string, string>();
  for (const [index, contact] of listCustomerContacts(context).entries()) {
    listMatchKeys(contact).forEach(key => customerIdsByKey.set(key, contact.id));
    if (index % CONTACTS_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
  }
  return customerIdsByKey;
}

export async function createCustomerPlanner(requestContext: RequestContext): Promise<RowPlanner> {
  const assertFirstUse = createDuplicateCheck();
  const customerIdsByKey = await indexCustomerIds(requestContext);

  return (context, row) => {
    const contact = {name: readName(row), email: readEmail(row), phone: readPhone(row), address: readAddress(row)};
    const matchKeys = listMatchKeys(contact);
    const existingId = matchKeys.map(key => customerIdsByKey.get(key)).find(Boolean);
    for (const key of existingId ? [existingId] : matchKeys) {
      assertFirstUse(row, row.isMapped('name') ? 'name' : 'lastName', key);
    }
    const existing = existingId === undefined ? undefined : findCustomer(context, existingId);
    const isSamePhone = existing?.phone && normalizePhone(existing.phone) === contact.phone;
    const customer: Customer = {
      id: existing?.id ?? createId(),
      name: existing?.name ?? contact.name,
      email: contact.email ?? existing?.email ?? null,
      phone: isSamePhone ? existing.phone : (contact.phone ?? existing?.phone ?? null),
      address: contact.address ?? existing?.address ?? null,
      notes: readNotes(row, existing?.notes ?? ''),
      taxExempt: row.readBoolean('taxExempt') ?? existing?.taxExempt ?? false,
      createdAt: existing?.createdAt ?? context.now,
    };
    const action = chooseAction(existing, customer);
    const {name, email, phone, address} = customer;
    return {
      preview: {action, name, customer: {email, phone, address}},
      apply() {
        if (action === 'create') {
          insertCustomer(context, customer);
        } else if (action === 'update') {
          saveCustomer(context, customer);
        }
      },
    };
  };
}
