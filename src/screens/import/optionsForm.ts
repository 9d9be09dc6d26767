import * as yup from 'yup';
import {IMPORT_LIMITS} from '../../../server/src/domain/imports';
import type {ImportMapping} from '../../services/api.generated';
import {createDecimalSchema, createTextSchema, parseDecimal} from '../../utils/validation';

export const optionsSchema = yup.object({
  repeatEmptyCells: yup.boolean().defined(),
  decimalSeparator: yup.string().oneOf(['.', ',']).nullable().defined(),
  hasMarkup: yup.boolean().defined(),
  markupPercent: createTextSchema().when('hasMarkup', {
    is: true,
    then: () => createDecimalSchema({max: IMPORT_LIMITS.maxMarkupPercent, isZeroAllowed: true}),
  }),
  defaultManufacturer: createTextSchema(),
  defaultCategory: createTextSchema(),
  locationId: yup.string().required(),
});
export type OptionValues = yup.InferType<typeof optionsSchema>;

export const headerRowSchema = yup.object({
  rowNumber: createDecimalSchema({max: IMPORT_LIMITS.rowCount, decimalCount: 0}),
});

export function buildOptionValues(mapping: ImportMapping, currentLocationId: string): OptionValues {
  return {
    repeatEmptyCells: mapping.repeatEmptyCells ?? false,
    decimalSeparator: mapping.decimalSeparator ?? null,
    hasMarkup: mapping.markupPercent !== undefined,
    markupPercent: String(mapping.markupPercent ?? ''),
    defaultManufacturer: mapping.defaultManufacturer ?? '',
    defaultCategory: mapping.defaultCategory ?? '',
    locationId: mapping.locationId ?? currentLocationId,
  };
}

export function convertOptionsToMapping(values: OptionValues): ImportMapping {
  return {
    repeatEmptyCells: values.repeatEmptyCells,
    decimalSeparator: values.decimalSeparator ?? undefined,
    markupPercent: values.hasMarkup ? parseDecimal(values.markupPercent) : undefined,
    defaultManufacturer: values.defaultManufacturer || undefined,
    defaultCategory: values.defaultCategory || undefined,
    locationId: values.locationId,
  };
}
