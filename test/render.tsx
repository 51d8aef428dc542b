import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { GetMeResponse, Role } from '@/api/generated';
import { SheetHost } from '@/components/ui/sheet-host';
import { createApp } from '@/create-app';
import { useMe } from '@/hooks/account/use-me';
import { MemberNavigation } from '@/navigation/stacks';
import { MembershipProvider } from '@/providers/membership-provider';
import { RootProviders } from '@/providers/root-providers';
import { startRuntime } from '@/start-runtime';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { endSession, startSession } from '@/stores/session-lifecycle';

import { buildMe, buildMember } from './builders/account';
import { createFakeAdapters } from './fake-adapters';
import { type ApiRoutes, FakeApi } from './fake-api';
import { createFakeDevice, type DeviceState } from './fake-device';

/** Thursday, 09:00 in the time zone of `buildOrganisation`. */
export const DEFAULT_NOW = '2027-01-07T08:00:00Z';

export interface RenderOptions extends Partial<DeviceState> {
  role?: Role;
  /** The signed-in account, in place of `role`. Null means signed out. */
  me?: GetMeResponse | null;
  routes?: ApiRoutes;
  now?: string;
}

afterEach(async () => {
  await cleanup();
  await endSession(createFakeAdapters());
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
  jest.useRealTimers();
});

/** Leaves the state of a phone on which `me` signed in earlier, and starts fake timers. */
async function preparePhone({
  role = 'worker',
  me = buildMe({ member: buildMember({ role }) }),
  routes = {},
  now = DEFAULT_NOW,
  ...deviceState
}: RenderOptions) {
  jest.useFakeTimers({ now: new Date(now) });
  const api = new FakeApi();
  const device = createFakeDevice();
  const adapters = createFakeAdapters(device, api);
  startRuntime(adapters);
  if (me) {
    api.setRoutes({ 'GET /me': me });
    await startSession(adapters, 'session-token');
  }
  api.setRoutes(routes);
  device.setState(deviceState);

  async function updateDevice(changes: Partial<DeviceState>) {
    await act(async () => device.setState(changes));
  }

  return { adapters, api, device, updateDevice };
}

function CurrentMembership({ children }: { children: ReactElement }) {
  const { email } = useSession();
  const { member, organisation } = useMe().data ?? {};
  if (!email || !member || !organisation) return null;
  return (
    <MembershipProvider email={email} member={member} organisation={organisation}>
      {children}
    </MembershipProvider>
  );
}

async function renderAsMember(element: ReactElement, options: RenderOptions) {
  const phone = await preparePhone(options);
  await render(
    <RootProviders adapters={phone.adapters}>
      <CurrentMembership>{element}</CurrentMembership>
    </RootProviders>,
  );
  return phone;
}

/** Launches the whole app. */
export async function renderApp(options: RenderOptions = {}) {
  const phone = await preparePhone(options);
  const App = createApp(phone.adapters);
  await render(<App />);
  return phone;
}

/** Opens one of a member's stack screens, or a tab with `('Tabs', { screen: 'Profile' })`. */
export async function renderScreen<Name extends keyof ReactNavigation.RootParamList>(
  name: Name,
  params?: ReactNavigation.RootParamList[Name],
  options: RenderOptions = {},
) {
  const navigation = createNavigationContainerRef<ParamListBase>();
  // A stack screen needs a screen under it to go back to.
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  const phone = await renderAsMember(
    <MemberNavigation ref={navigation} initialState={{ routes }} />,
    options,
  );
  return { ...phone, navigation };
}

export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderAsMember(
    <NavigationContainer>
      <SheetHost>{element}</SheetHost>
    </NavigationContainer>,
    options,
  );
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Confirms `value` (`YYYY-MM-DD` or `HH:MM`) in the open date or time picker. */
export async function pickDateTime(value: string) {
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}
