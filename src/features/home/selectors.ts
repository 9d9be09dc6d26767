import {createSelector} from '@reduxjs/toolkit';
import {hasOverlap} from '../../../server/src/domain/appointments';
import {sumDecimals} from '../../../server/src/domain/decimal';
import {getQuoteStatus, isOpenQuoteStatus} from '../../../server/src/domain/quotes';
import {DAYS_PER_WEEK} from '../../../server/src/domain/reports';
import {isAwaitingReceipt} from '../../../server/src/domain/supply';
import {addDaysToTime, getEndOfDay, getLocalDate, getStartOfDay} from '../../../server/src/domain/time';
import type {RootState} from '../../store';
import {selectRecords} from '../records/selectors';
import {selectCurrentLocationId, selectCurrentUser, selectTimeZone} from '../session/selectors';
import {selectLowStockLevels} from '../stock/stockList';
import {calculateWeeklySales} from './weeklySales';

type LocatedCollection = 'appointments' | 'quotes' | 'orders' | 'leads' | 'purchaseOrders';

function createLocationSelector<Name extends LocatedCollection>(collectionName: Name) {
  return createSelector(
    [(state: RootState) => selectRecords(state, collectionName), selectCurrentLocationId],
    (records, locationId) => records.filter(record => record.locationId === locationId),
  );
}

const selectNow = (_state: RootState, now: string) => now;

export const selectTodayAppointments = createSelector(
  [createLocationSelector('appointments'), selectNow, selectTimeZone],
  (appointments, now, timeZone) => {
    const today = getLocalDate(now, timeZone);
    const day = {start: getStartOfDay(today, timeZone), end: getEndOfDay(today, timeZone)};
    return appointments.filter(appointment => appointment.status !== 'cancelled' && hasOverlap(appointment, day));
  },
);

export const selectOpenQuoteSummary = createSelector([createLocationSelector('quotes'), selectNow], (quotes, now) => {
  const openQuotes = quotes.filter(quote => isOpenQuoteStatus(getQuoteStatus(quote, now)));
  const nextWeekTime = addDaysToTime(now, DAYS_PER_WEEK);
  return {
    quoteCount: openQuotes.length,
    total: sumDecimals(openQuotes.map(quote => quote.total)),
    expiringCount: openQuotes.filter(quote => quote.expiresAt <= nextWeekTime).length,
  };
});

/** A lead is new until it leaves the first stage. */
export const selectNewLeadSummary = createSelector([createLocationSelector('leads')], leads => {
  const newLeads = leads.filter(lead => lead.stage === 'consultation');
  const countsBySource = new Map<string, number>();
  newLeads.forEach(({source}) => countsBySource.set(source, (countsBySource.get(source) ?? 0) + 1));
  const [topSource] = [...countsBySource].sort((left, right) => right[1] - left[1]);
  return {leadCount: newLeads.length, topSource: topSource && {source: topSource[0], leadCount: topSource[1]}};
});

/** A Sales user sees their own orders. */
export const selectWeeklySales = createSelector(
  [createLocationSelector('orders'), selectNow, selectTimeZone, selectCurrentUser],
  (orders, now, timeZone, user) =>
    calculateWeeklySales(
      orders.filter(order => user.role === 'admin' || order.salespersonId === user.id),
      now,
      timeZone,
    ),
);

const selectProductsById = createSelector(
  [(state: RootState) => selectRecords(state, 'products')],
  products => new Map(products.map(product => [product.id, product])),
);

const selectCurrentLowStockLevels = (state: RootState) => selectLowStockLevels(state, selectCurrentLocationId(state));

/** Those with nothing on order come first. */
export const selectLowStockItems = createSelector(
  [selectCurrentLowStockLevels, selectProductsById],
  (levels, productsById) =>
    levels
      .flatMap(level => {
        const product = productsById.get(level.productId);
        return product && !product.archived ? {id: level.id, product, level} : [];
      })
      .sort(
        (left, right) => left.level.incoming - right.level.incoming || left.level.available - right.level.available,
      ),
);

export const selectExpectedPurchaseOrders = createSelector([createLocationSelector('purchaseOrders')], purchaseOrders =>
  purchaseOrders.filter(isAwaitingReceipt),
);

export const selectTransferSummary = createSelector(
  [(state: RootState) => selectRecords(state, 'transfers'), selectCurrentLocationId],
  (transfers, locationId) => ({
    toReceive: transfers.filter(transfer => transfer.status === 'sent' && transfer.toLocationId === locationId),
    toSend: transfers.filter(transfer => transfer.status === 'draft' && transfer.fromLocationId === locationId),
  }),
);
