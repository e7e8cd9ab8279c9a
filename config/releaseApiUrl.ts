/** Validates the `API_URL` of a phone build, which carries health data and so requires TLS. */
export function parseReleaseApiUrl(apiUrl: string): string {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`API_URL must be an https:// URL, received "${apiUrl}".`);
  }
  return apiUrl.replace(/\/+$/, '');
}
