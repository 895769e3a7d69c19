// Prepares the development database, then runs every server process and Metro until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { concurrently } from 'concurrently';

const SERVER_DIRECTORY = fileURLToPath(new URL('../servers/api', import.meta.url));
const APP_DIRECTORY = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const PYTHON_PATH = '.venv/bin/python';
const POLL_INTERVAL_MS = 500;

const { DEV_HOST } = process.env;
const apiPort = Number(process.env.DEV_PORT ?? 8000);
const metroPort = Number(process.env.RCT_METRO_PORT ?? 8081);
const apiUrl = `http://${DEV_HOST ?? '127.0.0.1'}:${apiPort}`;
const previewUrl = `http://${DEV_HOST ?? '127.0.0.1'}:${metroPort}`;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

async function requireFreePort(port, variableName) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    exitWithError(`Cannot listen on port ${port} (${error.code}). Free it or set ${variableName}.`);
  }
  await once(server.close(), 'close');
}

async function waitForResponse(url) {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response;
    // An unreferenced timer lets the script end if the processes stop before they are ready.
    await setTimeout(POLL_INTERVAL_MS, null, { ref: false });
  }
}

async function printAddressesWhenReady() {
  const response = await waitForResponse(`http://127.0.0.1:${apiPort}/dev/overview`);
  const { logins, password, inboxUrl } = await response.json();
  await Promise.all([inboxUrl, `http://127.0.0.1:${metroPort}/status`].map(waitForResponse));
  console.log(`
  App preview  ${previewUrl}
  API          ${apiUrl}
  Mail inbox   ${inboxUrl}

  Test logins, with the password ${password}
${logins.map(({ email, description }) => `    ${email.padEnd(19)}${description}`).join('\n')}
`);
}

if (!existsSync(`${SERVER_DIRECTORY}/${PYTHON_PATH}`)) {
  exitWithError('The server packages are missing. Run: poetry -P servers/api install');
}
// The mail inbox serves its page and SMTP on the two ports after the API's.
for (const port of [apiPort, apiPort + 1, apiPort + 2]) await requireFreePort(port, 'DEV_PORT');
await requireFreePort(metroPort, 'RCT_METRO_PORT');

const serverOptions = {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, DEV_PORT: apiPort, RCT_METRO_PORT: metroPort, PYTHONUNBUFFERED: '1' },
};
const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare', ...process.argv.slice(2)], {
  ...serverOptions,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

const serverCommands = ['watch api', 'watch worker', 'scheduler', 'inbox'].map((command) => ({
  name: command.split(' ').at(-1),
  command: `exec ${PYTHON_PATH} -m dev ${command}`,
  ...serverOptions,
}));
const metroCommand = {
  name: 'metro',
  command: `exec expo start --dev-client --port ${metroPort} ${DEV_HOST ? '--lan' : '--localhost'}`,
  cwd: APP_DIRECTORY,
  env: {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  },
};
const { result } = concurrently([...serverCommands, metroCommand], {
  prefixColors: ['auto'],
  padPrefix: true,
  killOthersOn: ['success', 'failure'],
});
result.catch(() => (process.exitCode = 1));
printAddressesWhenReady();
