import axios from 'axios';

import { fakeNetwork } from '../adapters/network';

export interface TestLogin {
  email: string;
  name: string;
  role: string;
}

export interface SignInCode {
  email: string;
  code: string;
}

// Not the app's client: the panel keeps working while the simulated phone is offline.
const devClient = axios.create({ baseURL: `${fakeNetwork.apiUrl}/dev` });

export async function listTestLogins(): Promise<TestLogin[]> {
  return (await devClient.get<TestLogin[]>('/logins')).data;
}

export async function getLatestCode(): Promise<SignInCode | null> {
  return (await devClient.get<SignInCode | null>('/latest-code')).data;
}

export async function createSessionToken(email: string): Promise<string> {
  return (await devClient.post<{ token: string }>('/sessions', { email })).data.token;
}
