/** `npm run dev`: starts the dev backend, the notification server and Metro. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { TEST_KEY_DESCRIPTIONS, TEST_KEYS } from '../fakes/testKeys.js';
import { startDevBackend } from './startDevBackend.js';

const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/rackyield_dev';

const host = process.env.DEV_HOST || LOOPBACK_HOST;
const metroPort = process.env.DEV_APP_PORT || '8081';
const marketplaceUrl = process.env.MARKETPLACE_URL || undefined;

function startMetro(backendUrl) {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  // Node resolves `localhost`, to which Metro binds, to ::1 on some systems.
  const nodeArguments = ['--dns-result-order=ipv4first', EXPO_CLI_PATH];
  const expoArguments = ['start', DEV_DIRECTORY, '--dev-client', hostOption, '--port', metroPort];
  return spawn(process.execPath, [...nodeArguments, ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DEV_BACKEND_URL: backendUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}

function printAddresses(backend) {
  const keyLines = Object.entries(TEST_KEYS).map(
    ([name, apiKey]) => `  ${apiKey.padEnd(22)}${TEST_KEY_DESCRIPTIONS[name]}`,
  );
  const lines = [
    `App (browser and development build)  http://${host}:${metroPort}`,
    `Control page                         ${backend.url}`,
    `Marketplace                          ${marketplaceUrl ?? `${backend.url}/marketplace`}`,
    `Notification server                  ${backend.serverErrorMessage ? 'not running' : `${backend.url}/server`}`,
    ...(marketplaceUrl ? [] : ['', 'Test keys', ...keyLines]),
    ...(backend.serverErrorMessage ? ['', backend.serverErrorMessage] : []),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

const backend = await startDevBackend({
  host,
  port: Number(process.env.DEV_BACKEND_PORT || 4000),
  databaseUrl: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  marketplaceUrl,
}).catch((error) => {
  if (error.syscall !== 'listen') throw error;
  console.error(`${error.message}. Set DEV_BACKEND_PORT to a free port, or correct DEV_HOST.`);
  process.exit(1);
});
printAddresses(backend);

// Metro reads Ctrl-C itself when it has a terminal, so its exit is what ends this process.
const metro = startMetro(backend.url);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => metro.kill('SIGINT'));
const [exitCode] = await once(metro, 'exit');
await backend.stop();
process.exitCode = exitCode ?? 0;
