import type {Product} from '../../services/api.generated';
import {buildPurchaseOrderDrafts} from './drafts';

test("splits a vendor's items into drafts of at most 500 lines", () => {
  const items = Array.from({length: 501}, (_unused, index) => ({
    product: {id: `product-${index}`, manufacturer: 'Mill'} as Product,
    qty: 1,
  }));

  const drafts = buildPurchaseOrderDrafts(items, [], {locationId: 'showroom', orderId: null});

  expect(drafts).toMatchObject([{payload: {lines: {length: 500}}}, {payload: {lines: {length: 1}}}]);
});
