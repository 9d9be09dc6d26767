import {act, render} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {RecordLinkListener} from './RecordLinkListener';

const mockOpenLink = jest.fn();

jest.mock('../screens/notifications/hooks', () => ({useOpenLink: () => mockOpenLink}));

beforeEach(() => {
  mockOpenLink.mockClear();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('floorwright://orders/1');
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({remove() {}});
});

test('opens the launch link once, although it is mounted again', async () => {
  render(<RecordLinkListener />).unmount();
  render(<RecordLinkListener />);
  await act(async () => {});

  expect(mockOpenLink.mock.calls).toEqual([['floorwright://orders/1']]);
});

test('opens a link that arrives while the app runs', () => {
  render(<RecordLinkListener />);

  Linking.addEventListener.mock.lastCall[1]({url: 'floorwright://quotes/2'});

  expect(mockOpenLink).toHaveBeenCalledWith('floorwright://quotes/2');
});
