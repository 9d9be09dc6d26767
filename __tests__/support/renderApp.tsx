import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {configure, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {App} from '../../App';
import {createMemoryDevice} from '../../dev/device/memoryDevice';

const PASSWORD = 'correct horse battery';

// Jest has no XMLHttpRequest that reaches the network.
axios.defaults.adapter = require('axios/dist/node/axios.cjs').getAdapter('http');
configure({asyncUtilTimeout: 20_000});

let serverProcess;
let serverUrl;

beforeAll(async () => {
  serverProcess = fork(require.resolve('./serverProcess.mts'), {execArgv: ['--import', 'tsx']});
  [serverUrl] = await once(serverProcess, 'message');
});
afterAll(() => serverProcess.disconnect());

export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Renders the app against the real server, for a new business with one customer and one boxed product. */
export async function renderApp({password = PASSWORD} = {}) {
  const email = `${randomUUID()}@example.com`;
  const {data: tokens} = await axios.post(`${serverUrl}/auth/register-business`, {
    ...{businessName: 'Test Floors', locationName: 'Showroom', name: 'Ada Admin', email, password: PASSWORD},
    ...{timeZone: 'America/New_York', taxRate: 0.08},
  });
  const api = axios.create({baseURL: serverUrl, headers: {authorization: `Bearer ${tokens.accessToken}`}});
  await api.post('/products', {
    sku: 'FL-100',
    name: 'Oak Plank',
    manufacturer: 'Mill',
    category: 'Hardwood',
    unit: 'sqft',
    price: 5,
    coveragePerBox: 20,
  });
  await api.post('/customers', {name: 'Maya Okafor'});
  const device = createMemoryDevice(serverUrl);
  render(<App device={device} />);
  await fill('Email', email);
  await fill('Password', password);
  await press('Sign in');
  return {api, device, locationId: tokens.user.locationIds[0]};
}
