import * as yup from 'yup';
import {LIMITS} from '../../../server/src/domain/limits';
import {MANUAL_PAYMENT_METHODS} from '../../../server/src/domain/payments';
import {createDecimalSchema, createTextSchema} from '../../utils/validation';

function createAmountSchema(maxAmount: number) {
  return createDecimalSchema({max: maxAmount, decimalCount: 2});
}

export function createLedgerEntrySchema(maxAmount: number) {
  return yup.object({
    amount: createAmountSchema(maxAmount),
    method: yup.string().oneOf(MANUAL_PAYMENT_METHODS).defined(),
    note: createTextSchema(LIMITS.textLength),
    sendReceipt: yup.boolean().defined(),
  });
}

export const MESSAGE_CHANNELS = ['email', 'sms'] as const;

export function createPaymentRequestSchema(maxAmount: number) {
  return yup.object({amount: createAmountSchema(maxAmount), channel: yup.string().oneOf(MESSAGE_CHANNELS).defined()});
}
