import * as yup from 'yup';
import {LIMITS} from '../../../server/src/domain/limits';
import {createDecimalSchema, createTaxPercentSchema, createTextSchema} from '../../utils/validation';

export function createCartDetailsSchema(subtotal: number) {
  return yup.object({
    discountKind: yup.string<'percent' | 'amount'>().defined(),
    discount: createTextSchema().when('discountKind', ([kind]) =>
      createDecimalSchema({
        isOptional: true,
        isZeroAllowed: true,
        ...(kind === 'percent' ? {max: 100} : {max: subtotal, decimalCount: 2}),
      }),
    ),
    jobSiteAddress: createTextSchema(LIMITS.textLength),
    taxPercent: createTaxPercentSchema(),
    notes: createTextSchema(LIMITS.textLength),
  });
}
