/** Validates the value of EXPO_PUBLIC_API_URL, and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined, isDevelopment: boolean): string {
  const pattern = isDevelopment ? /^https?:\/\/[^/\s]\S*$/ : /^https:\/\/[^/\s]\S*$/;
  if (value === undefined || !pattern.test(value)) {
    const schemes = isDevelopment ? 'http or https' : 'https';
    throw new Error(`EXPO_PUBLIC_API_URL must be an ${schemes} URL, but is ${value ?? 'unset'}`);
  }
  return value.replace(/\/+$/, '');
}
