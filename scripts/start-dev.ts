// Starts Metro for the phone app, with its QR code, and the browser preview beside it.
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import path from 'node:path';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

function startExpo(projectDirectory: string, port: number, stdio: StdioOptions): ChildProcess {
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', '--port', String(port)];
  return spawn(process.execPath, expoArguments, { cwd: path.join(__dirname, '..', projectDirectory), stdio });
}

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}\n`);

// Only the phone server uses the terminal, so that its QR code and keyboard commands work.
const servers = [
  startExpo('apps/mobile', PHONE_PORT, 'inherit'),
  startExpo('dev', PREVIEW_PORT, ['ignore', 'ignore', 'inherit']),
];

function stopServers(): void {
  for (const server of servers) server.kill();
}

process.on('SIGINT', stopServers);
process.on('SIGTERM', stopServers);
for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
