/** `npm run dev`: starts the API in the background and Expo in the foreground, with the terminal as its stdin. */
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const API_DIRECTORY = 'packages/api';

if (!existsSync(`${API_DIRECTORY}/node_modules`)) {
  console.error(`The server's packages are not installed. Run: npm ci --prefix ${API_DIRECTORY}`);
  process.exit(1);
}
if (existsSync(`${API_DIRECTORY}/.env`)) process.loadEnvFile(`${API_DIRECTORY}/.env`);

const databaseCheck = spawnSync('npm', ['run', '--silent', 'check:database'], {
  cwd: API_DIRECTORY,
  stdio: 'inherit',
});
if (databaseCheck.status !== 0) process.exit(1);

// Detached, so that one signal to its process group stops the watcher and the server.
const api = spawn('npm', ['run', '--silent', 'dev'], {
  cwd: API_DIRECTORY,
  stdio: ['ignore', 'inherit', 'inherit'],
  detached: true,
});
const expo = spawn('expo', ['start', '--dev-client', ...process.argv.slice(2)], {
  cwd: 'dev',
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_PORT: process.env.PORT },
});

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => expo.kill(signal));
api.on('exit', () => expo.kill());
expo.on('exit', (exitCode) => {
  if (api.pid && api.exitCode === null && api.signalCode === null) process.kill(-api.pid);
  process.exit(api.exitCode ?? exitCode ?? 0);
});
