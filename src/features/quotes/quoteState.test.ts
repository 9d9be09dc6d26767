import {getQuoteState} from './quoteState';

const EXPIRES_AT = '2027-03-23T03:59:59.999Z';
const LAST_VALID_TIME = '2027-03-23T03:59:59.000Z';
const FIRST_EXPIRED_TIME = '2027-03-23T04:00:00.000Z';

test('allows conversion in the last second of the last day', () => {
  expect(getQuoteState({status: 'sent', expiresAt: EXPIRES_AT}, LAST_VALID_TIME).canConvert).toBe(true);
});

test('derives expiry on the device, without a sync', () => {
  expect(getQuoteState({status: 'sent', expiresAt: EXPIRES_AT}, FIRST_EXPIRED_TIME)).toEqual({
    status: 'expired',
    isNegotiable: false,
    canSend: false,
    canConvert: false,
  });
});

test('locks an accepted quote against edits', () => {
  expect(getQuoteState({status: 'accepted', expiresAt: EXPIRES_AT}, LAST_VALID_TIME).isNegotiable).toBe(false);
});

test.each([
  [LAST_VALID_TIME, true],
  [FIRST_EXPIRED_TIME, false],
])('at now=%s a declined quote has isNegotiable=%s', (now, expected) => {
  expect(getQuoteState({status: 'declined', expiresAt: EXPIRES_AT}, now).isNegotiable).toBe(expected);
});
