// `npm run dev`: the database, the API, the worker, the SMTP sink and Expo.
import type { ChildProcess } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import getPort from 'get-port';

import { createDatabaseIfMissing, describeDatabase, dropDatabase } from './databases';
import { API_PORT, buildDevelopmentOptions, METRO_PORT, SMTP_PORT } from './developmentOptions';
import { buildExpoCommand } from './expoCommand';
import { ROOT_DIRECTORY } from './paths';
import {
  runCommand,
  startProcess,
  stopProcess,
  waitForExit,
  waitUntilReady,
  type Command,
} from './processes';
import { runScript } from './runScript';
import { buildServerCommands, OPERATOR_KEY, type ServerOptions } from './serverCommands';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

// Expo owns the terminal's input, so its keyboard commands and its Ctrl-C keep working.
const EXPO_COMMAND: Command = {
  ...buildExpoCommand(['start', 'dev', '--dev-client', '--port', String(METRO_PORT)]),
  stdio: 'inherit',
};

async function assertPortsAreFree(): Promise<void> {
  for (const port of [API_PORT, METRO_PORT, SMTP_PORT]) {
    if ((await getPort({ port })) !== port) {
      throw new Error(`Port ${port} is in use. Stop the process that listens on it.`);
    }
  }
}

async function deleteData(options: ServerOptions): Promise<void> {
  await dropDatabase(options.databaseUrl);
  await rm(options.dataDirectory, { recursive: true, force: true });
}

async function prepareData(options: ServerOptions): Promise<void> {
  const commands = buildServerCommands(options);
  await createDatabaseIfMissing(options.databaseUrl);
  await mkdir(options.dataDirectory, { recursive: true });
  await runCommand(commands.prepareDatabase());
  await runCommand(commands.seed());
}

function printAddresses(options: ServerOptions): void {
  console.log(`
  Browser preview  http://localhost:${METRO_PORT}
  Phone            scan Expo's QR code with a development build (docs/development.md)
  API              http://localhost:${API_PORT}, on the network ${options.apiUrl}
  Database         ${describeDatabase(options.databaseUrl)}
  Mail             printed in this terminal
  Logins           dev/README.md
  Operator         npm run amparo -- --help, or the API key ${OPERATOR_KEY}

  Ctrl-C stops everything.
`);
}

/** Runs every process until a signal arrives or one of them exits, then stops the others. */
async function runProcesses(options: ServerOptions): Promise<void> {
  const commands = buildServerCommands(options);
  const children: ChildProcess[] = [];
  const stopRequest = new Promise<void>((resolve) => {
    STOP_SIGNALS.forEach((signal) => process.on(signal, () => resolve()));
  });
  const exits: Promise<void>[] = [];

  function startChild(command: Command): ChildProcess {
    const child = startProcess(command);
    children.push(child);
    exits.push(
      waitForExit(child).then((exitCode) => {
        if (exitCode && !child.killed) {
          console.error(`${command.name} exited with code ${exitCode}.`);
          process.exitCode = exitCode;
        }
      }),
    );
    return child;
  }

  try {
    startChild(commands.smtpSink());
    startChild(commands.worker());
    const sourceDirectory = path.join(ROOT_DIRECTORY, 'server/src');
    const api = startChild(
      commands.api(
        '--host=0.0.0.0',
        `--port=${API_PORT}`,
        '--reload',
        `--reload-dir=${sourceDirectory}`,
      ),
    );
    await waitUntilReady(api, `http://127.0.0.1:${API_PORT}/ready`);
    printAddresses(options);
    startChild(EXPO_COMMAND);
    await Promise.race([stopRequest, ...exits]);
  } finally {
    await Promise.all(children.map(stopProcess));
  }
}

runScript(async () => {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const options = buildDevelopmentOptions();
  await assertPortsAreFree();
  if (flags.reset) {
    await deleteData(options);
  }
  await prepareData(options);
  await runProcesses(options);
});
