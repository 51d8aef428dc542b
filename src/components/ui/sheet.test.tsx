import { renderComponent } from '@test/render';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Sites" isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

async function openSheet() {
  await renderComponent(<SheetOpener />);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
}

test('a screen reader cannot reach the screen behind an open sheet', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
});

test("Android's back button returns from a sheet to its screen", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();

  await act(async () => (addListener.mock.lastCall?.[1] as () => boolean)());

  expect(screen.queryByText('Sites')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});
