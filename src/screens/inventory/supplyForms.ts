import i18next from 'i18next';
import * as yup from 'yup';
import {LIMITS} from '../../../server/src/domain/limits';
import {getEndOfDay, getLocalDate} from '../../../server/src/domain/time';
import type {Product} from '../../services/api.generated';
import {
  createDecimalSchema,
  createEmailSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../utils/validation';
import {createQuantitySchema} from './quantityEntry';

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

/** The form's date for `expectedAt`, or an empty string. */
export function formatExpectedDate(expectedAt: string | null | undefined, timeZone: string): string {
  return expectedAt ? getLocalDate(expectedAt, timeZone) : '';
}

/** Goods are on time through the end of `expectedDate`. */
export function parseExpectedDate(expectedDate: string, timeZone: string): string | null {
  return expectedDate === '' ? null : getEndOfDay(expectedDate, timeZone);
}

/** Pairs each line with its product. A line whose product has not synced yet is omitted. */
export function attachProducts<Line extends {productId: string}>(
  lines: readonly Line[],
  products: readonly Product[],
): (Line & {product: Product})[] {
  return lines.flatMap(line => {
    const product = products.find(({id}) => id === line.productId);
    return product ? [{...line, product}] : [];
  });
}
