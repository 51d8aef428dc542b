import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { fakeNetwork } from '../adapters/network';
import { createDevApi } from '../dev-api';
import { useActivity } from '../simulation/stores';
import styles from './simulation-panel.module.css';

const devApi = createDevApi(fakeNetwork.apiUrl);

const panelQueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: true, retryDelay: 2000 },
    mutations: { networkMode: 'always' },
  },
});

interface AccountsSectionProps {
  switchSession: (token: string) => Promise<void> | undefined;
}

export function AccountsSection({ switchSession }: AccountsSectionProps): ReactElement {
  const codeRequestCount = useActivity((activity) => activity.codeRequestCount);
  const logins = useQuery(
    { queryKey: ['logins'], queryFn: devApi.listTestLogins },
    panelQueryClient,
  );
  const latestCode = useQuery(
    { queryKey: ['code', codeRequestCount], queryFn: () => devApi.getLatestCode() },
    panelQueryClient,
  );
  const signIn = useMutation(
    { mutationFn: async (email: string) => switchSession(await devApi.createSessionToken(email)) },
    panelQueryClient,
  );

  return (
    <>
      <section>
        <h2>Test logins</h2>
        {logins.failureCount > 0 && <p role="alert">Waiting for the API at {fakeNetwork.apiUrl}</p>}
        {signIn.isError && <p role="alert">{signIn.error.message}</p>}
        {logins.data?.map(({ email, name, role }) => (
          <button key={email} className={styles.login} onClick={() => signIn.mutate(email)}>
            {name}
            <small>
              {role} · {email}
            </small>
          </button>
        ))}
      </section>
      <section>
        <h2>Latest sign-in code</h2>
        {latestCode.data && <output className={styles.figure}>{latestCode.data.code}</output>}
        <p>{latestCode.data?.email ?? 'Request a code in the app, for any address.'}</p>
      </section>
    </>
  );
}
