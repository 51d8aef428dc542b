import { randomInt } from 'node:crypto';
import { Agent } from 'node:http';

import axios, { type AxiosError } from 'axios';

import type { Role } from '@/api/generated';
import { createClient } from '@/api/generated/client';

import { createDevApi } from '../../dev/dev-api';
import { API_URL } from './environment';

// Uvicorn closes a connection after 5 idle seconds, which fails a request sent on it just then.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

export const devApi = createDevApi(API_URL);

/** Returns a long, unique address, such as `maya.lindqvist.48213977@harbour.example.com`. */
export function createEmail(name = 'Maya Lindqvist') {
  const [givenName = 'user', ...otherNames] = name.match(/(?<!\S)[a-z]+(?!\S)/gi) ?? [];
  const localPart = [givenName, ...otherNames.slice(-1), randomInt(1e7, 1e8)].join('.');
  return `${localPart.toLowerCase()}@harbour.example.com`;
}

function rethrowWithResponseBody({ config, message, response }: AxiosError): never {
  throw new Error(`${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`);
}

/** Creates a session for `email`. Pass the result's `client` to any generated API function. */
export async function createUser(email = createEmail()) {
  const token = await devApi.createSessionToken(email);
  const client = createClient({
    baseURL: API_URL,
    headers: { Authorization: `Bearer ${token}` },
    throwOnError: true,
  });
  client.instance.interceptors.response.use(null, rethrowWithResponseBody);
  return { email, token, client };
}

export type User = Awaited<ReturnType<typeof createUser>>;

/** Creates a session for the demo company's first test login with `role`. */
export async function getDemoUser(role: Role) {
  const login = (await devApi.listTestLogins()).find((candidate) => candidate.role === role);
  if (!login) throw new Error(`The demo company has no test login with role ${role}`);
  return createUser(login.email);
}

export async function getSignInCode(email: string) {
  const mail = await devApi.getLatestCode(email);
  if (!mail) throw new Error(`No sign-in code was mailed to ${email}`);
  return mail.code;
}
