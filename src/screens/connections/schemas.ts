import i18next from 'i18next';
import * as yup from 'yup';
import type {Integration} from '../../services/api.generated';
import {createRequiredTextSchema, createTextSchema} from '../../utils/validation';

const MAX_FIELD_LENGTH = 2000;
const WEB_ADDRESS = /^https?:\/\/[^\s/@]+(\/\S*)?$/i;
const PRINTABLE_ASCII = /^[!-~]*$/;

/** A payment gateway may have no address and has no API key. A connected system keeps its key when the field is empty. */
export function createConnectionSchema({kind, status}: Integration) {
  const createUrlSchema = kind === 'payment' ? createTextSchema : createRequiredTextSchema;
  const createKeySchema = kind !== 'payment' && status === 'off' ? createRequiredTextSchema : createTextSchema;
  return yup.object({
    url: createUrlSchema(MAX_FIELD_LENGTH).matches(WEB_ADDRESS, {
      excludeEmptyString: true,
      message: () => i18next.t('connections.form.invalidUrl'),
    }),
    apiKey: createKeySchema(MAX_FIELD_LENGTH).matches(PRINTABLE_ASCII, {
      message: () => i18next.t('connections.form.invalidKey'),
    }),
  });
}
