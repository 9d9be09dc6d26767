import i18next from 'i18next';
import * as yup from 'yup';
import {HEX_COLOR_PATTERN} from '../../../server/src/domain/color';
import {LIMITS} from '../../../server/src/domain/limits';
import {ROLES} from '../../../server/src/domain/permissions';
import {SETTINGS_LIMITS} from '../../../server/src/domain/settings';
import {
  createDecimalSchema,
  createRequiredEmailSchema,
  createRequiredTextSchema,
  createTaxPercentSchema,
  createTextSchema,
} from '../../utils/validation';

/** Accepts a color typed without its "#". */
export function normalizeColor(text: string): string {
  return `#${text.trim().replace(/^#/, '').toUpperCase()}`;
}

export const brandingSchema = yup.object({
  name: createRequiredTextSchema(),
  currency: createRequiredTextSchema(),
  color: createTextSchema()
    .transform(normalizeColor)
    .matches(HEX_COLOR_PATTERN, () => i18next.t('settings.business.invalidColor')),
});

export const quoteDefaultsSchema = yup.object({
  quoteExpiryDays: createDecimalSchema({max: SETTINGS_LIMITS.maxQuoteExpiryDays, decimalCount: 0}),
  depositPercent: createDecimalSchema({max: 100, isZeroAllowed: true}),
  paymentTermsDays: createDecimalSchema({
    max: SETTINGS_LIMITS.maxPaymentTermsDays,
    decimalCount: 0,
    isZeroAllowed: true,
  }),
  terms: createTextSchema(LIMITS.textLength),
  paymentInstructions: createTextSchema(LIMITS.textLength),
});

export const wastePresetsSchema = yup.object({
  presets: yup
    .array(
      yup.object({
        name: createRequiredTextSchema(),
        percent: createDecimalSchema({max: LIMITS.maxWastePercent, isZeroAllowed: true}),
      }),
    )
    .defined(),
});

export const locationSchema = yup.object({
  name: createRequiredTextSchema(),
  address: createTextSchema(LIMITS.textLength),
  taxPercent: createTaxPercentSchema(),
  timeZone: createRequiredTextSchema(),
});

export const accessSchema = yup.object({
  access: yup
    .object({role: yup.string().oneOf(ROLES).required(), locationIds: yup.array(yup.string().required()).defined()})
    .test(
      'hasLocation',
      () => i18next.t('staff.locationRequired'),
      access => access.locationIds.length > 0,
    ),
});
export type Access = yup.InferType<typeof accessSchema>['access'];

export const inviteSchema = accessSchema.shape({email: createRequiredEmailSchema()});
