import { renderComponent } from '@test/render';
import { screen, userEvent } from '@testing-library/react-native';

import { ToggleRow } from '@/components/ui/toggle-row';

async function renderRow({ isOn = false, isDisabled = false } = {}) {
  const onChange = jest.fn();
  await renderComponent(
    <ToggleRow title="Decisions" isOn={isOn} isDisabled={isDisabled} onChange={onChange} />,
  );
  return onChange;
}

test.each([true, false])('a press on the title inverts the value %p', async (isOn) => {
  const onChange = await renderRow({ isOn });

  await userEvent.press(screen.getByText('Decisions'));

  expect(onChange.mock.calls).toEqual([[!isOn]]);
});

test('a disabled row ignores a press', async () => {
  const onChange = await renderRow({ isDisabled: true });

  await userEvent.press(screen.getByText('Decisions'));

  expect(onChange).not.toHaveBeenCalled();
});

test('the switch is labelled with the title', async () => {
  await renderRow();

  expect(screen.getByRole('switch')).toHaveAccessibleName('Decisions');
});
