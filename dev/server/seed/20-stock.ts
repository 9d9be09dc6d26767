import {multiplyDecimals} from '../../../server/src/domain/decimal.ts';
import type {Product} from '../../../server/src/modules/products/schemas.ts';
import type {DemoDealer, SeedStep} from './demoDealer.ts';

type LocationName = keyof DemoDealer['locationIds'];

const SQUARE_FEET_PER_CARPET_CUT = 24;
const REORDER_PACKAGE_COUNT = 10;

/** The opening stock that differs from the generated figures, in packages. */
const PACKAGE_COUNTS_BY_SKU: Record<string, Partial<Record<LocationName, number>>> = {
  'HW-1010': {showroom: 140},
  'TL-4010': {showroom: 2, warehouse: 40, outlet: 0},
};

/** Converts boxes, carpet cuts or single units to the product's unit. */
export function convertPackages(product: Product, packageCount: number): number {
  return multiplyDecimals(
    packageCount,
    product.coveragePerBox ?? (product.unit === 'sqft' ? SQUARE_FEET_PER_CARPET_CUT : 1),
  );
}

export const seedOpeningStock: SeedStep = async ({clients: {inventory}, products, locationIds, setClock}) => {
  setClock(-94);
  for (const [index, product] of products.filter(({kind}) => kind === 'goods').entries()) {
    const packageCounts: Record<LocationName, number> = {
      showroom: 40 + ((index * 13) % 60),
      warehouse: 96 + ((index * 29) % 80),
      outlet: index % 3 === 0 ? 6 + (index % 14) : 0,
      ...PACKAGE_COUNTS_BY_SKU[product.sku],
    };
    const currentLot = `${2611 + index}-B`;
    const lots: Record<LocationName, string> = {
      showroom: currentLot,
      warehouse: currentLot,
      outlet: `${2604 + index}-C`,
    };
    for (const locationName of ['showroom', 'warehouse', 'outlet'] as const) {
      if (packageCounts[locationName] > 0) {
        await inventory.post('/stock/movements', {
          productId: product.id,
          locationId: locationIds[locationName],
          delta: convertPackages(product, packageCounts[locationName]),
          lot: product.unit === 'sqft' ? lots[locationName] : null,
          note: 'Opening stock',
        });
      }
    }
    await inventory.send('PUT', '/stock/reorder-point', {
      productId: product.id,
      locationId: locationIds.showroom,
      reorderPoint: convertPackages(product, REORDER_PACKAGE_COUNT),
    });
  }
};
