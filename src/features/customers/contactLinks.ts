import type {Customer} from '../../services/api.generated';

const EXTENSION = /\s*(x|ext\.?|#)\s*\d+\s*$/i;

/** The URL that opens the phone, messages or mail app, or `undefined` when the customer lacks that field. */
export function listContactLinks({phone, email}: Pick<Customer, 'phone' | 'email'>) {
  const dialedNumber = phone?.replace(EXTENSION, '').replace(/[^\d+]/g, '');
  return [
    {channel: 'call', url: dialedNumber ? `tel:${dialedNumber}` : undefined},
    {channel: 'sms', url: dialedNumber ? `sms:${dialedNumber}` : undefined},
    {channel: 'email', url: email ? `mailto:${email}` : undefined},
  ] as const;
}
