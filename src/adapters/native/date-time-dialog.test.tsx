import { render, screen } from '@testing-library/react-native';

import { DateTimeDialog } from '@/adapters/native/date-time-dialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');
const PROPS = {
  mode: 'time',
  value: '09:00',
  title: 'From',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
} as const;

beforeEach(() => render(<DateTimeDialog {...PROPS} />));

test('a picked time is confirmed', () => {
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 8, 17, 5));

  expect(PROPS.onConfirm).toHaveBeenCalledWith('17:05');
});

test('dismissing the dialog cancels', () => {
  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

  expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
});

test('a new callback does not reopen the dialog', async () => {
  await screen.rerender(<DateTimeDialog {...PROPS} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', async () => {
  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
