import {v7 as createId} from 'uuid';
import type {RequestContext} from '../../context.ts';
import {LIMITS} from '../../domain/limits.ts';
import {getAssignedLocation} from '../locations/service.ts';
import {listLocations} from '../locations/queries.ts';
import {findProductBySku, hasStock, insertProduct, saveProduct} from '../products/queries.ts';
import type {Product} from '../products/schemas.ts';
import {postMovement} from '../stock/ledger.ts';
import {joinLines, type ImportRow} from './importRow.ts';
import {readOpeningStock, readPackaging, readPrices, type Packaging} from './productAmounts.ts';
import {hasMovements} from './queries.ts';
import {chooseAction, createDuplicateCheck, type RowPlanner} from './rowPlanner.ts';
import type {ImportMapping} from './schemas.ts';

const UNKNOWN_MANUFACTURER = 'Unbranded';
const UNKNOWN_CATEGORY = 'Other';
/** A store export gives this variant name to a product that has no variants. */
const NO_VARIANT_NAME = 'Default Title';
const SPEC_TITLE_PREFIX = /^spec:\s*/i;
const KINDS = new Map<string, Product['kind']>([
  ['goods', 'goods'],
  ['product', 'goods'],
  ['service', 'service'],
]);

function readName(row: ImportRow, existing: Product | undefined): string {
  const baseName = row.readText('name');
  if (baseName === undefined) {
    if (!existing) {
      throw row.createError('missing_value', 'name');
    }
    return existing.name;
  }
  const variantNames = row.listTexts('variant').map(({text}) => joinLines(text));
  const name = [baseName, ...variantNames.filter(text => text !== NO_VARIANT_NAME)].join(' ');
  if (name.length > LIMITS.nameLength) {
    throw row.createError('too_long', 'name');
  }
  return name;
}

/** "WEAR LAYER" and "wear_layer" become "Wear layer". A title that starts with "Spec:" is kept as written. */
function formatSpecName(title: string): string {
  if (SPEC_TITLE_PREFIX.test(title)) {
    return title.replace(SPEC_TITLE_PREFIX, '');
  }
  const words = joinLines(title).replaceAll('_', ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function readSpecs(row: ImportRow): Product['specs'] {
  const specs = row.listTexts('spec').map(({title, text}) => [formatSpecName(title), text] as const);
  if (specs.flat().some(text => text.length > LIMITS.nameLength)) {
    throw row.createError('too_long', 'spec');
  }
  return Object.fromEntries(specs.filter(([name]) => name !== ''));
}

/** An empty cell keeps the value of the existing product. */
function readProduct(
  row: ImportRow,
  sku: string,
  existing: Product | undefined,
  packaging: Packaging,
  mapping: ImportMapping,
): Product {
  const {price, cost} = readPrices(row, packaging, existing, mapping.markupPercent);
  return {
    id: existing?.id ?? createId(),
    sku: existing?.sku ?? sku,
    name: readName(row, existing),
    manufacturer:
      row.readText('manufacturer') ?? mapping.defaultManufacturer ?? existing?.manufacturer ?? UNKNOWN_MANUFACTURER,
    collection: row.readText('collection') ?? existing?.collection ?? null,
    category: row.readText('category') ?? mapping.defaultCategory ?? existing?.category ?? UNKNOWN_CATEGORY,
    kind: row.readChoice('kind', KINDS) ?? existing?.kind ?? 'goods',
    unit: packaging.unit,
    coveragePerBox: packaging.coveragePerBox,
    rollWidth: packaging.rollWidth,
    price,
    cost,
    taxable: row.readBoolean('taxable') ?? existing?.taxable ?? true,
    barcode: row.readCode('barcode') ?? existing?.barcode ?? null,
    specs: {...existing?.specs, ...readSpecs(row)},
    imageUrls: existing?.imageUrls ?? [],
    archived: row.readBoolean('archived') ?? existing?.archived ?? false,
    externalId: row.readCode('externalId') ?? existing?.externalId ?? null,
  };
}

function assertUnitCanChange(context: RequestContext, row: ImportRow, existing: Product, product: Product): void {
  if ((product.unit !== existing.unit || product.kind !== existing.kind) && hasStock(context, existing.id)) {
    throw row.createError('unit_locked', 'sku');
  }
}

export function createProductPlanner(requestContext: RequestContext, mapping: ImportMapping): RowPlanner {
  const assertFirstUse = createDuplicateCheck();
  const firstLocationId = listLocations(requestContext)[0]?.id ?? '';
  const locationId = getAssignedLocation(requestContext, mapping.locationId ?? firstLocationId).id;

  return (context, row) => {
    const sku = row.readCode('sku');
    if (sku === undefined) {
      throw row.createError('missing_value', 'sku');
    }
    assertFirstUse(row, 'sku', sku.toLowerCase());
    const existing = findProductBySku(context, sku);
    const packaging = readPackaging(row, existing);
    const product = readProduct(row, sku, existing, packaging, mapping);
    const stock = readOpeningStock(row, packaging);
    if (product.kind === 'service' && (product.coveragePerBox || product.rollWidth || stock)) {
      throw row.createError('service_with_stock', 'sku');
    }
    if (existing) {
      assertUnitCanChange(context, row, existing, product);
    }

    // Opening stock is the first movement at the location, so a repeated import cannot double it.
    const isStocked = existing && hasMovements(context, {productId: existing.id, locationId});
    const openingStock = stock && !isStocked ? stock.qty : null;
    if (stock && openingStock === null) {
      row.addNotice('stock_kept', stock.field);
    }

    const productAction = chooseAction(existing, product);
    const {unit, price, cost, coveragePerBox} = product;
    return {
      preview: {
        action: productAction === 'unchanged' && openingStock !== null ? 'update' : productAction,
        name: product.name,
        product: {sku, unit, price, cost, coveragePerBox, openingStock, previousPrice: existing?.price ?? null},
      },
      apply() {
        if (productAction === 'create') {
          insertProduct(context, product);
        } else if (productAction === 'update') {
          saveProduct(context, product);
        }
        if (openingStock !== null) {
          postMovement(context, {
            productId: product.id,
            locationId,
            delta: openingStock,
            reason: 'adjust',
            note: 'Opening stock',
          });
        }
      },
    };
  };
}
