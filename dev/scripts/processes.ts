import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

const STOP_TIMEOUT_MS = 10_000;
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface Command extends SpawnOptions {
  name: string;
  executable: string;
  args: string[];
}

export function startProcess({ name, executable, args, ...options }: Command): ChildProcess {
  return spawn(executable, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Resolves with the exit code, which is null after a signal. */
export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (isRunning(child)) {
    await once(child, 'exit');
  }
  return child.exitCode;
}

export async function runCommand(command: Command): Promise<void> {
  const exitCode = await waitForExit(startProcess(command));
  if (exitCode !== 0) {
    throw new Error(`${command.name} exited with code ${exitCode}.`);
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await waitForExit(child);
  clearTimeout(killTimer);
}

/** Polls `url` until it answers with a success status. `child` is the process that serves it. */
export async function waitUntilReady(child: ChildProcess, url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not become ready.`);
}
