import i18next from 'i18next';
import * as yup from 'yup';
import {hasAtMostDecimals} from '../../server/src/domain/decimal';
import {formatNumber} from '../../server/src/domain/formatting';
import {LIMITS} from '../../server/src/domain/limits';

const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const EMAIL_ADDRESS = /^[\w'+-]+(\.[\w'+-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z]{2,}$/i;

/** Reads "1,250.5", "$8.49" or "8,49", which a decimal-comma keypad produces. Returns `undefined` for anything else. */
export function parseDecimal(text: string): number | undefined {
  const digits = text.trim().replace(/^[$€£]\s*|\s*%$/g, '');
  if (GROUPED_NUMBER.test(digits)) {
    return Number(digits.replace(/,/g, ''));
  }
  return PLAIN_NUMBER.test(digits) ? Number(digits.replace(',', '.')) : undefined;
}

export interface DecimalRule {
  max: number;
  isZeroAllowed?: boolean;
  decimalCount?: number;
}

/** Returns the message for `text`, or `undefined` when it is a valid number. */
export function validateDecimal(text: string, rule: DecimalRule): string | undefined {
  const {max, isZeroAllowed = false, decimalCount = LIMITS.decimalCount} = rule;
  const value = parseDecimal(text);
  if (value === undefined) {
    return i18next.t('common.validation.number');
  }
  if (value < 0 || (value === 0 && !isZeroAllowed)) {
    return i18next.t(isZeroAllowed ? 'common.validation.notNegative' : 'common.validation.positive');
  }
  if (value > max) {
    return i18next.t('common.validation.max', {max: formatNumber(max)});
  }
  if (!hasAtMostDecimals(value, decimalCount)) {
    return decimalCount === 0
      ? i18next.t('common.validation.whole')
      : i18next.t('common.validation.decimals', {limit: decimalCount});
  }
  return undefined;
}

export function createTextSchema(maxLength: number = LIMITS.nameLength) {
  return yup
    .string()
    .trim()
    .defined()
    .max(maxLength, () => i18next.t('common.validation.tooLong', {limit: maxLength}));
}

export function createRequiredTextSchema(maxLength?: number) {
  return createTextSchema(maxLength).required(() => i18next.t('common.validation.required'));
}

/** Accepts an empty field. */
export function createEmailSchema() {
  return createTextSchema()
    .lowercase()
    .matches(EMAIL_ADDRESS, {excludeEmptyString: true, message: () => i18next.t('common.validation.email')});
}

export function createRequiredEmailSchema() {
  return createEmailSchema().required(() => i18next.t('common.validation.required'));
}

export function createNewPasswordSchema() {
  return yup
    .string()
    .defined()
    .min(LIMITS.minPasswordLength, () => i18next.t('common.validation.password', {limit: LIMITS.minPasswordLength}))
    .max(LIMITS.maxPasswordLength, () => i18next.t('common.validation.tooLong', {limit: LIMITS.maxPasswordLength}));
}

/** A number typed as text. Read the value with `parseDecimal`. */
export function createDecimalSchema(rule: DecimalRule & {isOptional?: boolean}) {
  return createTextSchema().test((text, context) => {
    const message = text === '' && rule.isOptional ? undefined : validateDecimal(text, rule);
    return message === undefined || context.createError({message});
  });
}

/** A tax rate typed as a percentage. Read the value with `parseTaxPercent`. */
export function createTaxPercentSchema() {
  return createDecimalSchema({max: LIMITS.maxTaxRate * 100, isZeroAllowed: true, isOptional: true});
}

export function parseTaxPercent(text: string): number {
  return Number(((parseDecimal(text) ?? 0) / 100).toFixed(LIMITS.taxRateDecimalCount));
}
