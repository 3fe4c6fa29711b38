import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import type { ServerOptions } from '../../dev/scripts/serverCommands';

export const OUTPUT_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.E2E_OUTPUT_DIRECTORY || 'output/e2e',
);
export const SERVER_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'server');
export const MAIL_DIRECTORY = path.join(SERVER_DIRECTORY, 'mail');

export interface TestEnvironment extends ServerOptions {
  previewUrl: string;
}

/** Playwright's workers inherit the environment variables that the global setup sets. */
export function publishTestEnvironment(environment: TestEnvironment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
  if (!process.env.E2E_ENVIRONMENT) {
    throw new Error('E2E_ENVIRONMENT is not set: the global setup has not run.');
  }
  return JSON.parse(process.env.E2E_ENVIRONMENT);
}
