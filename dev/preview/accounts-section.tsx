import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { fakeNetwork } from '../adapters/network';
import { browserTokenStorage } from '../adapters/token-storage';
import { SETTINGS_STORAGE_KEY } from '../simulation/storage-keys';
import { createSessionToken, getLatestCode, listTestLogins } from './dev-api';
import styles from './simulation-panel.module.css';

const panelQueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchInterval: 2000, retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Leaves the storage of a new installation on which `email` has signed in. */
async function installSession(email: string): Promise<void> {
  const token = await createSessionToken(email);
  Object.keys(localStorage)
    .filter((key) => key !== SETTINGS_STORAGE_KEY)
    .forEach((key) => localStorage.removeItem(key));
  await browserTokenStorage.writeToken(token);
}

export function AccountsSection({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const logins = useQuery({ queryKey: ['logins'], queryFn: listTestLogins }, panelQueryClient);
  const latestCode = useQuery({ queryKey: ['code'], queryFn: getLatestCode }, panelQueryClient);
  const signIn = useMutation({ mutationFn: installSession, onSuccess: onSignIn }, panelQueryClient);

  return (
    <>
      <section>
        <h2>Test logins</h2>
        {logins.isError && <p role="alert">Waiting for the API at {fakeNetwork.apiUrl}</p>}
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
