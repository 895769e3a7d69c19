/** Returns the value of EXPO_PUBLIC_API_URL without a trailing slash, or throws if it is unusable. */
export function parseApiUrl(value: string | undefined, isDevelopment: boolean): string {
  const apiUrl = value?.trim().replace(/\/+$/, '');
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the API address and bundle again.');
  }
  const pattern = isDevelopment ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!pattern.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// (or http:// in development), but is "${apiUrl}".`,
    );
  }
  return apiUrl;
}
