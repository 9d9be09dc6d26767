import {screen} from '@testing-library/react-native';
import * as stockRows from '../src/features/stock/stockRows';
import {press, renderApp} from './support/renderApp';

test('renders only the changed row of the stock table after a stock change', async () => {
  const {api} = await renderApp();
  const [location] = (await api.get('/locations')).data.items;
  const {data: trim} = await api.post('/products', {
    ...{sku: 'TR-1', name: 'Quarter Round', manufacturer: 'Mill', category: 'Trim', unit: 'unit', price: 9},
  });
  await press('Inventory', 'tab');
  await screen.findByTestId('stock-row-FL-100');
  await screen.findByTestId('stock-row-TR-1');
  // Each render of a row builds its figures.
  const buildStockRow = jest.spyOn(stockRows, 'buildStockRow');

  await api.post('/stock/movements', {productId: trim.id, locationId: location.id, delta: 7, note: 'Opening stock'});
  await screen.findAllByText(/7 units/);

  expect(buildStockRow.mock.calls.map(([product]) => product.sku)).toEqual(['TR-1']);
});
