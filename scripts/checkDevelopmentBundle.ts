// Bundles the preview as `npm run dev` does. Unlike the tests' export, a development bundle holds
// both branches of the dev entry, so the native adapters' imports must resolve for the browser too.
import { buildExpoCommand } from '../dev/scripts/expoCommand';
import { runCommand } from '../dev/scripts/processes';
import { runScript } from '../dev/scripts/runScript';
import { runInTemporaryDirectory } from './temporaryDirectory';

async function exportDevelopmentBundle(directory: string): Promise<void> {
  const args = ['export', '--dev', '--platform', 'web', '--output-dir', directory, 'dev'];
  await runCommand(buildExpoCommand(args));
}

runScript(() => runInTemporaryDirectory(exportDevelopmentBundle));
