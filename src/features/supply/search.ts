import {getShortReference} from '../../../server/src/domain/reference';
import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../../../server/src/domain/search';
import type {Vendor} from '../../services/api.generated';
import type {RecordReader} from '../../sync/command';
import {isTransfer, type SupplyDocument} from './selectors';

function filterByText<Item>(
  items: readonly Item[],
  query: string,
  listTexts: (item: Item) => (string | null | undefined)[],
): readonly Item[] {
  const terms = splitSearchTerms(query);
  return terms.length === 0
    ? items
    : items.filter(item => matchesSearchTerms(normalizeSearchText(listTexts(item).join(' ')), terms));
}

/** Matches the numbers, the vendor or locations, and the products. */
export function searchSupplyDocuments(
  documents: readonly SupplyDocument[],
  query: string,
  records: RecordReader,
): readonly SupplyDocument[] {
  return filterByText(documents, query, document => {
    const parties = isTransfer(document)
      ? [records.find('locations', document.fromLocationId), records.find('locations', document.toLocationId)]
      : [records.find('vendors', document.vendorId ?? '')];
    const products = document.lines.map(line => records.find('products', line.productId));
    return [
      document.number,
      getShortReference(document.id),
      document.orderNumber,
      ...parties.map(party => party?.name),
      ...products.flatMap(product => [product?.name, product?.sku]),
    ];
  });
}

export function searchVendors(vendors: readonly Vendor[], query: string): readonly Vendor[] {
  return filterByText(vendors, query, vendor => [vendor.name, ...vendor.manufacturers]);
}
