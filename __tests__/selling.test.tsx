import {screen, waitFor} from '@testing-library/react-native';
import {fill, press, renderApp} from './support/renderApp';

async function enterSquareFeet(quantity) {
  await press('Catalog', 'tab');
  await press(/Oak Plank/);
  await press('Square feet', 'radio');
  await fill('Quantity', quantity);
}

test('shows the reason when the password is wrong', async () => {
  await renderApp({password: 'not the password'});

  expect(await screen.findByText('That email and password don’t match.')).toBeTruthy();
});

test('rounds an area up to whole boxes on the product screen', async () => {
  await renderApp();

  await enterSquareFeet('105');

  expect(await screen.findByText('6 boxes')).toBeTruthy();
});

test('places an order that reaches the server', async () => {
  const {api} = await renderApp();
  await enterSquareFeet('200');
  await press(/^Add to cart/);
  await press('Open cart');

  await press('Place order');
  await press(/Maya Okafor/);

  await waitFor(async () => expect((await api.get('/orders')).data.items).toMatchObject([{total: 1080}]));
});

test('keeps the typed line and shows an error when device storage is full', async () => {
  const {device} = await renderApp();
  await enterSquareFeet('200');
  device.keyValueStorage.setItem = () => Promise.reject(new Error('No space left on device'));

  await press(/^Add to cart/);

  expect(await screen.findByText(/That wasn’t saved/)).toBeTruthy();
  expect(screen.getByLabelText('Quantity').props.value).toBe('200');
});
