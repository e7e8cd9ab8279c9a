/** Distinct from the ports of `npm run dev`, so that both can run at once. */
export const TEST_PORTS = { api: 18000, preview: 18081, smtp: 11025, inbox: 11080 };

/** With `E2E_PREVIEW_URL` set, the tests start nothing and use the servers that already run. */
export const usesRunningServers = process.env.E2E_PREVIEW_URL !== undefined;

export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${TEST_PORTS.preview}`;
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${TEST_PORTS.api}`;
/** `npm run dev` serves the public pages from Metro; the test servers serve them from the API. */
export const SITE_URL = process.env.E2E_SITE_URL ?? (usesRunningServers ? PREVIEW_URL : API_URL);
export const INBOX_URL = process.env.E2E_INBOX_URL ?? `http://127.0.0.1:${TEST_PORTS.inbox}`;
