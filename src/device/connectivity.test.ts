import NetInfo from '@react-native-community/netinfo';
import {connectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

test("probes the app's own server", () => {
  connectivity.subscribe('https://floors.example.com', () => {});

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({reachabilityUrl: 'https://floors.example.com/health', useNativeReachability: false}),
  );
});

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('reports %j as isConnected=%s', (state, isConnected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(emitState => emitState(state));

  connectivity.subscribe('https://floors.example.com', listener);

  expect(listener).toHaveBeenCalledWith(isConnected);
});
