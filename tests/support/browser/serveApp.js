import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';

/**
 * Playwright's global setup. Exports the dev app for the web and serves it at `APP_URL`, unless
 * that variable already names a running Metro server.
 * @param {import('@playwright/test').FullConfig} config
 * @returns {Promise<(() => void) | undefined>} The teardown.
 */
export default async function serveApp({ configFile }) {
  if (process.env.APP_URL) return undefined;
  const rootDirectory = path.dirname(configFile);
  const outputDirectory = path.join(rootDirectory, 'build', 'web');
  execFileSync('npx', ['expo', 'export', '-p', 'web', '--output-dir', outputDirectory], {
    cwd: path.join(rootDirectory, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const server = express()
    .use(express.static(outputDirectory, { dotfiles: 'allow' }))
    .use((request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
