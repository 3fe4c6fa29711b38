import type { ChildProcess } from 'node:child_process';
import { closeSync, openSync } from 'node:fs';
import path from 'node:path';

import { startProcess, waitUntilReady, type Command } from '../../dev/scripts/processes';
import { buildServerCommands, type ServerOptions } from '../../dev/scripts/serverCommands';
import { SERVER_DIRECTORY } from './environment';

function getLogPath(command: Command): string {
  return path.join(SERVER_DIRECTORY, `${command.name}.log`);
}

export function startLoggedProcess(command: Command): ChildProcess {
  const logFile = openSync(getLogPath(command), 'a');
  const child = startProcess({ ...command, stdio: ['ignore', logFile, logFile] });
  closeSync(logFile);
  return child;
}

/** Starts an API process at `options.apiUrl` and waits until it reaches the database. */
export async function startApiProcess(options: ServerOptions): Promise<ChildProcess> {
  const command = buildServerCommands(options).api(`--port=${new URL(options.apiUrl).port}`);
  const child = startLoggedProcess(command);
  try {
    await waitUntilReady(child, `${options.apiUrl}/ready`);
  } catch (error) {
    child.kill();
    throw new Error(`The API did not start. See ${getLogPath(command)}.`, { cause: error });
  }
  return child;
}
