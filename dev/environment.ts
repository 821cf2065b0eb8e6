import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Fills process.env from .env, then development.env; neither replaces a variable that is set. */
export function loadDevelopmentEnvironment(): void {
  const overridesFile = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(overridesFile)) {
    process.loadEnvFile(overridesFile);
  }
  process.loadEnvFile(path.join(__dirname, 'development.env'));
}

export function getEnvironmentVariable(name: string): string {
  return process.env[name] || exitWithError(`${name} must not be empty.`);
}

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}
