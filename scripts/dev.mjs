// Starts the API's dev entry and then Expo, and stops each when the other ends.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const API_BINARY_PATH = path.resolve('.cache/dev-api');

if (existsSync('.env')) process.loadEnvFile();
const PORT = process.env.PORT ?? '8080';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const DEV_HOST = process.env.DEV_HOST;
const apiUrl = `http://${DEV_HOST ?? '127.0.0.1'}:${PORT}`;
const children = [];

function exitAll(exitCode) {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

function startProcess(command, commandArguments, env) {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...env, ...process.env },
  });
  child.on('exit', (exitCode) => exitAll(exitCode ?? 1));
  children.push(child);
}

function buildApi() {
  const buildArguments = ['-C', 'services/api', 'build', '-o', API_BINARY_PATH, './dev'];
  const { status, error } = spawnSync('go', buildArguments, { stdio: 'inherit' });
  if (error) console.error('Cannot run `go`. Install Go 1.26 and put it on PATH.');
  if (status !== 0) exitAll(1);
}

async function waitForLogins() {
  for (;;) {
    const response = await fetch(`${apiUrl}/dev/logins`).catch(() => null);
    if (response?.ok) return (await response.json()).logins;
    await delay(POLL_INTERVAL_MS);
  }
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => exitAll(0));

buildApi();
startProcess(API_BINARY_PATH, [], { PORT });
const logins = await waitForLogins();

console.log(`
  Preview  http://localhost:${EXPO_PORT}
  Phone    ${DEV_HOST ? `exp://${DEV_HOST}:${EXPO_PORT}` : 'set DEV_HOST to use Expo Go'}
  API      ${apiUrl}

  Test logins (sign-in codes are printed here, and shown in the DEV panel):
${logins.map(({ email, description }) => `    ${email.padEnd(22)}${description}`).join('\n')}
`);

startProcess('expo', ['start', 'apps/mobile/dev', '--port', EXPO_PORT], {
  EXPO_PUBLIC_API_PORT: PORT,
  // Nothing in development needs Expo's servers, so it also starts on a machine with no network.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  ...(DEV_HOST && { REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST, EXPO_PUBLIC_API_HOST: DEV_HOST }),
});
