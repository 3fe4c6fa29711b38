import type { ChildProcess } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';

import getPort from 'get-port';

import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from '../../dev/scripts/databases';
import { runCommand, stopProcess } from '../../dev/scripts/processes';
import { buildServerCommands } from '../../dev/scripts/serverCommands';
import {
  MAIL_DIRECTORY,
  publishTestEnvironment,
  SERVER_DIRECTORY,
  type TestEnvironment,
} from './environment';
import { exportPreview, servePreview } from './preview';
import { startApiProcess, startLoggedProcess } from './serverProcesses';

async function buildTestEnvironment(previewUrl: string): Promise<TestEnvironment> {
  return {
    databaseUrl: generateDatabaseUrl('amparo_e2e'),
    dataDirectory: SERVER_DIRECTORY,
    apiUrl: `http://127.0.0.1:${await getPort()}`,
    smtpPort: await getPort(),
    previewUrl,
    previewOrigins: [new URL(previewUrl).origin],
    settings: { BCRYPT_ROUNDS: '4', DATABASE_POOL_SIZE: '5' },
  };
}

/** Starts the server on a new database and serves the preview. Returns the teardown. */
export default async function startTestEnvironment(): Promise<() => Promise<void>> {
  await rm(SERVER_DIRECTORY, { recursive: true, force: true });
  await mkdir(MAIL_DIRECTORY, { recursive: true });

  const externalPreviewUrl = process.env.E2E_PREVIEW_URL;
  const preview = externalPreviewUrl
    ? { url: externalPreviewUrl, stop() {} }
    : await servePreview();
  const environment = await buildTestEnvironment(preview.url);
  const commands = buildServerCommands(environment);
  const children: ChildProcess[] = [];

  async function startServer(): Promise<void> {
    children.push(startLoggedProcess(commands.smtpSink(`--output-directory=${MAIL_DIRECTORY}`)));
    await runCommand(commands.prepareDatabase());
    children.push(startLoggedProcess(commands.worker()));
    children.push(await startApiProcess(environment));
  }

  async function stopTestEnvironment(): Promise<void> {
    preview.stop();
    await Promise.all(children.map(stopProcess));
    await dropDatabase(environment.databaseUrl);
  }

  await createDatabaseIfMissing(environment.databaseUrl);
  // Both must settle before a teardown, or a process that starts late would outlive the run.
  const results = await Promise.allSettled([startServer(), externalPreviewUrl || exportPreview()]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await stopTestEnvironment();
    throw failure.reason;
  }

  publishTestEnvironment(environment);
  return stopTestEnvironment;
}
