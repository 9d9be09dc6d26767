// FlashList renders every row when measurements return 0, so these return fixed sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({x: 0, y: 0, width: 1000, height: 800}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 1000, height: 800}),
  measureItemLayout: () => ({x: 0, y: 0, width: 250, height: 150}),
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The React Native preset omits these two globals. The callback never runs, so no tab is preloaded.
global.requestIdleCallback = () => 0;
global.cancelIdleCallback = () => undefined;
