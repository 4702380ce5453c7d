import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveStaticFiles from 'serve-handler';

const BUILD_DIRECTORY = path.resolve('build/preview');

interface PreviewServer {
  origin: string;
  stopServer: () => void;
}

/** Writes a production build of the preview to BUILD_DIRECTORY. */
export function buildPreview(): void {
  execFileSync('npx', ['tsx', 'dev/browser/copyCanvasKit.ts']);
  const exportArguments = ['--platform', 'web', '--output-dir', BUILD_DIRECTORY, 'dev/browser'];
  execFileSync('npx', ['expo', 'export', ...exportArguments], { encoding: 'utf8' });
}

/** Serves the last build on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer((request, response) => {
    void serveStaticFiles(request, response, { public: BUILD_DIRECTORY });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://127.0.0.1:${port}`, stopServer: () => server.close() };
}
