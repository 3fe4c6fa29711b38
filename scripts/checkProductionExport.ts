// Exports the production bundles, and checks what they contain and how large Android's is.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildExpoCommand } from '../dev/scripts/expoCommand';
import { runCommand } from '../dev/scripts/processes';
import { runScript } from '../dev/scripts/runScript';
import { runInTemporaryDirectory } from './temporaryDirectory';

/** Android bytecode plus assets. */
const MAX_ANDROID_BYTES = 6_200_000;
const PLATFORMS = ['android', 'ios'] as const;
// React Native ships no Hermes compiler for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson(directory: string, file: string) {
  return JSON.parse(readFileSync(path.join(directory, file), 'utf8'));
}

function assertNoDevSources(directory: string, { bundle }: PlatformFiles): void {
  const sources: string[] = readJson(directory, `${bundle}.map`).sources;
  assert(sources.includes('/src/App.tsx'), `The source map of ${bundle} lacks /src/App.tsx.`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert(devSources.length === 0, `${bundle} contains ${devSources.join(', ')}.`);
}

function assertAndroidSize(directory: string, { bundle, assets }: PlatformFiles): void {
  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...files].reduce(
    (total, file) => total + statSync(path.join(directory, file)).size,
    0,
  );
  console.log(`Android bytecode and assets: ${byteCount} bytes, limit ${MAX_ANDROID_BYTES}.`);
  assert(byteCount <= MAX_ANDROID_BYTES, 'The Android export exceeds MAX_ANDROID_BYTES.');
}

async function checkExport(directory: string): Promise<void> {
  const args = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    directory,
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ];
  await runCommand(buildExpoCommand(args, { EXPO_PUBLIC_API_URL: 'https://api.example.com' }));

  const { fileMetadata } = readJson(directory, 'metadata.json');
  PLATFORMS.forEach((platform) => assertNoDevSources(directory, fileMetadata[platform]));
  if (CAN_COMPILE_BYTECODE) {
    assertAndroidSize(directory, fileMetadata.android);
  } else {
    console.log('Android size not checked: this machine cannot compile bytecode.');
  }
}

runScript(() => runInTemporaryDirectory(checkExport));
