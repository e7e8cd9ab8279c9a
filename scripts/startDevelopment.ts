import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import QRCode from 'qrcode';

import {
  getBackendCommands,
  getServerEnvironment,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  type BackendOptions,
  type Ports,
} from './backendProcesses';
import { findLanAddress, isPortInUse, waitForPorts } from './network';
import { runProcesses } from './runProcesses';

const ports: Ports = {
  api: Number(process.env.API_PORT ?? 8000),
  preview: Number(process.env.METRO_PORT ?? 8081),
  smtp: Number(process.env.SMTP_PORT ?? 1025),
  inbox: Number(process.env.INBOX_PORT ?? 1080),
};

const PORT_VARIABLES = {
  API_PORT: ports.api,
  METRO_PORT: ports.preview,
  SMTP_PORT: ports.smtp,
  INBOX_PORT: ports.inbox,
};

const host = process.env.DEV_HOST ?? findLanAddress() ?? 'localhost';

const backendOptions: BackendOptions = {
  ports,
  publicHost: host,
  publicPort: ports.preview,
  apiArguments: '--host 0.0.0.0 --reload --reload-dir calendula --reload-dir dev',
};

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPrerequisites(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage("The server's packages are missing. Run `poetry -C server install`.");
  }
  for (const [variable, port] of Object.entries(PORT_VARIABLES)) {
    if (await isPortInUse(port)) {
      exitWithMessage(`Port ${port} is in use. Stop what listens on it, or set ${variable}.`);
    }
  }
}

/** Creates, migrates and seeds the database. Returns the demo's link and login, as printed. */
function prepareDatabase(): string {
  const { status, stdout } = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...getServerEnvironment(backendOptions) },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
  if (status !== 0) {
    process.exit(1);
  }
  return stdout.trim();
}

async function printAddresses(demoSummary: string): Promise<void> {
  const phoneUrl = `exp://${host}:${ports.preview}`;
  console.log(
    [
      '',
      await QRCode.toString(phoneUrl, { type: 'terminal', small: true }),
      `Phone (Expo Go): ${phoneUrl}`,
      '  An iPhone needs `npx expo login`, then `EXPO_OFFLINE=0 npm run dev`.',
      `Browser preview: http://localhost:${ports.preview}`,
      `Email inbox: http://localhost:${ports.inbox}`,
      `API: http://localhost:${ports.api}`,
      demoSummary,
      'Press Ctrl-C to stop.',
      '',
    ].join('\n'),
  );
}

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();
  const demoSummary = prepareDatabase();
  runProcesses([
    ...getBackendCommands(backendOptions),
    {
      name: 'metro',
      command: `expo start --go --port ${ports.preview} dev`,
      env: {
        API_PORT: String(ports.api),
        // Offline, the CLI needs no Expo account, but Expo Go on an iPhone refuses to connect.
        EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Metro cannot serve a lazy bundle for a file outside dev/.
        EXPO_NO_METRO_LAZY: '1',
      },
    },
  ]);
  await waitForPorts(Object.values(ports));
  await printAddresses(demoSummary);
}

void startDevelopment();
