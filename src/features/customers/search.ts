import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../../../server/src/domain/search';
import type {Customer} from '../../services/api.generated';

type Contact = Pick<Customer, 'name' | 'phone' | 'email'>;

const PHONE_QUERY = /^[\d\s()+./-]+$/;
/** Digits before the last ten are a country or trunk prefix, which people type or omit. */
const NATIONAL_DIGIT_COUNT = 10;
const MIN_PHONE_DIGIT_COUNT = 7;

function getDigits(text: string | null): string {
  return (text ?? '').replace(/\D/g, '');
}

function getNationalDigits(phone: string | null): string {
  return getDigits(phone).slice(-NATIONAL_DIGIT_COUNT);
}

const searchTextsByCustomer = new WeakMap<Customer, string>();

function getSearchText(customer: Customer): string {
  let searchText = searchTextsByCustomer.get(customer);
  if (searchText === undefined) {
    const {name, email, address, phone} = customer;
    searchText = normalizeSearchText([name, email, address, phone, getDigits(phone)].join(' '));
    searchTextsByCustomer.set(customer, searchText);
  }
  return searchText;
}

/** The search text starts with the name, and compares much faster than a collator does on Hermes. */
export function sortCustomersByName(customers: readonly Customer[]): Customer[] {
  return customers
    .map(customer => ({customer, sortKey: getSearchText(customer)}))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({customer}) => customer);
}

/** Matches name, email and address by words, and a phone number by its digits alone. */
export function searchCustomers(customers: readonly Customer[], query: string): readonly Customer[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) {
    return customers;
  }
  const digits = PHONE_QUERY.test(query) ? getNationalDigits(query.replace(/^\s*\+1/, '')) : '';
  return customers.filter(customer => {
    const searchText = getSearchText(customer);
    return (
      matchesSearchTerms(searchText, terms) ||
      (digits !== '' && searchText.includes(digits) && getDigits(customer.phone).includes(digits))
    );
  });
}

export interface LikelyDuplicate {
  customer: Customer;
  matchedField: keyof Contact;
}

/** Finds an existing customer with the same phone number, else the same email, else the same name. */
export function findLikelyDuplicate(customers: readonly Customer[], contact: Contact): LikelyDuplicate | undefined {
  const getKeys = {
    phone: ({phone}: Contact) => (getDigits(phone).length >= MIN_PHONE_DIGIT_COUNT ? getNationalDigits(phone) : ''),
    email: ({email}: Contact) => (email ?? '').trim().toLowerCase(),
    name: ({name}: Contact) => splitSearchTerms(name).join(' '),
  };
  for (const matchedField of ['phone', 'email', 'name'] as const) {
    const getKey = getKeys[matchedField];
    const key = getKey(contact);
    // The cached search text rules out nearly every customer before a key is computed.
    const customer =
      key === '' ? undefined : searchCustomers(customers, key).find(candidate => getKey(candidate) === key);
    if (customer) {
      return {customer, matchedField};
    }
  }
  return undefined;
}
