// Serves the backend to the local network, and starts Expo's development server pointed at it.
import { spawn } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';
import { BUILD_DIR, EXPO_ENV, exitCodeOf } from './lib/run.js';

const port = process.env.PORT ?? '3000';
const addresses = Object.values(os.networkInterfaces()).flatMap((list) => list ?? []);
const host =
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? addresses.find((it) => it.family === 'IPv4' && !it.internal)?.address;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? process.env.PUBLIC_URL ?? (host && `http://${host}:${port}`);
if (!apiUrl) {
  console.error('This computer is on no network. Join the same Wi-Fi as the phone, or set EXPO_PUBLIC_API_URL.');
  process.exit(1);
}

if (!process.env.EXPO_PUBLIC_API_URL) {
  const backend = spawn(process.execPath, [path.join(BUILD_DIR, 'server/cli.js'), 'serve'], {
    env: { HOST: '0.0.0.0', ...process.env, PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  backend.on(
    'exit',
    (code) => code && console.error('The backend stopped. If `npm start` is running, stop it and try again.'),
  );
  process.on('exit', () => backend.kill());
}

console.log(`The app will call ${apiUrl}`);
const env = { ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiUrl };
process.exit(await exitCodeOf('expo', ['start', ...process.argv.slice(2)], { cwd: 'apps/mobile', env }));
