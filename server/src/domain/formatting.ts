import {formatInTimeZone} from 'date-fns-tz';

const LOCALE = 'en-US';
const quantityFormat = new Intl.NumberFormat(LOCALE, {maximumFractionDigits: 4});
const currencyFormats = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(
  currency: string,
  minimumFractionDigits: number,
  maximumFractionDigits: number,
): Intl.NumberFormat {
  const key = `${currency} ${maximumFractionDigits}`;
  const format =
    currencyFormats.get(key) ??
    new Intl.NumberFormat(LOCALE, {style: 'currency', currency, minimumFractionDigits, maximumFractionDigits});
  currencyFormats.set(key, format);
  return format;
}

export function formatMoney(amount: number, currency: string): string {
  return getCurrencyFormat(currency, 2, 2).format(amount).replace('-', '−');
}

export function formatWholeMoney(amount: number, currency: string): string {
  return getCurrencyFormat(currency, 0, 0).format(amount).replace('-', '−');
}

/** A unit price keeps up to 4 decimals, so that quantity × price gives the printed amount. */
export function formatUnitPrice(price: number, currency: string): string {
  return getCurrencyFormat(currency, 2, 4).format(price);
}

export function formatNumber(value: number): string {
  return quantityFormat.format(value).replace('-', '−');
}

export function formatTaxRate(taxRate: number): string {
  return `${formatNumber(taxRate * 100)}%`;
}

export function formatDate(time: string, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'MMM d, yyyy');
}

export function formatShortDate(time: string, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'MMM d');
}

export function formatTime(time: string, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'h:mm a');
}
