// Fails when `npm run generate:api` changes a file. The files are left up to date.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/scripts/paths';
import { runCommand } from '../dev/scripts/processes';
import { runScript } from '../dev/scripts/runScript';

const GENERATED_FILES = [
  'server/openapi.json',
  'server/openapi.operator.json',
  'src/services/api/generated.ts',
];

function readProjectFile(file: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');
}

runScript(async () => {
  const previousContents = GENERATED_FILES.map(readProjectFile);
  await runCommand({
    name: 'generate:api',
    executable: 'npm',
    args: ['run', '--silent', 'generate:api'],
    cwd: ROOT_DIRECTORY,
  });
  const staleFiles = GENERATED_FILES.filter(
    (file, index) => readProjectFile(file) !== previousContents[index],
  );
  assert(
    staleFiles.length === 0,
    `Stale: ${staleFiles.join(', ')}. Commit the output of npm run generate:api.`,
  );
});
