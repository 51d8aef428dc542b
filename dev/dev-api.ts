import axios from 'axios';

import type { Role } from '@/api/generated';

interface TestLogin {
  email: string;
  name: string;
  role: Role;
}

interface SignInCode {
  email: string;
  code: string;
}

interface DevApi {
  listTestLogins: () => Promise<TestLogin[]>;
  getLatestCode: (email?: string) => Promise<SignInCode | null>;
  createSessionToken: (email: string) => Promise<string>;
}

/** Creates a client for the development server's own routes. It ignores the offline setting. */
export function createDevApi(apiUrl: string): DevApi {
  const client = axios.create({ baseURL: `${apiUrl}/dev` });
  return {
    listTestLogins: async () => (await client.get<TestLogin[]>('/logins')).data,
    getLatestCode: async (email) =>
      (await client.get<SignInCode | null>('/latest-code', { params: { email } })).data,
    createSessionToken: async (email) =>
      (await client.post<{ token: string }>('/sessions', { email })).data.token,
  };
}
