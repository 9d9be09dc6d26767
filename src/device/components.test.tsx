import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateTimePicker} from './DateTimePicker';
import {PdfView} from './PdfView';
import {Scanner} from './Scanner';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('react-native-camera-kit', () => ({Camera: 'Camera', CameraType: {Back: 'back'}}));
jest.mock('react-native-pdf', () => 'Pdf');

/** Returns the options of the Android dialog or the props of the iOS control. */
function openPicker(props) {
  render(<DateTimePicker accessibilityLabel="Start" textColor="black" colorScheme="light" {...props} />);
  if (Platform.OS === 'ios') {
    return screen.getByLabelText('Start').props;
  }
  fireEvent.press(screen.getByRole('button', {name: 'Start'}));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe('DateTimePicker', () => {
  test('opens on the given day in the time zone of the device', () => {
    expect(openPicker({mode: 'date', value: '2027-02-20', onChange() {}}).value).toEqual(new Date(2027, 1, 20));
  });

  test.each([
    ['date', '2027-02-20', '2027-03-05'],
    ['time', '09:00', '23:30'],
  ])('reports a chosen %s as a wall-clock value', (mode, value, expectedValue) => {
    const onChange = jest.fn();

    openPicker({mode, value, onChange}).onValueChange({}, new Date(2027, 2, 5, 23, 30));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test('reports no change when the picker is dismissed', () => {
    const onChange = jest.fn();

    openPicker({mode: 'date', value: '2027-02-20', onChange}).onDismiss?.();

    expect(onChange).not.toHaveBeenCalled();
  });
});

test('Scanner reports the text of a code', () => {
  const onScan = jest.fn();
  render(<Scanner onScan={onScan} />);

  fireEvent(screen.root, 'readCode', {nativeEvent: {codeStringValue: 'FL-100', codeFormat: 'code-128'}});

  expect(onScan).toHaveBeenCalledWith('FL-100');
});

test('PdfView reports a file that cannot be displayed', () => {
  const onError = jest.fn();
  render(<PdfView uri="file:///a.pdf" accessibilityLabel="Quote" onError={onError} />);

  fireEvent(screen.root.findByType('Pdf'), 'error', new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
