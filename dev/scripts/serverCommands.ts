import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';
import type { Command } from './processes';

export const OPERATOR_KEY = 'amparo_development_operator_key';
const SIGNING_KEY = 'development-signing-key-not-for-production';

export interface ServerOptions {
  databaseUrl: string;
  /** Holds the photos and Celery beat's schedule. */
  dataDirectory: string;
  apiUrl: string;
  smtpPort: number;
  previewOrigins: string[];
  /** Further settings of the server, by environment variable name. */
  settings?: Record<string, string>;
}

function findExecutable(name: string): string {
  const executable = path.join(ROOT_DIRECTORY, 'server/.venv/bin', name);
  if (!existsSync(executable)) {
    throw new Error(`${executable} is missing. Run: poetry --directory server install`);
  }
  return executable;
}

/** Returns the commands that make up a local server, for development and for end-to-end tests. */
export function buildServerCommands(options: ServerOptions) {
  const env = {
    ...process.env,
    PYTHONPATH: path.join(ROOT_DIRECTORY, 'dev/server'),
    DATABASE_URL: options.databaseUrl,
    SIGNING_KEY,
    PHOTO_DIRECTORY: path.join(options.dataDirectory, 'photos'),
    PUBLIC_URL: options.apiUrl,
    CORS_ORIGINS: JSON.stringify(options.previewOrigins),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort),
    SMTP_SECURITY: 'none',
    ...options.settings,
  };
  const runModule = (name: string, ...args: string[]): Command => ({
    name,
    executable: findExecutable('python'),
    args: ['-m', name, ...args],
    env,
  });

  return {
    prepareDatabase: () => runModule('prepare_database', OPERATOR_KEY),
    seed: () => runModule('seed'),
    smtpSink: (...args: string[]) => runModule('smtp_sink', String(options.smtpPort), ...args),
    api: (...args: string[]) =>
      runModule(
        'uvicorn',
        'amparo.main:create_app',
        '--factory',
        '--log-level=warning',
        '--timeout-graceful-shutdown=2',
        '--ws-max-size=4096',
        '--ws-per-message-deflate=false',
        ...args,
      ),
    worker: () =>
      runModule(
        'celery',
        '--app=amparo.worker',
        '--quiet',
        'worker',
        '--beat',
        '--pool=solo',
        `--schedule=${path.join(options.dataDirectory, 'celerybeat-schedule')}`,
      ),
    alembic: (...args: string[]) =>
      runModule('alembic', `--config=${path.join(ROOT_DIRECTORY, 'server/alembic.ini')}`, ...args),
    amparo: (...args: string[]): Command => ({
      name: 'amparo',
      // `poetry --directory` may write a relative shebang, so the interpreter is named here.
      executable: findExecutable('python'),
      args: [findExecutable('amparo'), ...args],
      env,
    }),
  };
}
