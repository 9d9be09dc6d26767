import i18next from 'i18next';
import * as yup from 'yup';
import {
  createNewPasswordSchema,
  createRequiredEmailSchema,
  createRequiredTextSchema,
  createTaxPercentSchema,
} from '../../utils/validation';

export const signInSchema = yup.object({
  email: createRequiredEmailSchema(),
  password: yup.string().required(() => i18next.t('common.validation.required')),
});

export const createBusinessSchema = yup.object({
  businessName: createRequiredTextSchema(),
  locationName: createRequiredTextSchema(),
  taxPercent: createTaxPercentSchema(),
  name: createRequiredTextSchema(),
  email: createRequiredEmailSchema(),
  password: createNewPasswordSchema(),
});

export const serverAddressSchema = yup.object({
  serverUrl: createRequiredTextSchema()
    .transform((address: string) =>
      (address.includes('://') ? address : `https://${address}`).replace(/\/+$/, '').toLowerCase(),
    )
    .matches(/^https?:\/\/[\w.-]+(:\d+)?(\/\S*)?$/, () => i18next.t('auth.server.invalid')),
});
