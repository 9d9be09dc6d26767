import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {LotQty} from '../../../server/src/domain/lots';
import {addDaysToDate, getLocalDate} from '../../../server/src/domain/time';
import {selectTimeZone} from '../../features/session/selectors';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../hooks/useStore';
import {joinDetails, type Packaging} from '../../utils/formatters';

/** `useFormatters` with the formats of stock quantities and lots. */
export function useStockFormatters() {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const timeZone = useAppSelector(selectTimeZone);
  return useMemo(() => {
    const {formatStock, formatQuantity, formatDay, today} = formatters;
    const dueLabelsByDate = {
      [addDaysToDate(today, -1)]: t('stock.dueYesterday'),
      [today]: t('stock.dueToday'),
      [addDaysToDate(today, 1)]: t('stock.dueTomorrow'),
    };
    const formatLot = (lot: string | null) => (lot === null ? t('stock.noLot') : t('stock.lot', {lot}));
    return {
      ...formatters,
      formatLot,
      /** For example "6 boxes · 120 sq ft". */
      formatFullStock: (qty: number, packaging: Packaging) =>
        joinDetails(
          formatStock(qty, packaging),
          packaging.coveragePerBox !== null && formatQuantity(qty, packaging.unit),
        ),
      formatStockDelta: (delta: number, packaging: Packaging) =>
        `${delta < 0 ? '−' : '+'}${formatStock(Math.abs(delta), packaging)}`,
      formatLotQtys: (lotQtys: readonly LotQty[], packaging: Packaging) =>
        joinDetails(...lotQtys.map(({lot, qty}) => `${formatLot(lot)}: ${formatStock(qty, packaging)}`)),
      formatDue: (expectedAt: string | null) =>
        expectedAt === null
          ? t('stock.onItsWay')
          : (dueLabelsByDate[getLocalDate(expectedAt, timeZone)] ?? t('stock.due', {day: formatDay(expectedAt)})),
    };
  }, [formatters, t, timeZone]);
}
