import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import { ThemeProvider } from '../../shared/theme/ThemeProvider';
import { DateTimePicker } from './DateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

const getPickerProps = () => jest.mocked(ModalDateTimePicker).mock.lastCall[0];

const confirmUnchangedValue = (mode, value) => {
  const onConfirm = jest.fn();
  render(
    <ThemeProvider preference="light">
      <DateTimePicker
        isVisible
        mode={mode}
        value={value}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </ThemeProvider>,
  );
  act(() => getPickerProps().onConfirm(getPickerProps().date));
  return onConfirm;
};

test.each([
  ['date', '2027-03-28'],
  ['time', '02:30'],
])('returns the %s that it was given when nothing is changed', (mode, value) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(confirmUnchangedValue(mode, value)).toHaveBeenCalledWith(value);
});

test('closes the iOS modal before it reports a value', () => {
  const onConfirm = confirmUnchangedValue('date', '2027-03-28');

  expect(getPickerProps().isVisible).toBe(false);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('reports the value once the iOS modal has closed', () => {
  const onConfirm = confirmUnchangedValue('date', '2027-03-28');

  act(() => getPickerProps().modalPropsIOS.onDismiss());

  expect(onConfirm).toHaveBeenCalledWith('2027-03-28');
});
