import { ROOT_DIRECTORY } from './paths';
import type { Command } from './processes';

/** Returns an Expo CLI command that needs neither an Expo account nor Expo's servers. */
export function buildExpoCommand(args: string[], env: Record<string, string> = {}): Command {
  return {
    name: `expo ${args[0]}`,
    executable: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    cwd: ROOT_DIRECTORY,
    env: { EXPO_OFFLINE: '1', ...process.env, ...env },
  };
}
