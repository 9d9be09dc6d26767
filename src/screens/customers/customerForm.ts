import * as yup from 'yup';
import {LIMITS} from '../../../server/src/domain/limits';
import type {CustomerFields} from '../../features/customers/commands';
import {createEmailSchema, createRequiredTextSchema, createTextSchema} from '../../utils/validation';

export const customerFormSchema = yup.object({
  name: createRequiredTextSchema(),
  phone: createTextSchema(),
  email: createEmailSchema(),
  address: createTextSchema(LIMITS.textLength),
  notes: createTextSchema(LIMITS.textLength),
  taxExempt: yup.boolean().defined(),
});

export type CustomerFormValues = yup.InferType<typeof customerFormSchema>;

export function convertToFormValues(customer: Partial<CustomerFields>): CustomerFormValues {
  return {
    name: customer.name ?? '',
    phone: customer.phone ?? '',
    email: customer.email ?? '',
    address: customer.address ?? '',
    notes: customer.notes ?? '',
    taxExempt: customer.taxExempt ?? false,
  };
}

export function convertToCustomerFields(values: CustomerFormValues): CustomerFields {
  return {...values, phone: values.phone || null, email: values.email || null, address: values.address || null};
}
