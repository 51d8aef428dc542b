import '@/locales/i18n';

import { render, screen, userEvent } from '@testing-library/react-native';

import { CrashBoundary } from '@/components/shell/crash-boundary';
import { Text } from '@/components/ui/text';

const RENDER_ERROR = new Error('Render failed');

async function renderCrash() {
  jest.spyOn(console, 'error').mockImplementation();
  const onError = jest.fn();
  const getText = jest.fn((): string => {
    throw RENDER_ERROR;
  });
  const Content = () => <Text>{getText()}</Text>;
  await render(
    <CrashBoundary onError={onError}>
      <Content />
    </CrashBoundary>,
  );
  return { onError, getText };
}

test('a rendering error is reported', async () => {
  const { onError } = await renderCrash();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('Start again mounts the screens again', async () => {
  const { getText } = await renderCrash();
  getText.mockReturnValue('Clock');

  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Clock')).toBeOnTheScreen();
});
