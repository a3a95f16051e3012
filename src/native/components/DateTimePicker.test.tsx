import { render } from '@testing-library/react-native';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import { ThemeProvider } from '../../shared/theme/ThemeProvider';
import { DateTimePicker } from './DateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

test.each([
  ['date', '2027-03-28'],
  ['time', '02:30'],
])('returns the %s that it was given when nothing is changed', (mode, value) => {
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
  const [pickerProps] = jest.mocked(ModalDateTimePicker).mock.lastCall;

  pickerProps.onConfirm(pickerProps.date);

  expect(onConfirm).toHaveBeenCalledWith(value);
});
