import i18next from 'i18next';
import * as yup from 'yup';
import {LIMITS} from '../../../server/src/domain/limits';
import {createEmailSchema, createRequiredTextSchema, createTextSchema} from '../../utils/validation';

const MIN_PHONE_DIGIT_COUNT = 7;

export const declineSchema = yup.object({reason: createRequiredTextSchema(LIMITS.textLength)});

/** Only the chosen channel's address is validated. */
export const sendSchema = yup.object({
  channel: yup.string<'email' | 'sms'>().defined(),
  email: createTextSchema().when('channel', {
    is: 'email',
    then: () => createEmailSchema().required(() => i18next.t('quotes.send.emailMissing')),
  }),
  phone: createTextSchema().when('channel', {
    is: 'sms',
    then: schema =>
      schema
        .required(() => i18next.t('quotes.send.phoneMissing'))
        .test({
          message: () => i18next.t('quotes.send.phoneInvalid'),
          test: phone => phone === '' || phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
        }),
  }),
  message: createTextSchema(LIMITS.textLength),
});
export type SendValues = yup.InferType<typeof sendSchema>;
