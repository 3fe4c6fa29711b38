import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { getDevelopmentDatabaseUrl } from './databases';
import { ROOT_DIRECTORY } from './paths';
import type { ServerOptions } from './serverCommands';

/** The dev entry expects the API on this port of the host that serves the bundle. */
export const API_PORT = 8000;
export const METRO_PORT = 8081;
export const SMTP_PORT = 8025;

/** Returns the IPv4 addresses at which another device may reach this machine. */
export function listNetworkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

export function buildDevelopmentOptions(): ServerOptions {
  const networkAddresses = listNetworkAddresses();
  return {
    databaseUrl: getDevelopmentDatabaseUrl(),
    dataDirectory: path.join(ROOT_DIRECTORY, 'dev/.data'),
    apiUrl: `http://${networkAddresses[0] ?? 'localhost'}:${API_PORT}`,
    smtpPort: SMTP_PORT,
    previewOrigins: ['localhost', '127.0.0.1', ...networkAddresses].map(
      (host) => `http://${host}:${METRO_PORT}`,
    ),
    settings: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING' },
  };
}
