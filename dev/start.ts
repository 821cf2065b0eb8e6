/** `npm run dev`: prepares the database, then runs the server, phone bundler and preview. */
import { networkInterfaces } from 'node:os';

import { createServerCommand, runDatabaseAction } from './django-server';
import { getEnvironmentVariable, loadDevelopmentEnvironment, ROOT_DIRECTORY } from './environment';
import { runProcesses } from './processes';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** Returns the address at which a phone reaches this computer. Expo's own override applies. */
function findNetworkHost(): string {
  const externalInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || externalInterface?.address || 'localhost';
}

loadDevelopmentEnvironment();
runDatabaseAction('create');
runDatabaseAction('populate');

const networkHost = findNetworkHost();
const hosts = [...LOOPBACK_HOSTS, networkHost];
const serverPort = getEnvironmentVariable('DEV_SERVER_PORT');
const previewPort = getEnvironmentVariable('DEV_PREVIEW_PORT');
const libraryUrlOverride = process.env.EXPO_PUBLIC_LIBRARY_URL;
const phoneLibraryUrl = libraryUrlOverride || `http://${networkHost}:${serverPort}`;
const previewLibraryUrl = libraryUrlOverride || `http://127.0.0.1:${serverPort}`;

console.log(`
Browser preview  http://localhost:${previewPort}
Library API      ${phoneLibraryUrl}/masters?limit=1
Library admin    http://localhost:${serverPort}/admin/ (login in dev/development.env)
`);

void runProcesses([
  createServerCommand({
    bindAddress: '0.0.0.0',
    port: serverPort,
    allowedHosts: hosts,
    corsOrigins: hosts.map((host) => `http://${host}:${previewPort}`),
    shouldReload: true,
  }),
  {
    name: 'phone',
    command: `expo start --port ${getEnvironmentVariable('DEV_BUNDLER_PORT')}`,
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_LIBRARY_URL: phoneLibraryUrl, REACT_NATIVE_PACKAGER_HOSTNAME: networkHost },
    // Expo shows its QR code and accepts key commands only when it owns the terminal.
    raw: true,
  },
  {
    name: 'preview',
    command: `expo start dev --web --port ${previewPort}`,
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_LIBRARY_URL: previewLibraryUrl },
  },
]);
