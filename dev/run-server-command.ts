/** Runs a command in server/ with its virtual environment and the development settings. */
import { runDatabaseAction, runServerCommand } from './django-server';
import { exitWithError, loadDevelopmentEnvironment } from './environment';

const [command, ...commandArguments] = process.argv.slice(2);
if (!command) {
  exitWithError('Usage: tsx dev/run-server-command.ts <command> [argument...]');
}

loadDevelopmentEnvironment();
runDatabaseAction('create');
runServerCommand(command, commandArguments);
