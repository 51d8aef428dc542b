import '@/locales/i18n';

import { act, render, screen, userEvent } from '@testing-library/react-native';

import { DateTimeModal } from '@/adapters/native/date-time-modal';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const SystemPicker = jest.requireMock('@react-native-community/datetimepicker');
const PROPS = {
  mode: 'date',
  value: '2027-03-08',
  title: 'Start',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
} as const;

beforeEach(async () => {
  await render(<DateTimeModal {...PROPS} />);
  await act(() => SystemPicker.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 12)));
});

test('Done confirms the picked date', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(PROPS.onConfirm.mock.calls).toEqual([['2027-03-12']]);
});

test('Close discards the picked date', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});
