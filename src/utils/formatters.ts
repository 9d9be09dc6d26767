import type {TFunction} from 'i18next';
import type {Unit} from '../../server/src/domain/documentContent';
import * as formatting from '../../server/src/domain/formatting';
import {addDaysToDate, getLocalDate} from '../../server/src/domain/time';

interface FormatterOptions {
  t: TFunction;
  currency: string;
  timeZone: string;
  /** The calendar date (`yyyy-MM-dd`) in `timeZone`. */
  today: string;
}

/** How a product or a line is counted. */
export interface Packaging {
  unit: Unit;
  coveragePerBox: number | null;
}

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters({t, currency, timeZone, today}: FormatterOptions) {
  const dayNames = {
    [today]: t('common.today'),
    [addDaysToDate(today, -1)]: t('common.yesterday'),
    [addDaysToDate(today, 1)]: t('common.tomorrow'),
  };

  function formatQuantity(qty: number, unit: Unit): string {
    return t(`common.quantity.${unit}`, {count: qty, value: formatting.formatNumber(qty)});
  }

  function formatBoxes(boxCount: number): string {
    const roundedCount = Number(boxCount.toFixed(2));
    return t('common.quantity.box', {count: roundedCount, value: formatting.formatNumber(roundedCount)});
  }

  /** "Today", "Yesterday", "Tomorrow", "Jan 8", or with the year when it is not the current one. */
  function formatDay(time: string): string {
    const date = getLocalDate(time, timeZone);
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return dayNames[date] ?? (isCurrentYear ? formatting.formatShortDate : formatting.formatDate)(time, timeZone);
  }

  return {
    today,
    formatQuantity,
    formatBoxes,
    formatDay,
    /** Boxes for boxed goods, otherwise the product's unit. */
    formatStock: (qty: number, {unit, coveragePerBox}: Packaging) =>
      coveragePerBox === null ? formatQuantity(qty, unit) : formatBoxes(qty / coveragePerBox),
    formatMoney: (amount: number) => formatting.formatMoney(amount, currency),
    formatWholeMoney: (amount: number) => formatting.formatWholeMoney(amount, currency),
    formatUnitPrice: (price: number) => formatting.formatUnitPrice(price, currency),
    formatDate: (time: string) => formatting.formatDate(time, timeZone),
    formatShortDate: (time: string) => formatting.formatShortDate(time, timeZone),
    formatTime: (time: string) => formatting.formatTime(time, timeZone),
    formatDayAndTime: (time: string) => `${formatDay(time)}, ${formatting.formatTime(time, timeZone)}`,
  };
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
