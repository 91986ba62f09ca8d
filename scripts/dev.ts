// The web app with live reload, and a backend that restarts when its source changes.
import { spawn } from 'node:child_process';

import { buildServer } from './support/buildServer';
import { TOOL_OPTIONS } from './support/run';

const PORT = process.env.PORT || '3000';
const APP_PORT = process.env.APP_PORT || '8081';
const APP_ADDRESS = `http://localhost:${APP_PORT}`;

function start(settings: Record<string, string>, tool: string, ...args: string[]): void {
  const env = { ...TOOL_OPTIONS.env, ...settings };
  const child = spawn(tool, args, { ...TOOL_OPTIONS, env, stdio: ['ignore', 'inherit', 'inherit'] });
  process.on('exit', () => child.kill());
  child.on('exit', (code) => process.exit(code ?? 1));
}

// The backend renders Originals with the built worker.
void buildServer().then(() => {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  start({ PORT, ALLOWED_ORIGINS: APP_ADDRESS }, 'tsx', 'watch', '--clear-screen=false', 'server/cli.ts');
  start(
    { EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${PORT}` },
    'expo',
    'start',
    '--localhost',
    '--port',
    APP_PORT,
  );
  console.log(`Open ${APP_ADDRESS} for the app with live reload.`);
});
