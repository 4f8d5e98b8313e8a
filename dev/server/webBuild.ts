import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express, { type Router } from 'express';
import which from 'which';
import { runExpo } from './expo';

export const WEB_BUILD = fileURLToPath(new URL('../dist', import.meta.url));

/** The browser entry as a production bundle, for tests, screenshots and benchmarks. */
export async function buildWebApp(): Promise<void> {
  const expo = runExpo(['export', '--platform', 'web', '--output-dir', WEB_BUILD]);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error('The browser build failed');
}

export function serveWebApp(router: Router): void {
  router.get('/app/{*screen}', (_request, response) =>
    response.sendFile('index.html', { root: WEB_BUILD }),
  );
  router.use(express.static(WEB_BUILD));
}

export function chromiumOptions() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
