import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveHandler from 'serve-handler';

import { buildExpoCommand } from '../../dev/scripts/expoCommand';
import { runCommand } from '../../dev/scripts/processes';
import { OUTPUT_DIRECTORY } from './environment';

const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

export async function exportPreview(): Promise<void> {
  const args = ['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev'];
  await runCommand({ ...buildExpoCommand(args), stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Serves the exported preview. A path that is not a file gets index.html, for deep links. */
export async function servePreview() {
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
