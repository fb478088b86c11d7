const { execFileSync, spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../../..');
const BINARY_PATH = path.join(REPOSITORY_DIRECTORY, '.cache/dev-server');
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Compiles the server's dev entry. Call it once before `startDevServer`. */
function buildDevServer() {
  execFileSync('go', ['-C', 'services/api', 'build', '-o', BINARY_PATH, './dev'], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: 'inherit',
  });
}

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  listener.close();
  await once(listener, 'close');
  return port;
}

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///sahar_dev');
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function waitUntilHealthy(url, child, readOutput) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/healthz`).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  child.kill();
  throw new Error(`Dev server at url=${url} did not become healthy:\n${readOutput()}`);
}

/**
 * Starts a dev server with its own port, clock and database. `stop` drops the database.
 * @returns {Promise<{url: string, stop: () => Promise<void>}>}
 */
async function startDevServer({ shouldSeed = false } = {}) {
  const port = await findFreePort();
  const databaseName = `sahar_test_${randomUUID().slice(0, 8)}`;
  const child = spawn(BINARY_PATH, {
    env: {
      ...process.env,
      PORT: String(port),
      DEV_HOST: '127.0.0.1',
      DEV_SEED: String(shouldSeed),
      DATABASE_URL: getDatabaseUrl(databaseName),
    },
  });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output = (output + chunk).slice(-4000)));
  }

  const url = `http://127.0.0.1:${port}`;
  await waitUntilHealthy(url, child, () => output);

  async function stopServer() {
    child.kill();
    await exited;
    const maintenanceUrl = getDatabaseUrl('postgres');
    execFileSync('dropdb', ['--force', '--maintenance-db', maintenanceUrl, databaseName]);
  }
  return { url, stop: stopServer };
}

module.exports = { REPOSITORY_DIRECTORY, buildDevServer, startDevServer };
