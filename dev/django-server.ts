import type { ConcurrentlyCommandInput } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { exitWithError, ROOT_DIRECTORY } from './environment';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const EXECUTABLE_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv', 'bin');
const DATABASE_SCRIPT = path.join(__dirname, 'database.py');

type ServerOptions = {
  bindAddress: string;
  port: string;
  allowedHosts: string[];
  corsOrigins: string[];
  shouldReload: boolean;
};

/** Returns process.env with the server's virtual environment activated. */
function createServerEnvironment(): NodeJS.ProcessEnv {
  if (!existsSync(path.join(EXECUTABLE_DIRECTORY, 'django-admin'))) {
    exitWithError("The server's packages are not installed. Run: poetry -C server install");
  }
  return {
    ...process.env,
    PATH: [EXECUTABLE_DIRECTORY, process.env.PATH].join(path.delimiter),
    PYTHONPATH: SERVER_DIRECTORY,
    DJANGO_SETTINGS_MODULE: 'config.settings',
  };
}

/** Runs a command in server/ to its end. A failure exits this process with the same status. */
export function runServerCommand(command: string, commandArguments: string[]): void {
  const { error, status } = spawnSync(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: createServerEnvironment(),
    stdio: 'inherit',
  });
  if (error) {
    exitWithError(`Cannot run ${command}: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Runs an action of database.py on the database of DATABASE_URL. */
export function runDatabaseAction(action: 'create' | 'drop' | 'populate'): void {
  runServerCommand('python', [DATABASE_SCRIPT, action]);
}

export function createServerCommand(options: ServerOptions): ConcurrentlyCommandInput {
  const { bindAddress, port, allowedHosts, corsOrigins, shouldReload } = options;
  return {
    name: 'server',
    command: `gunicorn --bind ${bindAddress}:${port} ${shouldReload ? '--reload' : '--preload'}`,
    cwd: SERVER_DIRECTORY,
    env: {
      DJANGO_ALLOWED_HOSTS: allowedHosts.join(','),
      DJANGO_CORS_ALLOWED_ORIGINS: corsOrigins.join(','),
      ...createServerEnvironment(),
    },
  };
}
