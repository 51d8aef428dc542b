import { fireEvent, render, screen } from '@testing-library/react-native';

import { SheetTextInput } from '@/components/ui/sheet-text-input';

test('typed text stays while its value is on the way', async () => {
  await render(<SheetTextInput testID="input" value="De" />);

  await fireEvent.changeText(screen.getByTestId('input'), 'Dep');

  expect(screen.getByTestId('input')).toHaveDisplayValue('Dep');
});

test('a new value replaces the typed text', async () => {
  await render(<SheetTextInput testID="input" value="De" />);
  await fireEvent.changeText(screen.getByTestId('input'), 'Dep');

  await screen.rerender(<SheetTextInput testID="input" value="" />);

  expect(screen.getByTestId('input')).toHaveDisplayValue('');
});
