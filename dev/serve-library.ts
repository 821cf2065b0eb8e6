/** Serves the library on loopback for the end-to-end tests, from a new database of its own. */
import { createServerCommand, runDatabaseAction } from './django-server';
import { exitWithError, getEnvironmentVariable, loadDevelopmentEnvironment } from './environment';
import { runProcesses } from './processes';

const [port, previewOrigin] = process.argv.slice(2);
if (!port || !/^\d+$/.test(port) || !previewOrigin) {
  exitWithError('Usage: tsx dev/serve-library.ts <port> <preview origin>');
}

loadDevelopmentEnvironment();
const databaseUrl =
  URL.parse(getEnvironmentVariable('DATABASE_URL')) ?? exitWithError('DATABASE_URL is not a URL.');
// The port in the name keeps simultaneous test runs apart.
databaseUrl.pathname += `_e2e_${port}`;
process.env.DATABASE_URL = databaseUrl.href;

runDatabaseAction('drop');
runDatabaseAction('create');
runDatabaseAction('populate');

void runProcesses([
  createServerCommand({
    bindAddress: '127.0.0.1',
    port,
    allowedHosts: ['localhost', '127.0.0.1'],
    corsOrigins: [previewOrigin],
    shouldReload: false,
  }),
]);
