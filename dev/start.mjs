// Starts the whole development stack. With --test it starts a fresh one for Playwright instead, on
// its own database, Redis index and ports, with a built preview and no Metro.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { delimiter, dirname, resolve } from 'node:path';
import { PassThrough } from 'node:stream';

import concurrently from 'concurrently';

const isTest = process.argv.includes('--test');
const host = isTest ? 'localhost' : (process.env.DEV_HOST ?? 'localhost');
const port = Number(isTest ? (process.env.E2E_PORT ?? 4050) : (process.env.DEV_PORT ?? 4000));
const dataDirectory = resolve('.dev-data', String(port));

Object.assign(process.env, {
  DEV_HOST: host,
  DEV_PORT: port,
  API_URL: `http://${host}:${port + 1}`,
  PYTHONUNBUFFERED: '1',
  ...(isTest && { DEV_STACK: 'e2e' }),
});
if (isTest) {
  rmSync(dataDirectory, { recursive: true, force: true });
}
mkdirSync(dataDirectory, { recursive: true });

function runPoetry(...args) {
  const options = { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] };
  return execFileSync('poetry', ['-P', 'server', ...args], options).trim();
}

try {
  const pythonDirectory = dirname(runPoetry('env', 'info', '--executable'));
  process.env.PATH = pythonDirectory + delimiter + process.env.PATH;
  runPoetry('run', 'python', '-m', 'dev.prepare');
} catch (error) {
  const hint = error.code === 'ENOENT' ? 'Poetry is not on PATH. ' : '';
  console.error(`${hint}The server did not start. The README lists what it needs first.`);
  process.exit(1);
}

const celery = `python -m celery --quiet --app dev.server:celery`;
const vite = 'vite --config dev/preview/vite.config.mjs --logLevel warn';
const previewDirectory = `--outDir "${dataDirectory}/preview"`;
const seed = `python -m dev.seed`;

// Node reuses a connection for 4 seconds, so the API must keep it open beyond the default of 2.
const commands = {
  sandbox: `python -m dev.sandbox`,
  api: `python -m gunicorn dev.server:app --bind ${host}:${port + 1} --worker-class gevent --keep-alive 75 --graceful-timeout 1 --log-level warning ${isTest ? '--workers 2' : '--reload'}`,
  worker: `${celery} worker --pool gevent --concurrency 20 --queues default,suppliers,payments --without-gossip --without-mingle`,
  beat: `${celery} beat --schedule "${dataDirectory}/beat"`,
  ...(isTest
    ? {
        preview: `${vite} build ${previewDirectory} && ${seed} && ${vite} preview ${previewDirectory}`,
      }
    : {
        seed,
        preview: vite,
        metro: `react-native start --no-interactive --port ${process.env.METRO_PORT ?? 8081}`,
      }),
};

// Ctrl-C reaches every process, and what they print about it is only noise.
const outputStream = new PassThrough();
outputStream.pipe(process.stdout);
process.once('SIGINT', () => outputStream.unpipe().resume());

const { result } = concurrently(
  Object.entries(commands).map(([name, command]) => ({ name, command })),
  { outputStream, killOthersOn: ['failure'], killTimeout: 5000, prefixColors: 'auto' },
);
result.catch(() => {
  process.exitCode = 1;
});
