import {screen} from '@testing-library/react-native';
import {press, renderApp} from './support/renderApp';

const mockRenderedSkus = new Set();

jest.mock('../src/screens/catalog/components/ProductCard', () => {
  const {Profiler} = require('react');
  const {ProductCard} = jest.requireActual('../src/screens/catalog/components/ProductCard');
  return {
    ProductCard: ({product}) => (
      <Profiler id={product.sku} onRender={sku => mockRenderedSkus.add(sku)}>
        <ProductCard product={product} />
      </Profiler>
    ),
  };
});

/** Opens a catalog of two products. `addThreeBoxes` changes the stock of FL-200 from another device. */
async function openCatalog() {
  const {api, device, locationId} = await renderApp();
  const fields = {manufacturer: 'Mill', category: 'Hardwood', unit: 'sqft', price: 6, coveragePerBox: 20};
  const {data: product} = await api.post('/products', {...fields, sku: 'FL-200', name: 'Maple Plank'});
  const postMovement = delta => api.post('/stock/movements', {productId: product.id, locationId, delta, note: 'Found'});
  await postMovement(20);
  await press('Catalog', 'tab');
  await screen.findByText('1 box');
  return {device, addThreeBoxes: () => postMovement(60).then(() => screen.findByText('4 boxes'))};
}

test('renders only the cell of the product whose stock changed', async () => {
  const {addThreeBoxes} = await openCatalog();
  mockRenderedSkus.clear();

  await addThreeBoxes();

  expect([...mockRenderedSkus]).toEqual(['FL-200']);
});

test('rewrites only the stock partition when stock changes', async () => {
  const {device, addThreeBoxes} = await openCatalog();
  const writeText = jest.spyOn(device.fileStorage, 'writeText');

  await addThreeBoxes();

  const partitionPaths = writeText.mock.calls.map(([path]) => path).filter(path => path.includes('/partitions/'));
  expect(partitionPaths).toEqual([expect.stringContaining('/partitions/stock')]);
});
