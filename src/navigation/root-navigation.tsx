import { DefaultTheme, type InitialState, type Theme } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useMe } from '@/hooks/account/use-me';
import { useAdapters } from '@/hooks/use-adapters';
import { useColors } from '@/hooks/use-colors';
import { MemberNavigation, OnboardingNavigation, SignInNavigation } from '@/navigation/stacks';
import { MembershipProvider } from '@/providers/membership-provider';
import { AccountLoadingScreen } from '@/screens/launch/account-loading-screen';
import { useSession } from '@/stores/session';
import { endMembership } from '@/stores/session-lifecycle';

const SITES_STATE: InitialState = {
  routes: [{ name: 'Tabs', state: { routes: [{ name: 'Manage', params: { section: 'sites' } }] } }],
};

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    ...DefaultTheme,
    dark: colors.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
}

function AccountNavigation({ theme }: { theme: Theme }): ReactElement {
  const adapters = useAdapters();
  const meQuery = useMe();
  const [hasOnboarded, setHasOnboarded] = useState(false);
  if (meQuery.data === undefined) {
    return <AccountLoadingScreen query={meQuery} />;
  }

  const { email, member, organisation, purgeAt } = meQuery.data;
  if (member === null || organisation === null || purgeAt !== null) {
    return (
      <OnboardingNavigation
        theme={theme}
        onReady={() => {
          setHasOnboarded(true);
          void endMembership(adapters);
        }}
      />
    );
  }

  const hasCreatedOrganisation = hasOnboarded && member.role === 'admin';
  return (
    <MembershipProvider email={email} member={member} organisation={organisation}>
      <MemberNavigation
        theme={theme}
        initialState={hasCreatedOrganisation ? SITES_STATE : undefined}
      />
    </MembershipProvider>
  );
}

/** Shows the screens of a signed-out user, of a user with no organisation, or of a member. */
export function RootNavigation(): ReactElement {
  const theme = useNavigationTheme();
  const email = useSession((session) => session.email);
  return email === null ? (
    <SignInNavigation theme={theme} />
  ) : (
    <AccountNavigation key={email} theme={theme} />
  );
}
