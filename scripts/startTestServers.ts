import { execSync } from 'node:child_process';
import http from 'node:http';
import path from 'node:path';

import serveStaticFiles from 'serve-handler';

import { TEST_PORTS } from '../e2e/support/addresses';
import { getBackendCommands } from './backendProcesses';
import { waitForPorts } from './network';
import { runProcesses } from './runProcesses';

function exportPreview(): void {
  execSync('expo export --platform web dev', {
    env: { ...process.env, EXPO_OFFLINE: '1', API_PORT: String(TEST_PORTS.api) },
    stdio: 'inherit',
  });
}

/** The API serves the public pages, as it does in production. */
function buildSite(): void {
  execSync('npm run build:site', { stdio: 'inherit' });
  process.env.SITE_DIRECTORY = path.resolve('site/dist');
}

function servePreview(): void {
  const options = { public: 'dev/dist', rewrites: [{ source: '**', destination: '/index.html' }] };
  http
    .createServer((request, response) => serveStaticFiles(request, response, options))
    .listen(TEST_PORTS.preview, 'localhost');
}

/** Playwright waits for the preview, so the preview listens last. */
async function startTestServers(): Promise<void> {
  exportPreview();
  buildSite();
  runProcesses(
    getBackendCommands({
      ports: TEST_PORTS,
      publicHost: 'localhost',
      publicPort: TEST_PORTS.api,
    }),
  );
  await waitForPorts([TEST_PORTS.api, TEST_PORTS.smtp, TEST_PORTS.inbox]);
  servePreview();
}

void startTestServers();
