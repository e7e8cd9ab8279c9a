import path from 'node:path';

import type { ConcurrentlyCommandInput } from 'concurrently';

export const SERVER_DIRECTORY = path.resolve('server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export interface Ports {
  api: number;
  preview: number;
  smtp: number;
  inbox: number;
}

export interface BackendOptions {
  ports: Ports;
  /** The host name in the links that the server writes. */
  publicHost: string;
  /** Where the public pages are served. */
  publicPort: number;
  apiArguments?: string;
}

export function getServerEnvironment({
  ports,
  publicHost,
  publicPort,
}: BackendOptions): Record<string, string> {
  return {
    PUBLIC_URL: `http://${publicHost}:${publicPort}`,
    API_URL: `http://${publicHost}:${ports.api}`,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
  };
}

/** The API, the email worker and the SMTP catcher, with development settings. */
export function getBackendCommands(options: BackendOptions): ConcurrentlyCommandInput[] {
  const { ports, apiArguments = '' } = options;
  const serverOptions = { cwd: SERVER_DIRECTORY, env: getServerEnvironment(options) };
  return [
    {
      name: 'api',
      // Without the timeout, an open event stream would delay each reload and shutdown.
      command: `.venv/bin/uvicorn dev.main:app --port ${ports.api} --timeout-graceful-shutdown 1 ${apiArguments}`,
      ...serverOptions,
    },
    {
      name: 'worker',
      command: '.venv/bin/celery --quiet --app dev.worker worker --beat',
      ...serverOptions,
    },
    {
      name: 'inbox',
      command: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web ${ports.inbox}`,
    },
  ];
}
