import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const HOST = '127.0.0.1';
const DEV_DIRECTORY = path.join(__dirname, '..');
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

/** `CI` turns off file watching, so that an edit cannot reload a page during a run. */
const EXPO_ENVIRONMENT = { CI: '1', BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export type DevServer = { readonly url: string; stop(): Promise<void> };

type DevServerOptions = {
  /** Serves a minified bundle without React's development checks. */
  readonly isProduction?: boolean;
};

/** Serves the dev entry point on a free loopback port. The first page load builds the bundle. */
export async function startDevServer({ isProduction }: DevServerOptions = {}): Promise<DevServer> {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const flags = ['--localhost', '--port', String(port)];
  if (isProduction) flags.push('--no-dev', '--minify');
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', DEV_DIRECTORY, ...flags],
    // Jest sets NODE_ENV to `test`, which Expo would pass on to Babel.
    {
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        NODE_ENV: isProduction ? 'production' : 'development',
      },
    },
  );
  const exit = once(expo, 'exit');
  process.once('exit', () => expo.kill());

  async function stop(): Promise<void> {
    expo.kill();
    await exit;
  }

  try {
    await waitUntilServing(expo, url);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilServing(expo: ChildProcessWithoutNullStreams, url: string): Promise<void> {
  let output = '';
  for (const stream of [expo.stdout, expo.stderr]) stream.on('data', (chunk) => (output += chunk));

  const timeout = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (expo.exitCode === null && !timeout.aborted) {
    const response = await fetch(url, { signal: timeout }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`dev server did not respond at ${url}; its output was:\n${output}`);
}
