import {multiplyDecimals} from '../../../server/src/domain/decimal.ts';
import type {SeedStep} from './demoDealer.ts';

export const seedOpeningStock: SeedStep = async ({clients, products, locationIds, setClock}) => {
  setClock(-94);
  for (const [index, product] of products.filter(({kind}) => kind === 'goods').entries()) {
    const packageSize = product.coveragePerBox ?? (product.unit === 'sqft' ? 24 : 1);
    const packageCounts = {showroom: 40 + ((index * 13) % 60), warehouse: 96 + ((index * 29) % 80)};
    for (const locationName of ['showroom', 'warehouse'] as const) {
      const delta = multiplyDecimals(packageCounts[locationName], packageSize);
      await clients.inventory.post('/stock/movements', {
        productId: product.id,
        locationId: locationIds[locationName],
        delta,
        note: 'Opening stock',
      });
    }
  }
};
