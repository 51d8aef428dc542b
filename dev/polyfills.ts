import type { ReactNode, SyntheticEvent } from 'react';
import { Switch, TextInput } from 'react-native';

/** On a phone a Switch takes its own touch. A click would also reach a Pressable around it. */
function containSwitchClicks(): void {
  const component = Switch as unknown as { render: (props: object, ref: unknown) => ReactNode };
  const { render } = component;
  const onClick = (event: SyntheticEvent): void => event.stopPropagation();
  component.render = (props, ref) => render({ ...props, onClick }, ref);
}

/** Adds the React Native behaviour that the app relies on and react-native-web lacks. */
export function installPolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  containSwitchClicks();
}
