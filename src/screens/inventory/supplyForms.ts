import i18next from 'i18next';
import * as yup from 'yup';
import {LIMITS} from '../../../server/src/domain/limits';
import type {Product} from '../../services/api.generated';
import {
  createDecimalSchema,
  createEmailSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../utils/validation';
import {createQuantitySchema} from './quantityEntry';

export interface SupplyTermsValues {
  /** `yyyy-MM-dd`, or an empty string. */
  expectedDate: string;
  notes: string;
}

const lineShape = {lineId: yup.string().defined(), product: yup.mixed<Product>().defined()};
const termsShape = {expectedDate: yup.string().defined(), notes: createTextSchema(LIMITS.textLength)};
const getLinesMessage = () => i18next.t('supply.form.linesRequired');

export const transferSchema = yup.object({
  ...termsShape,
  fromLocationId: yup.string().defined(),
  toLocationId: yup
    .string()
    .defined()
    .notOneOf([yup.ref('fromLocationId')], () => i18next.t('supply.transfer.otherLocation')),
  lines: yup
    .array(yup.object({...lineShape, quantity: createQuantitySchema(), lot: createTextSchema()}))
    .defined()
    .min(1, getLinesMessage),
});
export type TransferValues = yup.InferType<typeof transferSchema>;

const unitCostSchema = createDecimalSchema({max: LIMITS.maxPrice, isZeroAllowed: true, isOptional: true});

export const purchaseOrderSchema = yup.object({
  ...termsShape,
  vendorId: yup.string().defined().nullable(),
  lines: yup
    .array(yup.object({...lineShape, quantity: createQuantitySchema(), unitCost: unitCostSchema}))
    .defined()
    .min(1, getLinesMessage),
});
export type PurchaseOrderValues = yup.InferType<typeof purchaseOrderSchema>;

export const purchaseOrderReceiptSchema = yup.object({
  lines: yup
    .array(
      yup.object({
        ...lineShape,
        quantity: createQuantitySchema({isZeroAllowed: true, isOptional: true}),
        lot: createTextSchema(),
      }),
    )
    .defined(),
});
export type PurchaseOrderReceiptValues = yup.InferType<typeof purchaseOrderReceiptSchema>;

export const transferReceiptSchema = yup.object({
  lines: yup
    .array(
      yup.object({
        ...lineShape,
        sentQty: yup.number().defined(),
        quantity: createQuantitySchema({isZeroAllowed: true}),
      }),
    )
    .defined(),
  shortReason: createTextSchema(LIMITS.textLength),
});
export type TransferReceiptValues = yup.InferType<typeof transferReceiptSchema>;

export const vendorSchema = yup.object({
  name: createRequiredTextSchema(),
  email: createEmailSchema(),
  phone: createTextSchema(),
  manufacturers: yup.array(yup.string().defined()).defined(),
});
